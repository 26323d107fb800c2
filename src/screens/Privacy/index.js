import { PRIVACY_ROUTES } from '../../utils/routes/privacy';
import { DataExportScreen } from './DataExportScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

export const PRIVACY_SCREENS = {
  [PRIVACY_ROUTES.dataExport]: () => DataExportScreen,
  [PRIVACY_ROUTES.deleteAccount]: () => DeleteAccountScreen,
};
