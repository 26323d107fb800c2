import i18next from 'i18next';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { NOTIFICATION_TYPES } from './notificationTypes';

// The server may be newer than the installed app.
const UNKNOWN_TYPE = {
  icon: 'bell-outline',
  tone: 'neutral',
  route: ACCOUNT_ROUTES.notifications,
  invalidatedKeys: [],
};

/** Returns the entry of NOTIFICATION_TYPES for `notification`, with its translated `title` and `body`. */
export function describeNotification({ type, params, actor }) {
  const textKey = `notificationTypes.${type in NOTIFICATION_TYPES ? type : 'unknown'}`;
  const values = { ...params, actorName: actor?.name };
  return {
    ...(NOTIFICATION_TYPES[type] ?? UNKNOWN_TYPE),
    title: i18next.t(`${textKey}.title`, values),
    body: i18next.t(`${textKey}.body`, values),
  };
}
