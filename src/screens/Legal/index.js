import { AUTH_ROUTES } from '../../utils/routes/auth';
import { LegalScreen } from './LegalScreen';

export const LEGAL_SCREENS = { [AUTH_ROUTES.legal]: () => LegalScreen };
