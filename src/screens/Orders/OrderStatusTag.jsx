import { useTranslation } from 'react-i18next';
import { Tag } from '../../components';
import { getStatusLabel, STATUS_TONES } from './orderLabels';

export function OrderStatusTag({ order }) {
  const { t } = useTranslation();
  return order.isDisputed ? (
    <Tag tone="error" label={t('orders.disputed')} />
  ) : (
    <Tag tone={STATUS_TONES[order.status]} label={getStatusLabel(t, order)} />
  );
}
