import { getApiPath } from '@dandali/dev/testing/screens/apiPaths.js';
import { screen, waitFor } from '@testing-library/react-native';
import { PROFILE_SETUP_SCREENS, SIGN_IN_SCREENS } from '../screens/Auth';
import { openScreen } from '../test/actions';
import { renderApp } from '../test/renderApp';
import { setUpTestServer } from '../test/testServer';
import { HOME_ROUTE } from '../utils/routes/tabs';
import { TABS } from './HomeTabs';
import { MEMBER_SCREENS } from './memberScreens';

const STACK_SCREENS = {
  ...SIGN_IN_SCREENS,
  ...PROFILE_SETUP_SCREENS,
  ...MEMBER_SCREENS,
};
const ROUTE_NAMES = [
  ...TABS.map(tab => tab.name),
  ...Object.keys(STACK_SCREENS).filter(name => name !== HOME_ROUTE),
];

const server = setUpTestServer();
let fetchSpy;

beforeEach(() => {
  fetchSpy = jest.spyOn(global, 'fetch');
});

afterEach(() => {
  fetchSpy.mockRestore();
  return server.callFixture('resetServerTime');
});

/** Waits for the replies, which could cause further requests, and returns the path of each read. */
async function listRequestedPaths() {
  await Promise.allSettled(fetchSpy.mock.results.map(result => result.value));
  return fetchSpy.mock.calls
    .filter(([request]) => ['GET', 'HEAD'].includes(request.method))
    .map(([request]) => getApiPath(request.url))
    .sort();
}

function getStartupPaths(user) {
  if (!user) {
    return ['/config'];
  }
  return user.isProfileComplete ? ['/me', '/me/reminders', '/posts'] : [];
}

/** Renders the app, and returns the paths that it requested at start-up. */
async function startApp(user) {
  const startupPaths = getStartupPaths(user);
  await renderApp(server, { user });
  await waitFor(async () =>
    expect(await listRequestedPaths()).toEqual(
      expect.arrayContaining(startupPaths),
    ),
  );
  return startupPaths;
}

test('every registered route has a screen case', async () => {
  const caseRouteNames = await server.callFixture('listScreenCaseRoutes');

  expect(new Set(caseRouteNames)).toEqual(new Set(ROUTE_NAMES));
});

test.each(ROUTE_NAMES)(
  '%s renders from at most one request',
  async routeName => {
    const { user, params, apiPath, isRequestedAtStartup, expectedText } =
      await server.callFixture('setUpScreen', routeName);
    const startupPaths = await startApp(user);
    const screenPaths = apiPath && !isRequestedAtStartup ? [apiPath] : [];

    await openScreen(routeName, params);

    await screen.findAllByText(expectedText, { exact: false });
    expect(await listRequestedPaths()).toEqual(
      [...startupPaths, ...screenPaths].sort(),
    );
  },
);
