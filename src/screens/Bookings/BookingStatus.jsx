import { useTranslation } from 'react-i18next';
import { Tag, Text } from '../../components';
import { formatDuration } from '../../utils/format';
import { useSecondsUntil } from '../../utils/useSecondsUntil';
import { useDeviceTimeMs } from './ServerClock';

const STATUS_TONES = {
  pending_payment: 'warning',
  confirmed: 'success',
  completed: 'primary',
  cancelled: 'neutral',
  no_show: 'error',
};

export function BookingStatusTag({ status }) {
  const { t } = useTranslation();
  return (
    <Tag tone={STATUS_TONES[status]} label={t(`bookings.statuses.${status}`)} />
  );
}

export function HoldCountdown({ booking }) {
  const { t } = useTranslation();
  const remainingSeconds = useSecondsUntil(
    useDeviceTimeMs(booking.holdExpiresAt),
  );
  return (
    <Text role="timer" variant="secondaryStrong" color="warning" isCentered>
      {remainingSeconds > 0
        ? t('bookings.holdCountdown', {
            duration: formatDuration(remainingSeconds),
          })
        : t('bookings.holdExpired')}
    </Text>
  );
}
