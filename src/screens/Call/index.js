import { BOOKING_ROUTES } from '../../utils/routes/mentors';
import { CallScreen } from './CallScreen';

export const CALL_SCREENS = { [BOOKING_ROUTES.call]: () => CallScreen };
