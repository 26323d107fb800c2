import { TAB_ROUTES } from '../../utils/routes/tabs';
import { CommunityScreen } from './CommunityScreen';

export const COMMUNITY_TAB = {
  name: TAB_ROUTES.community,
  titleKey: 'tabs.community',
  icon: 'account-group-outline',
  selectedIcon: 'account-group',
  getComponent: () => CommunityScreen,
};
