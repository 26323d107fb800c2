import { SETTINGS_ROUTES } from '../../utils/routes/settings';
import { DataSaverScreen } from './DataSaverScreen';
import { HelpScreen } from './HelpScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { RolesScreen } from './RolesScreen';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_SCREENS = {
  [SETTINGS_ROUTES.settings]: () => SettingsScreen,
  [SETTINGS_ROUTES.roles]: () => RolesScreen,
  [SETTINGS_ROUTES.notifications]: () => NotificationSettingsScreen,
  [SETTINGS_ROUTES.dataSaver]: () => DataSaverScreen,
  [SETTINGS_ROUTES.help]: () => HelpScreen,
};
