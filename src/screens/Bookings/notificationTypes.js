import { BOOKING_DEPENDENT_KEYS } from '../../api/bookings';
import { BOOKING_ROUTES } from '../../utils/routes/mentors';

function createType(icon, tone) {
  return {
    icon,
    tone,
    route: BOOKING_ROUTES.detail,
    invalidatedKeys: BOOKING_DEPENDENT_KEYS,
  };
}

export const BOOKING_NOTIFICATION_TYPES = {
  booking_received: createType('calendar-plus', 'primary'),
  booking_confirmed: createType('calendar-check-outline', 'success'),
  booking_cancelled: createType('calendar-remove-outline', 'error'),
  booking_expired: createType('timer-off-outline', 'neutral'),
  booking_missed: createType('video-off-outline', 'warning'),
  call_waiting: createType('video-outline', 'success'),
  booking_reminder: createType('alarm', 'primary'),
};
