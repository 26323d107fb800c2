import { BOOKING_ROUTES } from '../../utils/routes/mentors';
import { BookingScreen } from './BookingScreen';
import { BookingsScreen } from './BookingsScreen';
import { BookSessionScreen } from './BookSessionScreen';

export const BOOKING_SCREENS = {
  [BOOKING_ROUTES.create]: () => BookSessionScreen,
  [BOOKING_ROUTES.list]: () => BookingsScreen,
  [BOOKING_ROUTES.detail]: () => BookingScreen,
};
