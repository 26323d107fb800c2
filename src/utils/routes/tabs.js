export const HOME_ROUTE = 'Home';

export const TAB_ROUTES = {
  square: 'SquareTab',
  jobs: 'JobsTab',
  shop: 'ShopTab',
  community: 'CommunityTab',
  me: 'MeTab',
};
