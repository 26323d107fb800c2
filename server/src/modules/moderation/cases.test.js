import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  createTestArticle,
  createTestPodcast,
} from '@dandali/dev/testing/fixtures/content.js';
import { uploadTestImage } from '@dandali/dev/testing/fixtures/media.js';
import {
  createTestDirectThread,
  sendTestMessage,
} from '@dandali/dev/testing/fixtures/messaging.js';
import { listNotificationsOfType } from '@dandali/dev/testing/fixtures/notifications.js';
import { createTestPitch } from '@dandali/dev/testing/fixtures/pitches.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import {
  createReportedPost,
  reportAndGetCase,
  requestCase,
} from '@dandali/dev/testing/fixtures/reportCases.js';
import {
  createTestModerator,
  suspendTestMember,
} from '@dandali/dev/testing/fixtures/safety.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const moderator = await createTestModerator(app);

beforeEach(async () => {
  await app.context.db('reports').delete();
});

test('groups reports by target, longest waiting first', async () => {
  await createReportedPost(app, { body: 'First', reporterCount: 2 });
  await createReportedPost(app, { body: 'Second', reporterCount: 3 });

  const { items } = (await moderator.client.get('/staff/reports')).json();

  assert.deepEqual(
    items.map(({ preview, reportCount }) => [
      preview.excerpt,
      preview.moderationStatus,
      reportCount,
    ]),
    [
      ['First', 'visible', 2],
      ['Second', 'hidden', 3],
    ],
  );
});

test('counts a target with several reports once', async () => {
  await createReportedPost(app);

  const response = await moderator.client.get('/staff/moderation/summary');

  assert.deepEqual(response.json(), { reportCount: 1, programmeCount: 0 });
});

test('notifies staff of the first report on a target only', async () => {
  const newModerator = await createTestModerator(app);

  await createReportedPost(app);

  assert.equal(
    (await listNotificationsOfType(app, newModerator, 'report_queued')).length,
    1,
  );
});

test('shows the images of a reported post', async () => {
  const author = await createTestUser(app);
  const { url } = await uploadTestImage(app, author);
  const { post } = await createTestPost(app, { author, images: [url] });

  const { content } = await reportAndGetCase(app, moderator, 'post', post.id);

  assert.deepEqual(
    content.images.map(signedUrl => signedUrl.split('?')[0]),
    [url],
  );
});

test('shows a reported article with its links', async () => {
  const body = '<p>Pay <a href="https://example.com/fee">here</a></p>';
  const { article } = await createTestArticle(app, { body });

  const { content } = await reportAndGetCase(
    app,
    moderator,
    'content',
    article.id,
  );

  assert.deepEqual([content.kind, content.html], ['article', body]);
});

test("serves a suspended author's reported audio to staff only", async () => {
  const { podcast, author } = await createTestPodcast(app);
  const { audio } = await reportAndGetCase(
    app,
    moderator,
    'content',
    podcast.id,
  );
  const member = await createTestUser(app);

  await suspendTestMember(app, author);

  assert.equal((await moderator.client.get(audio.mediaUrl)).statusCode, 200);
  assert.equal((await member.client.get(audio.mediaUrl)).statusCode, 404);
});

test('does not show staff a private message that nobody reported', async () => {
  const { threadId, sender } = await createTestDirectThread(app);
  const { id } = await sendTestMessage(app, sender, threadId);

  const response = await requestCase(moderator, {
    targetType: 'message',
    targetId: id,
  });

  assertApiError(response, 404, 'NOT_FOUND');
});

test('omits a case from the queue of the moderator who wrote its content', async () => {
  const author = await createTestModerator(app);
  await createReportedPost(app, { author });

  assert.deepEqual(
    (await author.client.get('/staff/reports')).json().items,
    [],
  );
});

test('rejects reading a case by the moderator who wrote its content', async () => {
  const author = await createTestModerator(app);
  const { target } = await createReportedPost(app, { author });

  assertApiError(
    await requestCase(author, target),
    403,
    'CONFLICT_OF_INTEREST',
  );
});

test('closes the case of a pitch update that its author deletes', async () => {
  const { pitch, founder } = await createTestPitch(app);
  const url = `/pitches/${pitch.id}/updates`;
  const update = await callApi(app, founder, 'POST', url, { body: 'Pay me.' });
  const reportCase = await reportAndGetCase(
    app,
    moderator,
    'pitchUpdate',
    update.id,
  );

  await founder.client.delete(`/pitch-updates/${update.id}`);

  assert.equal(
    (await requestCase(moderator, reportCase)).json().reportCount,
    0,
  );
});
