import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { Column, Hero, Text, Touchable } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { formatNumber } from '../../utils/format';
import { formatRating } from '../../utils/ratings';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { REVIEW_ROUTES } from '../../utils/routes/reviews';
import { HeroIdentity } from '../Profile/HeroIdentity';

const MISSING_VALUE = '–';

function Statistic({ value, label }) {
  return (
    <Column flex={1}>
      <Text variant="header" color="onHero" isCentered>
        {value ?? MISSING_VALUE}
      </Text>
      <Text variant="secondary" color="onHero" isCentered>
        {label}
      </Text>
    </Column>
  );
}

function CountStatistic({ count, labelKey }) {
  const { t } = useTranslation();
  return (
    <Statistic
      value={count === undefined ? null : formatNumber(count)}
      label={t(labelKey, { count: count ?? 0 })}
    />
  );
}

/** The figures keep their space while `trackRecord` is loading, so that the layout does not shift. */
export function IdentityCard({ account, trackRecord = {} }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { badgeCount, orderCount, sessionCount, rating } = trackRecord;
  return (
    <Hero style={styles.hero}>
      <Touchable
        aria-label={t('me.viewProfile')}
        onPress={() =>
          navigation.navigate(ACCOUNT_ROUTES.profile, { userId: account.id })
        }
      >
        <HeroIdentity member={account} />
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate(REVIEW_ROUTES.trackRecord)}
        style={[styles.statistics, { backgroundColor: colors.heroShade }]}
      >
        <CountStatistic count={badgeCount} labelKey="me.statistics.badges" />
        {sessionCount > orderCount ? (
          <CountStatistic
            count={sessionCount}
            labelKey="me.statistics.sessions"
          />
        ) : (
          <CountStatistic count={orderCount} labelKey="me.statistics.sales" />
        )}
        <Statistic
          value={rating && formatRating(rating)}
          label={t('me.statistics.rating')}
        />
      </Touchable>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 16, gap: 14 },
  statistics: {
    flexDirection: 'row',
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
});
