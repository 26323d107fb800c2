import { SETTINGS_ROUTES } from '../../utils/routes/settings';

export const SETTINGS_NOTIFICATION_TYPES = {
  device_signed_in: {
    icon: 'cellphone-key',
    tone: 'warning',
    route: SETTINGS_ROUTES.settings,
    invalidatedKeys: [],
  },
};
