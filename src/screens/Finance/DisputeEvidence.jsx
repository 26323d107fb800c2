import { useTranslation } from 'react-i18next';
import { Column } from '../../components';
import { DetailRow } from '../../components/money/DetailRow';
import { formatDay, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';

/** What the system recorded about a disputed order or booking. */
export function DisputeEvidence({ dispute: { paidAt, order, booking } }) {
  const { t } = useTranslation();
  return (
    <Column gap={6}>
      <DetailRow label={t('finance.evidence.paid')} value={formatDay(paidAt)} />
      {order ? (
        <>
          <DetailRow
            label={t('finance.evidence.shipped')}
            value={formatDay(order.shippedAt)}
          />
          <DetailRow
            label={t('finance.evidence.trackingNote')}
            value={order.trackingNote || t('finance.evidence.none')}
          />
        </>
      ) : null}
      {booking ? (
        <>
          <DetailRow
            label={t('finance.evidence.session')}
            value={joinDetails(
              formatDay(booking.startAt),
              formatTime(booking.startAt),
            )}
          />
          <DetailRow
            label={t('finance.evidence.call')}
            value={t(`finance.evidence.callOutcomes.${booking.status}`)}
          />
        </>
      ) : null}
    </Column>
  );
}
