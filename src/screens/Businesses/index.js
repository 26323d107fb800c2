import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { BusinessDirectoryScreen } from './BusinessDirectoryScreen';
import { BusinessEditorScreen } from './BusinessEditorScreen';

export const BUSINESS_SCREENS = {
  [BUSINESS_ROUTES.directory]: () => BusinessDirectoryScreen,
  [BUSINESS_ROUTES.editor]: () => BusinessEditorScreen,
};
