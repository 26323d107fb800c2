import { ASSESSMENT_NOTIFICATION_TYPES } from '../Assessments/notificationTypes';
import { SETTINGS_NOTIFICATION_TYPES } from '../Settings/notificationTypes';
import { PROGRAMME_NOTIFICATION_TYPES } from '../Programmes/notificationTypes';
import { BUSINESS_NOTIFICATION_TYPES } from '../Businesses/notificationTypes';
import { PITCH_NOTIFICATION_TYPES } from '../IdeaBox/notificationTypes';
import { BOOKING_NOTIFICATION_TYPES } from '../Bookings/notificationTypes';
import { CONTENT_NOTIFICATION_TYPES } from '../Content/notificationTypes';
import { MESSAGE_NOTIFICATION_TYPES } from '../Messages/notificationTypes';
import { ORDER_NOTIFICATION_TYPES } from '../Orders/notificationTypes';
import { FINANCE_NOTIFICATION_TYPES } from '../Finance/notificationTypes';
import { PAYMENT_NOTIFICATION_TYPES } from '../Payments/notificationTypes';
import { SAFETY_NOTIFICATION_TYPES } from '../Safety/notificationTypes';
import { SQUARE_NOTIFICATION_TYPES } from '../Square/notificationTypes';
import { JOB_NOTIFICATION_TYPES } from '../Jobs/notificationTypes';
import { REVIEW_NOTIFICATION_TYPES } from '../Reviews/notificationTypes';
import { WALLET_NOTIFICATION_TYPES } from '../Wallet/notificationTypes';

/**
 * Maps each notification type to `{ icon, tone, route, invalidatedKeys }`. Opening a notification passes its
 * `params` to `route`. Its text is in common/locales, and its category in common/notifications.js.
 */
export const NOTIFICATION_TYPES = {
  ...ASSESSMENT_NOTIFICATION_TYPES,
  ...JOB_NOTIFICATION_TYPES,
  ...SQUARE_NOTIFICATION_TYPES,
  ...SAFETY_NOTIFICATION_TYPES,
  ...PAYMENT_NOTIFICATION_TYPES,
  ...FINANCE_NOTIFICATION_TYPES,
  ...ORDER_NOTIFICATION_TYPES,
  ...MESSAGE_NOTIFICATION_TYPES,
  ...CONTENT_NOTIFICATION_TYPES,
  ...BOOKING_NOTIFICATION_TYPES,
  ...PITCH_NOTIFICATION_TYPES,
  ...BUSINESS_NOTIFICATION_TYPES,
  ...PROGRAMME_NOTIFICATION_TYPES,
  ...REVIEW_NOTIFICATION_TYPES,
  ...SETTINGS_NOTIFICATION_TYPES,
  ...WALLET_NOTIFICATION_TYPES,
};
