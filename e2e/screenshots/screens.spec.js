import {
  setUpEmptyScreen,
  setUpScreen,
} from '@dandali/dev/testing/fixtures/screens.js';
import { getApiPath } from '@dandali/dev/testing/screens/apiPaths.js';
import { SCREEN_CASES } from '@dandali/dev/testing/screens/index.js';
import { getText, openScreen } from '../support/actions.js';
import {
  captureOfflineState,
  captureRequestStates,
  captureScreen,
  restartWithoutCache,
} from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ workerName: 'screens' });
test.describe.configure({ mode: 'parallel' });
test.afterEach(({ app }) => app.context.clock.resetTime());

async function openUncachedScreen(page, routeName, params) {
  if (SCREEN_CASES[routeName].isRequestedAtStartup) {
    await restartWithoutCache(page);
  }
  await openScreen(page, routeName, params);
}

/** A list that all members share holds the rows of the other cases. */
function removeListItems(page, apiPath) {
  return page.route(
    url => getApiPath(url) === apiPath,
    async route => {
      const body = await (await route.fetch()).json();
      await route.fulfill({ json: { ...body, items: [], nextCursor: null } });
    },
  );
}

for (const [routeName, screenCase] of Object.entries(SCREEN_CASES)) {
  const { apiPath, isRequestOptional, expectedText, emptyText } = screenCase;
  const name = `screens/${routeName}`;

  test(`${routeName} screen`, async ({ app, openApp }) => {
    const { user, params } = await setUpScreen(app, routeName);
    const page = await openApp(user);
    const showScreen = () => openUncachedScreen(page, routeName, params);
    if (apiPath && !isRequestOptional) {
      await captureRequestStates(page, name, { apiPath, showScreen });
    } else {
      await showScreen();
    }
    await getText(page, expectedText).waitFor();
    await captureScreen(page, name);
    await captureOfflineState(page, name);
  });

  if (emptyText) {
    test(`${routeName} screen, empty`, async ({ app, openApp }) => {
      const { user, params } = await setUpEmptyScreen(app, routeName);
      const page = await openApp(user);
      await removeListItems(page, apiPath);
      await openUncachedScreen(page, routeName, params);
      await getText(page, emptyText).waitFor();
      await captureScreen(page, `${name}-empty`);
    });
  }
}
