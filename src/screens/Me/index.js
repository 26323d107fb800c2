import { TAB_ROUTES } from '../../utils/routes/tabs';
import { MeScreen } from './MeScreen';

export const ME_TAB = {
  name: TAB_ROUTES.me,
  titleKey: 'tabs.me',
  icon: 'account-circle-outline',
  selectedIcon: 'account-circle',
  getComponent: () => MeScreen,
};
