export const HOME_ROUTE = 'Home';

export const TAB_ROUTES = { jobs: 'JobsTab', me: 'MeTab' };
