import { openScreen, pressButton, selectTab } from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'jobs' });

test('Me tab and profile', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await selectTab(page, 'Me');
  await captureScreen(page, 'account/me');
  await pressButton(page, 'View my profile');
  await captureScreen(page, 'account/profile');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'account/profile-editor');
  await openScreen(page, 'Profile', { userId: members.marie.id });
  await captureScreen(page, 'account/profile-long-name');
});

test('notifications', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Notifications');
  await captureScreen(page, 'account/notifications');
});

test('empty notifications', async ({ members, openApp }) => {
  const page = await openApp(members.grace);
  await openScreen(page, 'Notifications');
  await captureScreen(page, 'account/notifications-empty');
});
