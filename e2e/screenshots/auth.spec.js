import {
  fillField,
  getText,
  pickDate,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'auth/sign-in');
  await pressButton(page, 'Country code');
  await captureScreen(page, 'auth/country-picker');
  await pressButton(page, 'Close');
  await selectTab(page, 'Email');
  await pressButton(page, 'I have a referral code');
  await pressButton(page, 'Send code');
  await page.context().setOffline(true);
  await captureScreen(page, 'auth/sign-in-invalid-offline');
  await getText(page, 'Privacy Policy').click();
  await captureScreen(page, 'auth/privacy-policy');
});

test('code entry and profile set-up', async ({ app, openApp }) => {
  const page = await openApp();
  await fillField(page, 'Phone number', '0803 000 0042');
  await pressButton(page, 'Send code');
  await fillField(page, 'Six-digit code', '048');
  await captureScreen(page, 'auth/code');
  await fillField(page, 'Six-digit code', '048217');
  await getText(page, 'That code is wrong').waitFor();
  await captureScreen(page, 'auth/code-rejected');
  await fillField(
    page,
    'Six-digit code',
    app.inbox.getLatestCode('+2348030000042'),
  );
  await getText(page, 'Tell us who you are').waitFor();
  await captureScreen(page, 'auth/profile-setup');
  await fillField(page, 'Name', 'Chidi Eze');
  await pickDate(
    page,
    'Date of birth',
    `${new Date().getFullYear() - 12}-03-04`,
  );
  await pressButton(page, 'Join Dandali');
  await captureScreen(page, 'auth/profile-setup-under-age');
});
