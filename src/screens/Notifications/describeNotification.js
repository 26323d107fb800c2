import { translateNotification } from '@dandali/common/notifications.js';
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
export function describeNotification(notification) {
  const definition = NOTIFICATION_TYPES[notification.type];
  if (!definition) {
    return {
      ...UNKNOWN_TYPE,
      title: i18next.t('notifications.unknown.title'),
      body: i18next.t('notifications.unknown.body'),
    };
  }
  return { ...definition, ...translateNotification(i18next.t, notification) };
}
