import { SHOP_ROUTES } from '../../utils/routes/shop';
import { TAB_ROUTES } from '../../utils/routes/tabs';
import { ListingEditorScreen } from './ListingEditorScreen';
import { ListingScreen } from './ListingScreen';
import { MyListingsScreen } from './MyListingsScreen';
import { ShopScreen } from './ShopScreen';

export const SHOP_TAB = {
  name: TAB_ROUTES.shop,
  titleKey: 'tabs.shop',
  icon: 'shopping-outline',
  selectedIcon: 'shopping',
  getComponent: () => ShopScreen,
};

export const SHOP_SCREENS = {
  [SHOP_ROUTES.detail]: () => ListingScreen,
  [SHOP_ROUTES.editor]: () => ListingEditorScreen,
  [SHOP_ROUTES.myListings]: () => MyListingsScreen,
};
