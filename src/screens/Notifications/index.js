import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { NotificationsScreen } from './NotificationsScreen';

export const NOTIFICATION_SCREENS = {
  [ACCOUNT_ROUTES.notifications]: () => NotificationsScreen,
};
