import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import {
  ActionSheet,
  Button,
  CoinIcon,
  Column,
  Hero,
  Icon,
  Row,
  Text,
  Touchable,
  useSheet,
} from '../../components';
import { useCoinValueFormatter } from '../../components/money/useCoinValueFormatter';
import { useTheme } from '../../providers/ThemeProvider';
import { formatNumber } from '../../utils/format';
import { openTab } from '../../utils/navigation';
import { MENTOR_ROUTES } from '../../utils/routes/mentors';
import { TAB_ROUTES } from '../../utils/routes/tabs';
import { WALLET_ROUTES } from '../../utils/routes/wallet';
import { CurrencyButton } from './CurrencyButton';

function UnreleasedEarningsLink({ coins }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate(WALLET_ROUTES.earnings)}
      style={[styles.earnings, { backgroundColor: colors.heroShade }]}
    >
      <Icon name="clock-outline" size={18} color="coin" />
      <Column flex={1}>
        <Text variant="chip" color="onHero">
          {t('wallet.unreleased', { count: coins })}
        </Text>
      </Column>
      <Icon name="chevron-right" size={20} color="onHero" />
    </Touchable>
  );
}

export function BalanceHero({ balance, unreleasedCoins }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatCoinValue = useCoinValueFormatter();
  const spendSheet = useSheet();
  const spendActions = [
    {
      icon: 'shopping-outline',
      title: t('wallet.spendInShop'),
      onPress: () => openTab(TAB_ROUTES.shop),
    },
    {
      icon: 'account-star-outline',
      title: t('wallet.spendOnMentor'),
      onPress: () => navigation.navigate(MENTOR_ROUTES.list),
    },
  ];
  return (
    <>
      <Hero style={styles.hero}>
        <Column gap={2}>
          <Row justify="space-between" style={styles.titleRow}>
            <Text color="onHero">{t('wallet.balance')}</Text>
            <CurrencyButton />
          </Row>
          <Row gap={12}>
            <CoinIcon size={32} />
            <Text
              variant="display"
              color="onHero"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatNumber(balance)}
            </Text>
          </Row>
          <Text color="onHero">{formatCoinValue(balance)}</Text>
        </Column>
        {unreleasedCoins > 0 ? (
          <UnreleasedEarningsLink coins={unreleasedCoins} />
        ) : null}
        <Row gap={12} canWrap>
          <Button
            variant="hero"
            icon="bank-outline"
            isCompact
            label={t('wallet.withdraw')}
            onPress={() => navigation.navigate(WALLET_ROUTES.withdraw)}
            style={styles.action}
          />
          <Button
            variant="heroTonal"
            icon="shopping-outline"
            isCompact
            label={t('wallet.spend')}
            onPress={spendSheet.open}
            style={styles.action}
          />
        </Row>
      </Hero>
      <ActionSheet
        sheet={spendSheet}
        title={t('wallet.spendTitle')}
        actions={spendActions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: 8 },
  titleRow: { marginBottom: -6 },
  action: { flexGrow: 1, minWidth: '45%' },
  earnings: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
  },
});
