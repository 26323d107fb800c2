import { BOOKING_ROUTES } from './routes/mentors';
import { PITCH_ROUTES } from './routes/pitches';
import { ORDER_ROUTES } from './routes/shop';

export const PURCHASE_ICONS = {
  order: 'package-variant-closed',
  booking: 'account-star-outline',
  backing: 'lightbulb-on-outline',
};

const SOURCE_ROUTES = {
  order: { name: ORDER_ROUTES.order, idParam: 'orderId' },
  booking: { name: BOOKING_ROUTES.detail, idParam: 'bookingId' },
  backing: { name: PITCH_ROUTES.detail, idParam: 'pitchId' },
};

/** Opens the order, booking or pitch that a purchase belongs to. */
export function openPurchaseSource(navigation, { type, sourceId }) {
  const { name, idParam } = SOURCE_ROUTES[type];
  navigation.navigate(name, { [idParam]: sourceId });
}
