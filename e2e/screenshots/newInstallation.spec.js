import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { getText, openScreen, selectTab } from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

// A value that no other file uses gives this file its own worker, whose database is not seeded.
test.use({ seedNames: '' });

test('tabs without content', async ({ app, openApp }) => {
  const user = await createTestUser(app);
  const page = await openApp(user);
  await selectTab(page, 'Community');
  await captureScreen(page, 'community/empty');
  await getText(page, 'Offer a scholarship').scrollIntoViewIfNeeded();
  await captureScreen(page, 'community/empty-end');
  await selectTab(page, 'Me');
  await captureScreen(page, 'me/new-member');
  await openScreen(page, 'Profile', { userId: user.id });
  await captureScreen(page, 'me/profile-empty');
  await openScreen(page, 'TrackRecord');
  await captureScreen(page, 'me/track-record-empty');
});

test('a screen that was never loaded, offline', async ({ app, openApp }) => {
  const page = await openApp(await createTestUser(app));
  await getText(page, 'The Square is quiet').waitFor();
  await page.context().setOffline(true);
  await selectTab(page, 'Jobs');
  await getText(page, 'Not saved on this phone yet').waitFor();
  await captureScreen(page, 'jobs/offline-uncached');
});
