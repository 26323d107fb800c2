import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Icon, RemoteImage, Row, Text } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { formatMoney } from '../../utils/money';
import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { GoalBar } from './GoalBar';
import { formatTimeLeft, getReachedMinor } from './pitchLabels';
import { PitchStatusTag } from './StatusTags';

function PitchThumbnail({ url }) {
  const { colors } = useTheme();
  if (url) {
    return <RemoteImage url={url} variant="avatar" style={styles.thumbnail} />;
  }
  return (
    <View
      style={[
        styles.thumbnail,
        styles.placeholder,
        { backgroundColor: colors.warningContainer },
      ]}
    >
      <Icon name="lightbulb-on-outline" size={34} color="warning" />
    </View>
  );
}

/** The cover, title, goal bar and time left of a pitch. */
export function PitchSummary({ pitch }) {
  const { t } = useTranslation();
  const goal = formatMoney(pitch.goalMinor, pitch.currency);
  return (
    <Row gap={12}>
      <PitchThumbnail url={pitch.coverUrl} />
      <Column flex={1} gap={8}>
        <Row gap={4} justify="space-between" canWrap>
          <Text variant="bodyStrong" numberOfLines={2}>
            {pitch.title}
          </Text>
          {pitch.status === 'live' ? null : (
            <PitchStatusTag status={pitch.status} />
          )}
        </Row>
        <GoalBar pitch={pitch} />
        <Row justify="space-between" rowGap={0} canWrap>
          <Text variant="secondary">
            <Text variant="secondaryStrong">
              {formatMoney(getReachedMinor(pitch), pitch.currency)}
            </Text>{' '}
            {t('pitches.ofGoal', { goal })}
          </Text>
          <Text variant="secondary">{formatTimeLeft(t, pitch)}</Text>
        </Row>
      </Column>
    </Row>
  );
}

export const PitchCard = memo(function PitchCard({ pitch }) {
  const navigation = useNavigation();
  return (
    <Card
      padding={12}
      onPress={() =>
        navigation.navigate(PITCH_ROUTES.detail, { pitchId: pitch.id })
      }
    >
      <PitchSummary pitch={pitch} />
    </Card>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 76, height: 76, borderRadius: 8 },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
