import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { DocumentScreen } from './DocumentScreen';

export const DOCUMENT_SCREENS = {
  [ACCOUNT_ROUTES.document]: () => DocumentScreen,
};
