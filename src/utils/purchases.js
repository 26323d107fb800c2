import { BOOKING_ROUTES } from './routes/mentors';
import { PITCH_ROUTES } from './routes/pitches';
import { ORDER_ROUTES } from './routes/shop';

export const PURCHASE_ICONS = {
  order: 'package-variant-closed',
  booking: 'account-star-outline',
  backing: 'lightbulb-on-outline',
};

/** Opens the order, booking, backing or pitch that a purchase belongs to. */
export function openPurchaseSource(
  navigation,
  { id, type, sourceId, isBuyer },
) {
  if (type === 'order') {
    navigation.navigate(ORDER_ROUTES.order, { orderId: sourceId });
  } else if (type === 'booking') {
    navigation.navigate(BOOKING_ROUTES.detail, { bookingId: sourceId });
  } else if (isBuyer) {
    navigation.navigate(PITCH_ROUTES.backing, { backingId: id });
  } else {
    navigation.navigate(PITCH_ROUTES.detail, { pitchId: sourceId });
  }
}
