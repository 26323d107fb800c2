import { BOOKINGS_KEY } from '../../api/bookings';
import { ORDERS_KEY } from '../../api/orders';
import { REVIEW_DEPENDENT_KEYS } from '../../api/reviews';
import { BOOKING_ROUTES } from '../../utils/routes/mentors';
import { REVIEW_ROUTES } from '../../utils/routes/reviews';
import { ORDER_ROUTES } from '../../utils/routes/shop';

const reviewChange = {
  route: REVIEW_ROUTES.detail,
  invalidatedKeys: REVIEW_DEPENDENT_KEYS,
};
const starIcon = { icon: 'star-outline', tone: 'warning' };

export const REVIEW_NOTIFICATION_TYPES = {
  review_received: { ...reviewChange, ...starIcon },
  review_replied: { ...reviewChange, icon: 'reply-outline', tone: 'primary' },
  booking_review_requested: {
    ...starIcon,
    route: BOOKING_ROUTES.detail,
    invalidatedKeys: [BOOKINGS_KEY],
  },
  order_review_requested: {
    ...starIcon,
    route: ORDER_ROUTES.order,
    invalidatedKeys: [ORDERS_KEY],
  },
};
