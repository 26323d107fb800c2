import { PROGRAMME_SCREENS } from '../screens/Programmes';
import { ASSESSMENT_SCREENS } from '../screens/Assessments';
import { BUSINESS_SCREENS } from '../screens/Businesses';
import { PITCH_SCREENS } from '../screens/IdeaBox';
import { CALL_SCREENS } from '../screens/Call';
import { BOOKING_SCREENS } from '../screens/Bookings';
import { MENTOR_SCREENS } from '../screens/Mentors';
import { CONTENT_SCREENS } from '../screens/Content';
import { ROOM_SCREENS } from '../screens/Rooms';
import { MESSAGE_SCREENS } from '../screens/Messages';
import { ORDER_SCREENS } from '../screens/Orders';
import { SHOP_SCREENS } from '../screens/Shop';
import { FINANCE_SCREENS } from '../screens/Finance';
import { PAYMENT_SCREENS } from '../screens/Payments';
import { MODERATION_SCREENS } from '../screens/Moderation';
import { SAFETY_SCREENS } from '../screens/Safety';
import { SQUARE_SCREENS } from '../screens/Square';
import { DOCUMENT_SCREENS } from '../screens/Document';
import { HIRING_SCREENS } from '../screens/Hiring';
import { JOB_SCREENS } from '../screens/Jobs';
import { LEGAL_SCREENS } from '../screens/Legal';
import { NOTIFICATION_SCREENS } from '../screens/Notifications';
import { PRIVACY_SCREENS } from '../screens/Privacy';
import { PROFILE_SCREENS } from '../screens/Profile';
import { REVIEW_SCREENS } from '../screens/Reviews';
import { SETTINGS_SCREENS } from '../screens/Settings';
import { WALLET_SCREENS } from '../screens/Wallet';
import { HOME_ROUTE } from '../utils/routes/tabs';
import { HomeTabs } from './HomeTabs';

export const MEMBER_SCREENS = {
  [HOME_ROUTE]: () => HomeTabs,
  ...DOCUMENT_SCREENS,
  ...HIRING_SCREENS,
  ...JOB_SCREENS,
  ...LEGAL_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...PRIVACY_SCREENS,
  ...PROFILE_SCREENS,
  ...SQUARE_SCREENS,
  ...SAFETY_SCREENS,
  ...MODERATION_SCREENS,
  ...PAYMENT_SCREENS,
  ...FINANCE_SCREENS,
  ...SHOP_SCREENS,
  ...ORDER_SCREENS,
  ...MESSAGE_SCREENS,
  ...ROOM_SCREENS,
  ...CONTENT_SCREENS,
  ...MENTOR_SCREENS,
  ...BOOKING_SCREENS,
  ...CALL_SCREENS,
  ...PITCH_SCREENS,
  ...BUSINESS_SCREENS,
  ...ASSESSMENT_SCREENS,
  ...PROGRAMME_SCREENS,
  ...REVIEW_SCREENS,
  ...SETTINGS_SCREENS,
  ...WALLET_SCREENS,
};
