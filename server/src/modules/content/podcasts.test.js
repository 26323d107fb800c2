import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '@dandali/dev/testing/client.js';
import {
  createTestPodcast,
  uploadTestAudio,
} from '@dandali/dev/testing/fixtures/content.js';
import {
  createTestModerator,
  createTestReports,
  decideTestCase,
} from '@dandali/dev/testing/fixtures/safety.js';
import {
  createExpiredAccessToken,
  createTestUser,
} from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const listener = await createTestUser(app);

async function createHiddenPodcast() {
  const { podcast, author } = await createTestPodcast(app);
  await createTestReports(app, { targetType: 'content', targetId: podcast.id });
  return { podcast, author };
}

test('takes the duration of a podcast from its audio', async () => {
  const { podcast } = await createTestPodcast(app);

  assert.equal(podcast.durationSeconds, 300);
});

test("rejects another member's audio", async () => {
  const { url } = await uploadTestAudio(app, await createTestUser(app));

  const response = await listener.client.post('/contents', {
    kind: 'podcast',
    title: 'Episode 1',
    mediaUrl: url,
  });

  assertApiError(response, 422, 'MEDIA_INVALID');
});

test('serves a byte range of an episode', async () => {
  const { podcast } = await createTestPodcast(app);

  const { statusCode, headers, rawPayload } = await app.inject({
    url: podcast.mediaUrl,
    headers: { range: 'bytes=1000-4999', 'accept-encoding': 'gzip' },
  });

  assert.deepEqual(
    [
      statusCode,
      headers['content-type'],
      headers['content-range'],
      rawPayload.length,
    ],
    [206, 'audio/mpeg', 'bytes 1000-4999/599040', 4000],
  );
});

test('keeps serving an episode after the access token expires', async () => {
  const { podcast } = await createTestPodcast(app);
  const client = createClient(app, {
    accessToken: createExpiredAccessToken(app, listener),
  });

  assert.equal((await client.get(podcast.mediaUrl)).statusCode, 200);
});

test('hides unpublished audio from other members', async () => {
  const { url } = await uploadTestAudio(app, await createTestUser(app));

  assertApiError(await listener.client.get(url), 404, 'NOT_FOUND');
});

test('stops serving the audio of a podcast after three reports', async () => {
  const { podcast } = await createHiddenPodcast();

  assertApiError(await listener.client.get(podcast.mediaUrl), 404, 'NOT_FOUND');
});

test('serves the audio of a hidden podcast to staff', async () => {
  const { podcast } = await createHiddenPodcast();
  const moderator = await createTestModerator(app);

  assert.equal((await moderator.client.get(podcast.mediaUrl)).statusCode, 200);
});

test('stops serving the audio of a removed podcast', async () => {
  const { podcast } = await createHiddenPodcast();

  await decideTestCase(app, {
    targetType: 'content',
    targetId: podcast.id,
    outcome: 'removed',
  });

  assertApiError(await app.inject(podcast.mediaUrl), 404, 'NOT_FOUND');
});

test('stops serving the audio of a deleted podcast', async () => {
  const { podcast, author } = await createTestPodcast(app);

  await author.client.delete(`/contents/${podcast.id}`);

  assertApiError(await app.inject(podcast.mediaUrl), 404, 'NOT_FOUND');
});
