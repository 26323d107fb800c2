import { COINS_PER_USD } from '@dandali/common/coins.js';
import { MIN_WITHDRAWAL_COINS } from '@dandali/common/withdrawals.js';
import { useTranslation } from 'react-i18next';
import { IconButton, Sheet, useSheet } from '../../components';
import { Explanation } from '../../components/content/Explanation';

const DAYS_PER_WEEK = 7;

export function CoinHelpButton({ wallet }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { referralRewardCoins, activityRewardCoins, activityWeeklyCapCoins } =
    wallet;
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('wallet.help.title')}
        onPress={sheet.open}
      />
      <Sheet
        sheet={sheet}
        title={t('wallet.help.title')}
        subtitle={t('wallet.help.value', { coins: COINS_PER_USD })}
      >
        <Explanation
          icon="gift-outline"
          tone="warning"
          title={t('wallet.help.earnTitle')}
          message={t('wallet.help.earn', {
            referralRewardCoins,
            activityRewardCoins,
            // The cap can exceed what a week of daily rewards adds up to.
            activityWeeklyCapCoins: Math.min(
              activityWeeklyCapCoins,
              DAYS_PER_WEEK * activityRewardCoins,
            ),
          })}
        />
        <Explanation
          icon="storefront-outline"
          tone="success"
          title={t('wallet.help.sellTitle')}
          message={t('wallet.help.sell')}
        />
        <Explanation
          icon="shopping-outline"
          title={t('wallet.help.spendTitle')}
          message={t('wallet.help.spend')}
        />
        <Explanation
          icon="bank-outline"
          title={t('wallet.help.withdrawTitle')}
          message={t('wallet.help.withdraw', { min: MIN_WITHDRAWAL_COINS })}
        />
      </Sheet>
    </>
  );
}
