import { MIN_WITHDRAWAL_COINS } from '@dandali/common/withdrawals.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CoinAmount,
  ListGroup,
  ListRow,
  Notice,
  Section,
} from '../../components';
import { useCoinValueFormatter } from '../../components/money/useCoinValueFormatter';
import { WALLET_ROUTES } from '../../utils/routes/wallet';
import { EarningRow } from '../Wallet/EarningRow';

/** The balance and unreleased earnings of a deletion `preview`, with the way to keep them. */
export function ForfeitedCoins({ preview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatCoinValue = useCoinValueFormatter();
  const { coinBalance, unreleasedCoins, earnings, hasMoreEarnings } = preview;
  const canWithdraw = coinBalance >= MIN_WITHDRAWAL_COINS;
  if (coinBalance + unreleasedCoins === 0) {
    return null;
  }
  return (
    <Section title={t('deletion.coins.title')}>
      <ListGroup>
        {coinBalance > 0 ? (
          <ListRow
            icon="wallet-outline"
            title={t('deletion.coins.balance')}
            subtitle={formatCoinValue(coinBalance)}
            trailing={<CoinAmount coins={coinBalance} />}
          />
        ) : null}
        {earnings.map(earning => (
          <EarningRow key={earning.id} earning={earning} />
        ))}
        {hasMoreEarnings ? (
          <ListRow
            icon="clock-outline"
            title={t('deletion.coins.allEarnings')}
            subtitle={t('wallet.unreleased', { count: unreleasedCoins })}
            onPress={() => navigation.navigate(WALLET_ROUTES.earnings)}
          />
        ) : null}
      </ListGroup>
      {canWithdraw ? (
        <Button
          variant="tonal"
          icon="bank-outline"
          label={t('deletion.coins.withdraw')}
          onPress={() => navigation.navigate(WALLET_ROUTES.withdraw)}
        />
      ) : null}
      {coinBalance > 0 && !canWithdraw ? (
        <Notice
          message={t('deletion.coins.belowMinimum', {
            min: MIN_WITHDRAWAL_COINS,
          })}
        />
      ) : null}
    </Section>
  );
}
