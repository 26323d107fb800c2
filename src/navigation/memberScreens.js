import { DOCUMENT_SCREENS } from '../screens/Document';
import { HIRING_SCREENS } from '../screens/Hiring';
import { JOB_SCREENS } from '../screens/Jobs';
import { LEGAL_SCREENS } from '../screens/Legal';
import { NOTIFICATION_SCREENS } from '../screens/Notifications';
import { PROFILE_SCREENS } from '../screens/Profile';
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
  ...PROFILE_SCREENS,
  ...WALLET_SCREENS,
};
