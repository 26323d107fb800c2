import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Column,
  CompanyLogo,
  Hero,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { HIRING_ROUTES } from '../../utils/routes/jobs';

/** The employer's own company, with links to its editor and to the talent search. */
export function CompanyHero({ company }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Hero style={styles.hero}>
      <Touchable
        onPress={() => navigation.navigate(HIRING_ROUTES.companyEditor)}
      >
        <Row gap={14}>
          <View style={[styles.logoFrame, { borderColor: colors.onHero }]}>
            <CompanyLogo name={company.name} url={company.logoUrl} size={52} />
          </View>
          <Column flex={1} gap={2}>
            <Text variant="header" color="onHero">
              {company.name}
            </Text>
            <Text variant="secondary" color="onHero">
              {t('hiring.company.edit')}
            </Text>
          </Column>
          <Icon name="chevron-right" color="onHero" />
        </Row>
      </Touchable>
      <Button
        variant="hero"
        icon="account-search-outline"
        label={t('talent.open')}
        isCompact
        onPress={() => navigation.navigate(HIRING_ROUTES.talentSearch)}
      />
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 16, gap: 14 },
  logoFrame: { borderWidth: 2, borderRadius: 15 },
});
