import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { CoinAmount, ListRow } from '../../components';
import { formatLongDate } from '../../utils/dates';
import { openPurchaseSource, PURCHASE_ICONS } from '../../utils/purchases';

function describeRelease(t, { type, payoutDueAt, isDisputed }) {
  if (isDisputed) {
    return t('earnings.disputed');
  }
  if (!payoutDueAt) {
    return t(`earnings.conditions.${type}`);
  }
  return dayjs().isAfter(payoutDueAt)
    ? t('earnings.held')
    : t('earnings.dueOn', { date: formatLongDate(payoutDueAt) });
}

export function EarningRow({ earning }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={PURCHASE_ICONS[earning.type]}
      tone={earning.isDisputed ? 'warning' : 'primary'}
      title={t(`earnings.titles.${earning.type}`, {
        title: earning.title,
        name: earning.counterparty.name,
      })}
      subtitle={describeRelease(t, earning)}
      trailing={<CoinAmount coins={earning.payoutCoins} />}
      hasChevron={false}
      onPress={() => openPurchaseSource(navigation, earning)}
    />
  );
}
