import { COINS_PER_USD } from '@dandali/common/coins.js';
import { MIN_WITHDRAWAL_COINS } from '@dandali/common/withdrawals.js';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconButton,
  IconCircle,
  Row,
  Sheet,
  Text,
  useSheet,
} from '../../components';

function HelpTopic({ icon, tone, title, text }) {
  return (
    <Row gap={12} align="flex-start">
      <IconCircle name={icon} tone={tone} />
      <Column flex={1}>
        <Text variant="label">{title}</Text>
        <Text variant="secondary">{text}</Text>
      </Column>
    </Row>
  );
}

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
        <HelpTopic
          icon="gift-outline"
          tone="warning"
          title={t('wallet.help.earnTitle')}
          text={t('wallet.help.earn', {
            referralRewardCoins,
            activityRewardCoins,
            activityWeeklyCapCoins,
          })}
        />
        <HelpTopic
          icon="storefront-outline"
          tone="success"
          title={t('wallet.help.sellTitle')}
          text={t('wallet.help.sell')}
        />
        <HelpTopic
          icon="shopping-outline"
          title={t('wallet.help.spendTitle')}
          text={t('wallet.help.spend')}
        />
        <HelpTopic
          icon="bank-outline"
          title={t('wallet.help.withdrawTitle')}
          text={t('wallet.help.withdraw', { min: MIN_WITHDRAWAL_COINS })}
        />
      </Sheet>
    </>
  );
}
