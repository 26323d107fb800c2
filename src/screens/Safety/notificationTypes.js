import { MODERATION_KEY } from '../../api/moderation';
import { PROGRAMMES_KEY } from '../../api/programmes';
import { ALL_QUERIES_KEY } from '../../api/safety';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { MODERATION_ROUTES } from '../../utils/routes/moderation';
import { SAFETY_ROUTES } from '../../utils/routes/safety';

const statusChange = {
  route: SAFETY_ROUTES.contentReview,
  invalidatedKeys: [ALL_QUERIES_KEY],
};

// These have no target: the text of the notification is all there is to read.
const confirmation = {
  tone: 'success',
  route: ACCOUNT_ROUTES.notifications,
  invalidatedKeys: [],
};

export const SAFETY_NOTIFICATION_TYPES = {
  content_hidden: { ...statusChange, icon: 'eye-off-outline', tone: 'warning' },
  content_removed: {
    ...statusChange,
    icon: 'close-circle-outline',
    tone: 'error',
  },
  content_restored: {
    ...statusChange,
    icon: 'eye-check-outline',
    tone: 'success',
  },
  account_reinstated: { ...confirmation, icon: 'account-check-outline' },
  report_upheld: { ...confirmation, icon: 'shield-check-outline' },
  report_queued: {
    icon: 'flag-outline',
    tone: 'warning',
    route: MODERATION_ROUTES.queue,
    invalidatedKeys: [MODERATION_KEY],
  },
  programme_queued: {
    icon: 'check-decagram-outline',
    tone: 'warning',
    route: MODERATION_ROUTES.programmeVerification,
    invalidatedKeys: [MODERATION_KEY, PROGRAMMES_KEY],
  },
};
