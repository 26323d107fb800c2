import { AUTH_ROUTES } from '../../utils/routes/auth';
import { LEGAL_SCREENS } from '../Legal';
import { CodeEntryScreen } from './CodeEntryScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { SignInScreen } from './SignInScreen';

export const SIGN_IN_SCREENS = {
  [AUTH_ROUTES.signIn]: () => SignInScreen,
  [AUTH_ROUTES.codeEntry]: () => CodeEntryScreen,
  ...LEGAL_SCREENS,
};

export const PROFILE_SETUP_SCREENS = {
  [AUTH_ROUTES.profileSetup]: () => ProfileSetupScreen,
};
