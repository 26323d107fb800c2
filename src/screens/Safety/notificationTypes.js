import { ALL_QUERIES_KEY } from '../../api/safety';
import { SAFETY_ROUTES } from '../../utils/routes/safety';

export const SAFETY_NOTIFICATION_TYPES = {
  content_hidden: {
    icon: 'eye-off-outline',
    tone: 'warning',
    route: SAFETY_ROUTES.contentReview,
    invalidatedKeys: [ALL_QUERIES_KEY],
  },
};
