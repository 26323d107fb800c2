import {
  getControl,
  getText,
  openScreen,
  pressButton,
} from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'posts content' });

test('settings', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Settings');
  await captureScreen(page, 'settings/top');
  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'settings/appearance');
  await pressButton(page, 'Close');
  await getText(page, /^Dandali, version/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/bottom');
  await pressButton(page, /^Sign out on all devices/);
  await captureScreen(page, 'settings/sign-out-everywhere');
  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await captureScreen(page, 'settings/offline');
});

test('roles and notification preferences', async ({ members, openApp }) => {
  await members.amara.client.put('/me/roles/seller');
  const page = await openApp(members.amara);
  await openScreen(page, 'Roles');
  await captureScreen(page, 'settings/roles');
  await openScreen(page, 'NotificationSettings');
  await getControl(page, 'checkbox', 'Email: Orders').click();
  await captureScreen(page, 'settings/notifications');
  await getText(page, /^While Dandali is closed/).scrollIntoViewIfNeeded();
  await page.context().setOffline(true);
  await captureScreen(page, 'settings/notifications-offline');
});

test('help and policies', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Help');
  await pressButton(page, 'How do I withdraw to my bank?');
  await captureScreen(page, 'settings/help');
  await getControl(page, 'button', 'Email support').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/help-support');
  for (const documentName of ['guidelines', 'terms', 'privacy']) {
    await openScreen(page, 'Legal', { documentName });
    await captureScreen(page, `settings/${documentName}`);
  }
});

test('data saver', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'DataSaver');
  await getControl(page, 'switch', 'Use less data').click();
  await captureScreen(page, 'settings/data-saver');
  await pressButton(page, 'Back');
  await getControl(page, 'button', /^Show.* photo/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/data-saver-square');
  await openScreen(page, 'Podcasts');
  await pressButton(page, /^Play /);
  await captureScreen(page, 'settings/data-saver-podcast');
});

test('settings in French', async ({ members, openApp }) => {
  const page = await openApp(members.idrissa, { locale: 'fr-SN' });
  for (const routeName of ['Settings', 'NotificationSettings', 'DataSaver']) {
    await openScreen(page, routeName);
    await captureScreen(page, `settings/french-${routeName}`);
  }
});
