import { ACCOUNT_CASES } from './account.js';
import { COMMUNITY_CASES } from './community.js';
import { MONEY_CASES } from './money.js';
import { SHOP_CASES } from './shop.js';
import { STAFF_CASES } from './staff.js';
import { WORK_CASES } from './work.js';

/**
 * One case for each registered route, for the app tests and the screenshots.
 *
 * - `expectedText`: part of a text that the loaded screen shows.
 * - `apiPath`: the one request that fills the screen, with `:id` for each UUID. A screen without one sends none.
 * - `isRequestedAtStartup`: the app has sent that request before the screen opens.
 * - `isRequestOptional`: the screen is usable without the reply, so it has no loading or error state.
 * - `createUser(app)`: the viewer; by default a member with every role.
 * - `setUp(app, user)`: creates the data, and returns the route params if there are any.
 * - `emptyText`, `setUpEmpty(app, user)`: the same for the empty state.
 */
export const SCREEN_CASES = {
  ...ACCOUNT_CASES,
  ...COMMUNITY_CASES,
  ...WORK_CASES,
  ...SHOP_CASES,
  ...MONEY_CASES,
  ...STAFF_CASES,
};
