import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { ProfileScreen } from './ProfileScreen';

export const PROFILE_SCREENS = {
  [ACCOUNT_ROUTES.profile]: () => ProfileScreen,
  [ACCOUNT_ROUTES.profileEditor]: () => ProfileEditorScreen,
};
