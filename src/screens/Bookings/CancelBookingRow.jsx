import { REFUND_NOTICE_HOURS } from '@dandali/common/bookings.js';
import { isFreeSession } from '@dandali/common/mentors.js';
import { useTranslation } from 'react-i18next';
import { useCancelBooking } from '../../api/bookings';
import {
  ListGroup,
  ListRow,
  showErrorToast,
  showToast,
  Spinner,
  useConfirm,
} from '../../components';
import { formatTime } from '../../utils/dates';
import { formatCoins } from '../../utils/money';
import { formatSessionDate } from '../../utils/sessionTimes';
import { useHasPassed } from './ServerClock';

/** Returns the `hint` of the row and the `consequence` that the confirmation states. */
function describeCancellation(t, booking, isLate) {
  const { name } = booking.otherMember;
  if (booking.status === 'pending_payment') {
    return { consequence: t('bookings.cancel.unpaid') };
  }
  if (isFreeSession(booking)) {
    return { consequence: t('bookings.cancel.free', { name }) };
  }
  if (booking.viewerRole === 'mentor') {
    return {
      hint: t('bookings.cancel.byMentorHint'),
      consequence: t('bookings.cancel.byMentor', { name }),
    };
  }
  if (isLate) {
    const hours = REFUND_NOTICE_HOURS;
    return {
      hint: t('bookings.cancel.lateHint', { hours }),
      consequence: t('bookings.cancel.late', { name, hours }),
    };
  }
  return {
    hint: t('bookings.cancel.refundHint', {
      date: formatSessionDate(booking.refundEndsAt),
      time: formatTime(booking.refundEndsAt),
    }),
    consequence:
      booking.payMethod === 'coins'
        ? t('bookings.cancel.coinRefund', {
            coins: formatCoins(booking.priceCoins),
          })
        : t('bookings.cancel.cardRefund'),
  };
}

export function CancelBookingRow({ booking }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const cancelBooking = useCancelBooking(booking.id);
  const isLate = useHasPassed(booking.refundEndsAt);
  const { hint, consequence } = describeCancellation(t, booking, isLate);

  async function handleCancel() {
    const isConfirmed = await requestConfirmation({
      title: t('bookings.cancel.title'),
      message: consequence,
      confirmLabel: t('bookings.cancel.confirm'),
      cancelLabel: t('bookings.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelBooking
        .mutateAsync({ expectsRefund: !isLate })
        .then(() => showToast(t('bookings.cancel.done')), showErrorToast);
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon="calendar-remove-outline"
        tone="error"
        title={t('bookings.cancel.action')}
        subtitle={hint}
        trailing={cancelBooking.isPending ? <Spinner /> : null}
        requiresNetwork
        isDisabled={cancelBooking.isPending}
        onPress={handleCancel}
      />
    </ListGroup>
  );
}
