export const SETTINGS_ROUTES = {
  settings: 'Settings',
  roles: 'Roles',
  notifications: 'NotificationSettings',
  dataSaver: 'DataSaver',
  help: 'Help',
};
