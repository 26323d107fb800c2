import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { createActiveMember } from '@dandali/dev/testing/fixtures/privacy.js';
import { getSignInCode } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createTestWithdrawal } from '@dandali/dev/testing/fixtures/withdrawals.js';
import {
  fillField,
  getControl,
  getText,
  openScreen,
  pressButton,
} from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ workerName: 'privacy' });

function scrollToHeading(page, name) {
  return getControl(page, 'heading', name).evaluate(heading =>
    heading.scrollIntoView(),
  );
}

test('data export and deletion', async ({ app, openApp }) => {
  const { user } = await createActiveMember(app);
  const page = await openApp(user);
  await openScreen(page, 'DataExport');
  await captureScreen(page, 'privacy/export');
  const heldRoute = new Promise(resolve => {
    page.route(url => url.pathname === '/me/export', resolve, { times: 1 });
  });
  await pressButton(page, 'Download');
  await captureScreen(page, 'privacy/export-downloading');
  await (await heldRoute).abort();
  await captureScreen(page, 'privacy/export-failed');
  await pressButton(page, 'Download again');
  await getText(page, 'Your data is saved').waitFor();
  await captureScreen(page, 'privacy/export-saved');

  await openScreen(page, 'DeleteAccount');
  await captureScreen(page, 'privacy/delete');
  await scrollToHeading(page, 'What will be cancelled');
  await captureScreen(page, 'privacy/delete-effects');
  await scrollToHeading(page, 'Your posts');
  await captureScreen(page, 'privacy/delete-end');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'privacy/delete-confirm');
  await pressButton(page, 'Yes, delete it');
  await getText(page, 'Your account has been deleted.').waitFor();
  await captureScreen(page, 'privacy/deleted');
});

test('deletion with an open withdrawal', async ({ app, openApp }) => {
  const { user } = await createTestWithdrawal(app);
  const page = await openApp(user);
  await openScreen(page, 'DeleteAccount');
  await captureScreen(page, 'privacy/delete-withdrawal');
});

test('deletion page', async ({ app, openApp }) => {
  const email = 'fuseina@example.com';
  const seller = await createTestUser(app, {
    email,
    roles: ['seller'],
    coinBalance: 1240,
  });
  await createTestOrder(app, { seller, status: 'shipped' });
  await createTestOrder(app, { seller, status: 'paid' });
  // captureScreen injects a stylesheet, which the page's Content-Security-Policy would log as an error.
  const page = await openApp(undefined, { bypassCSP: true });
  await page.goto(`${app.listeningOrigin}/delete-account`);
  await captureScreen(page, 'privacy/page-contact');
  await fillField(page, 'Email or phone number', email);
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', '123');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'privacy/page-code');
  await fillField(page, '6-digit code', await getSignInCode(app, email));
  await pressButton(page, 'Continue');
  await captureScreen(page, 'privacy/page-review');
  await getControl(page, 'checkbox', /I understand/).check();
  await captureScreen(page, 'privacy/page-review-end');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'privacy/page-done');
});
