import { MEMBERS } from '@dandali/dev/seed/data/members.js';
import { POSTS } from '@dandali/dev/seed/data/posts.js';
import { uploadTestPhoto } from '@dandali/dev/testing/fixtures/media.js';
import {
  createTestPost,
  deleteAllPosts,
} from '@dandali/dev/testing/fixtures/posts.js';
import {
  callApi,
  waitUntilConnected,
} from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { getText } from '../support/actions.js';
import { expect, test } from '../support/test.js';

const PAGE_SIZE = 20;
const PHOTO_NAMES = ['stream', 'mountains', 'brushes', 'fig'];
// From the newest post. The others have one photo each.
const LEADING_PHOTO_COUNTS = [1, 4, 1, 2, 3];
const WHOLE_PAGE_VIEWPORT = { width: 390, height: 9000 };

async function createPhotoPost(app, postIndex) {
  const { name, headline } = MEMBERS[postIndex % MEMBERS.length];
  const author = await createTestUser(app, { name, headline });
  const photos = await Promise.all(
    Array.from({ length: LEADING_PHOTO_COUNTS[postIndex] ?? 1 }, (_, index) =>
      uploadTestPhoto(
        app,
        author,
        PHOTO_NAMES[(postIndex + index) % PHOTO_NAMES.length],
      ),
    ),
  );
  await callApi(app, author, 'PATCH', '/me', { avatarUrl: photos[0].url });
  await createTestPost(app, {
    author,
    body: `${postIndex + 1}. ${POSTS[postIndex % POSTS.length].body}`,
    images: photos.map(photo => photo.url),
  });
}

/** Starts a device with an empty cache, and returns the bytes that its API connections carry in both directions. */
async function measureStartUpBytes(app, { openDevice, lastPostNumber }) {
  const user = await createTestUser(app);
  const sockets = [];
  app.server.closeIdleConnections();
  app.server.on('connection', socket => sockets.push(socket));

  const page = await openDevice(user);
  await getText(page, new RegExp(`^${lastPostNumber}\\. `)).waitFor();
  await waitUntilConnected(app, user);
  await page.waitForLoadState('networkidle');
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );

  const byteCount = sockets.reduce(
    (sum, socket) => sum + socket.bytesRead + socket.bytesWritten,
    0,
  );
  const imageCount = await page.locator('img[src*="/media/"]').count();
  console.log(`${test.info().title}: ${byteCount} bytes, ${imageCount} images`);
  return { byteCount, imageCount };
}

test.beforeAll(async ({ app }) => {
  await deleteAllPosts(app);
  for (let postIndex = PAGE_SIZE - 1; postIndex >= 0; postIndex--) {
    await createPhotoPost(app, postIndex);
  }
});

test('the first screen of the Square moves at most 150 KB', async ({
  app,
  openApp,
}) => {
  const { byteCount, imageCount } = await measureStartUpBytes(app, {
    openDevice: user => openApp(user),
    lastPostNumber: 2,
  });

  expect(imageCount).toBeGreaterThanOrEqual(7);
  expect(byteCount).toBeLessThanOrEqual(150_000);
});

test('with the data saver, the whole first page moves under 40 KB', async ({
  app,
  openApp,
}) => {
  const { byteCount } = await measureStartUpBytes(app, {
    openDevice: user =>
      openApp(user, {
        viewport: WHOLE_PAGE_VIEWPORT,
        preferences: { isDataSaverOn: true },
      }),
    lastPostNumber: PAGE_SIZE,
  });

  expect(byteCount).toBeLessThan(40_000);
});
