import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../../components';
import { formatDay } from '../../utils/dates';
import { formatNumber } from '../../utils/format';
import { openPurchaseSource, PURCHASE_ICONS } from '../../utils/purchases';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { SQUARE_ROUTES } from '../../utils/routes/square';
import { WALLET_ROUTES } from '../../utils/routes/wallet';

const REASON_ICONS = {
  referral: 'account-plus-outline',
  activity: 'pencil-outline',
  purchase: 'shopping-outline',
  mentor: PURCHASE_ICONS.booking,
  sale: PURCHASE_ICONS.order,
  backing: PURCHASE_ICONS.backing,
  withdrawal: 'bank-outline',
  reversal: 'arrow-u-left-top',
};

/** Returns the function that opens the source of `entry`, or undefined if it has none. */
function getPressHandler(
  navigation,
  { reason, refId, purchase, counterparty },
) {
  if (purchase) {
    return () => openPurchaseSource(navigation, purchase);
  }
  if (reason === 'withdrawal' || reason === 'reversal') {
    return () =>
      navigation.navigate(WALLET_ROUTES.withdrawal, { withdrawalId: refId });
  }
  if (reason === 'activity') {
    return () => navigation.navigate(SQUARE_ROUTES.memberPosts);
  }
  if (counterparty && !counterparty.isDeleted) {
    return () =>
      navigation.navigate(ACCOUNT_ROUTES.profile, { userId: counterparty.id });
  }
  return undefined;
}

export function LedgerEntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reason, delta, purchase, counterparty, createdAt } = entry;
  const isCredit = delta > 0;
  return (
    <ListRow
      icon={REASON_ICONS[reason]}
      tone={isCredit ? 'success' : 'primary'}
      title={t(`wallet.reasons.${reason}`, {
        context: purchase?.type,
        title: purchase?.title,
        name: counterparty?.name ?? t('wallet.unnamedReferee'),
      })}
      subtitle={formatDay(createdAt)}
      hasChevron={false}
      trailing={
        <Text variant="heading" color={isCredit ? 'success' : 'text'}>
          {(isCredit ? '+' : '−') + formatNumber(Math.abs(delta))}
        </Text>
      }
      onPress={getPressHandler(navigation, entry)}
    />
  );
}
