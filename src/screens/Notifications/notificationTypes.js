import { JOB_NOTIFICATION_TYPES } from '../Jobs/notificationTypes';
import { WALLET_NOTIFICATION_TYPES } from '../Wallet/notificationTypes';

/**
 * Maps each notification type to `{ icon, tone, route, invalidatedKeys }`. Opening a notification passes its
 * `params` to `route`. Its text is under `notificationTypes.<type>` in the feature's locale file.
 */
export const NOTIFICATION_TYPES = {
  ...JOB_NOTIFICATION_TYPES,
  ...WALLET_NOTIFICATION_TYPES,
};
