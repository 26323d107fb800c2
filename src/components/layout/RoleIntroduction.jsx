import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Card } from '../content/Card';
import { Explanation } from '../content/Explanation';
import { Hero } from '../content/Hero';
import { Icon } from '../content/Icon';
import { Section } from '../content/Section';
import { Text } from '../content/Text';

const STEP_ICONS = {
  decide: 'account-check-outline',
  earn: 'wallet-outline',
  list: 'camera-outline',
  meet: 'video-outline',
  pitch: 'lightbulb-outline',
  post: 'text-box-edit-outline',
  review: 'medal-outline',
  serve: 'truck-outline',
  setUp: 'calendar-edit-outline',
  share: 'share-variant-outline',
  verify: 'check-decagram-outline',
};

/** What the role `roleName` offers, and its steps. */
export function RoleIntroduction({ roleName, icon, title, message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const steps = t(`roleIntroduction.steps.${roleName}`, {
    returnObjects: true,
  });
  return (
    <>
      <Hero style={styles.hero}>
        <View style={[styles.icon, { backgroundColor: colors.onHero }]}>
          <Icon name={icon} size={34} color="brand" />
        </View>
        <Text variant="title" color="onHero" role="heading" isCentered>
          {title}
        </Text>
        <Text color="onHero" isCentered>
          {message}
        </Text>
      </Hero>
      <Section title={t('roleIntroduction.title')}>
        <Card gap={18}>
          {Object.entries(steps).map(([stepName, step]) => (
            <Explanation
              key={stepName}
              icon={STEP_ICONS[stepName]}
              title={step.title}
              message={step.message}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 8, paddingVertical: 24 },
  icon: { marginBottom: 4, padding: 16, borderRadius: RADIUS.pill },
});
