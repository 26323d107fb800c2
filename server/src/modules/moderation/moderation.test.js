import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  createTestArticle,
  createTestEvent,
  createTestPodcast,
} from '@dandali/dev/testing/fixtures/content.js';
import { uploadTestImage } from '@dandali/dev/testing/fixtures/media.js';
import {
  createTestDirectThread,
  sendTestMessage,
} from '@dandali/dev/testing/fixtures/messaging.js';
import { listNotificationsOfType } from '@dandali/dev/testing/fixtures/notifications.js';
import { createTestPitch } from '@dandali/dev/testing/fixtures/pitches.js';
import {
  createTestComment,
  createTestPost,
} from '@dandali/dev/testing/fixtures/posts.js';
import { createTestReview } from '@dandali/dev/testing/fixtures/reviews.js';
import {
  createTestModerator,
  createTestReports,
  decideTestCase,
  suspendTestMember,
} from '@dandali/dev/testing/fixtures/safety.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { lockTable, waitUntilBlocked } from '@dandali/dev/testing/locks.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import { closeAccount } from '../account/deletion/closure.js';

const app = await createSharedTestApp();
const moderator = await createTestModerator(app);

beforeEach(async () => {
  await app.context.db('reports').delete();
});

async function createReportedPost({ reporterCount, ...postOptions } = {}) {
  const { post, author } = await createTestPost(app, postOptions);
  const target = { targetType: 'post', targetId: post.id };
  await createTestReports(app, { ...target, reporterCount });
  return { post, author, target };
}

function requestCase({ targetType, targetId }, user = moderator) {
  return user.client.get(`/staff/reports/${targetType}/${targetId}`);
}

async function reportAndGetCase(targetType, targetId) {
  await createTestReports(app, { targetType, targetId, reporterCount: 1 });
  return (await requestCase({ targetType, targetId })).json();
}

function sendDecision(
  { targetType, targetId, contentHash },
  outcome,
  user = moderator,
) {
  return user.client.post(`/staff/reports/${targetType}/${targetId}/decide`, {
    outcome,
    contentHash,
    note: 'It asks for a fee.',
  });
}

test('groups reports by target, longest waiting first', async () => {
  await createReportedPost({ body: 'First', reporterCount: 2 });
  await createReportedPost({ body: 'Second', reporterCount: 3 });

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
  await createReportedPost();

  const response = await moderator.client.get('/staff/moderation/summary');

  assert.deepEqual(response.json(), { reportCount: 1, programmeCount: 0 });
});

test('notifies staff of the first report on a target only', async () => {
  const newModerator = await createTestModerator(app);

  await createReportedPost();

  assert.equal(
    (await listNotificationsOfType(app, newModerator, 'report_queued')).length,
    1,
  );
});

test('shows the images of a reported post', async () => {
  const author = await createTestUser(app);
  const { url } = await uploadTestImage(app, author);
  const { post } = await createTestPost(app, { author, images: [url] });

  const { content } = await reportAndGetCase('post', post.id);

  assert.deepEqual(
    content.images.map(signedUrl => signedUrl.split('?')[0]),
    [url],
  );
});

test('shows a reported article with its links', async () => {
  const body = '<p>Pay <a href="https://example.com/fee">here</a></p>';
  const { article } = await createTestArticle(app, { body });

  const { content } = await reportAndGetCase('content', article.id);

  assert.deepEqual([content.kind, content.html], ['article', body]);
});

test("serves a suspended author's reported audio to staff only", async () => {
  const { podcast, author } = await createTestPodcast(app);
  const { audio } = await reportAndGetCase('content', podcast.id);
  const member = await createTestUser(app);

  await suspendTestMember(app, author);

  assert.equal((await moderator.client.get(audio.mediaUrl)).statusCode, 200);
  assert.equal((await member.client.get(audio.mediaUrl)).statusCode, 404);
});

test('does not show staff a private message that nobody reported', async () => {
  const { threadId, sender } = await createTestDirectThread(app);
  const { id } = await sendTestMessage(app, sender, threadId);

  const response = await requestCase({ targetType: 'message', targetId: id });

  assertApiError(response, 404, 'NOT_FOUND');
});

test('omits a case from the queue of the moderator who wrote its content', async () => {
  const author = await createTestModerator(app);
  await createReportedPost({ author });

  assert.deepEqual(
    (await author.client.get('/staff/reports')).json().items,
    [],
  );
});

test('rejects reading a case by the moderator who wrote its content', async () => {
  const author = await createTestModerator(app);
  const { target } = await createReportedPost({ author });

  assertApiError(
    await requestCase(target, author),
    403,
    'CONFLICT_OF_INTEREST',
  );
});

test("rejects a moderator's decision on their own content", async () => {
  const author = await createTestModerator(app);
  const { target } = await createReportedPost({ author });
  const reportCase = (await requestCase(target)).json();

  const response = await sendDecision(reportCase, 'dismissed', author);

  assertApiError(response, 403, 'CONFLICT_OF_INTEREST');
});

for (const [outcome, type] of [
  ['removed', 'content_removed'],
  ['dismissed', 'content_restored'],
]) {
  test(`sends the author of a hidden item ${type} with the reason and no actor`, async () => {
    const { author, target } = await createReportedPost();

    await decideTestCase(app, { ...target, outcome, note: 'We checked.' });

    const [{ params, actor }] = await listNotificationsOfType(
      app,
      author,
      type,
    );
    assert.deepEqual([params.note, actor], ['We checked.', null]);
  });
}

test('shows the author a removed item with the reason', async () => {
  const { post, author, target } = await createReportedPost();

  await decideTestCase(app, { ...target, outcome: 'removed', note: 'Spam.' });

  const review = (
    await author.client.get(`/me/moderation/post/${post.id}`)
  ).json();
  assert.deepEqual(
    [review.moderationStatus, review.note],
    ['removed', 'Spam.'],
  );
});

test('does not reveal a dismissed report to the author of an item that was never hidden', async () => {
  const { author, target } = await createReportedPost({ reporterCount: 1 });

  await decideTestCase(app, { ...target, outcome: 'dismissed' });

  assert.deepEqual(
    await listNotificationsOfType(app, author, 'content_restored'),
    [],
  );
});

test('notifies the reporter of a removal', async () => {
  const { post } = await createTestPost(app);
  const target = { targetType: 'post', targetId: post.id };
  const reporter = await createTestUser(app);
  await reporter.client.post('/reports', { ...target, reason: 'scam' });

  await decideTestCase(app, { ...target, outcome: 'removed' });

  assert.equal(
    (await listNotificationsOfType(app, reporter, 'report_upheld')).length,
    1,
  );
});

test('notifies the attendees of a removed event', async () => {
  const attendee = await createTestUser(app);
  const { event } = await createTestEvent(app, { attendee });

  await sendDecision(await reportAndGetCase('content', event.id), 'removed');

  const [notification] = await listNotificationsOfType(
    app,
    attendee,
    'event_removed',
  );
  assert.equal(notification.params.title, 'Portfolio night');
});

test('rejects a decision on content that was edited after it was read', async () => {
  const { post, author, target } = await createReportedPost();
  const reportCase = (await requestCase(target)).json();
  await author.client.patch(`/posts/${post.id}`, { body: 'Send me the fee.' });

  const response = await sendDecision(reportCase, 'dismissed');

  assertApiError(response, 409, 'CONTENT_CHANGED');
  assert.equal((await requestCase(target)).json().reportCount, 3);
});

test('applies a repeated decision once', async () => {
  const { author, target } = await createReportedPost();
  const reportCase = (await requestCase(target)).json();
  await sendDecision(reportCase, 'removed');

  const response = await sendDecision(reportCase, 'removed');

  assert.equal(response.statusCode, 204);
  assert.equal(
    (await listNotificationsOfType(app, author, 'content_removed')).length,
    1,
  );
});

test('accepts one of two concurrent opposite decisions', async () => {
  const { target } = await createReportedPost();
  const reportCase = (await requestCase(target)).json();

  const responses = await Promise.all([
    sendDecision(reportCase, 'removed'),
    sendDecision(reportCase, 'dismissed'),
  ]);

  assert.deepEqual(
    responses.map(response => response.statusCode).sort(),
    [204, 409],
  );
});

test('closes a case whose row no longer exists', async () => {
  const { post, target } = await createReportedPost();
  await app.context.db('posts').where({ id: post.id }).delete();

  await decideTestCase(app, { ...target, outcome: 'dismissed' });

  assert.deepEqual(
    (await moderator.client.get('/staff/reports')).json().items,
    [],
  );
});

test('lets a member rewrite a removed profile', async () => {
  const member = await createTestUser(app, { bio: 'Pay me for a visa.' });
  await sendDecision(await reportAndGetCase('profile', member.id), 'removed');

  await member.client.patch('/me', { headline: 'Tailor' });

  const viewer = await createTestUser(app);
  const profile = (await viewer.client.get(`/users/${member.id}`)).json();
  assert.deepEqual([profile.headline, profile.bio], ['Tailor', '']);
});

test('logs a decision with its actor, member and reason', async () => {
  const { target } = await createReportedPost();

  await decideTestCase(app, { ...target, outcome: 'removed', note: 'Spam.' });

  const [entry] = (await moderator.client.get('/staff/actions')).json().items;
  assert.deepEqual(
    [entry.action, entry.actor.name, entry.member.name, entry.reason],
    ['content_removed', 'Naledi Dlamini', 'Fuseina Issah', 'Spam.'],
  );
});

test('closes the case of a pitch update that its author deletes', async () => {
  const { pitch, founder } = await createTestPitch(app);
  const url = `/pitches/${pitch.id}/updates`;
  const update = await callApi(app, founder, 'POST', url, { body: 'Pay me.' });
  const reportCase = await reportAndGetCase('pitchUpdate', update.id);

  await founder.client.delete(`/pitch-updates/${update.id}`);

  assert.equal((await requestCase(reportCase)).json().reportCount, 0);
});

/** Starts two requests in turn, pauses each at its first write to `reports` or at a row lock, and then resumes both. */
async function interleaveRequests(sendFirstRequest, sendSecondRequest) {
  const { db } = app.context;
  const tableLock = await lockTable(db, 'reports');
  const firstRequest = sendFirstRequest();
  await waitUntilBlocked(db, 1);
  const secondRequest = sendSecondRequest();
  await waitUntilBlocked(db, 2);
  await tableLock.commit();
  const responses = await Promise.all([firstRequest, secondRequest]);
  return responses.map(response => response.statusCode);
}

test('removes a comment while its post is being deleted', async () => {
  const { post, author } = await createTestPost(app);
  const { comment } = await createTestComment(app, post);
  const reportCase = await reportAndGetCase('comment', comment.id);

  const statusCodes = await interleaveRequests(
    () => sendDecision(reportCase, 'removed'),
    () => author.client.delete(`/posts/${post.id}`),
  );

  assert.deepEqual(statusCodes, [204, 204]);
});

test('hides a comment while its post is being deleted', async () => {
  const { post, author } = await createTestPost(app);
  const { comment } = await createTestComment(app, post);
  const target = { targetType: 'comment', targetId: comment.id };
  await createTestReports(app, { ...target, reporterCount: 2 });

  const statusCodes = await interleaveRequests(
    () => moderator.client.post('/reports', { ...target, reason: 'spam' }),
    () => author.client.delete(`/posts/${post.id}`),
  );

  assert.deepEqual(statusCodes, [201, 204]);
});

test('an account closure locks no report while a decision holds its target', async () => {
  const { db } = app.context;
  const { review, buyer } = await createTestReview(app);
  await reportAndGetCase('review', review.id);
  const decisionTrx = await db.transaction();
  await decisionTrx('reviews').where({ id: review.id }).forNoKeyUpdate();

  const closure = closeAccount(app.context, {
    userId: buyer.id,
    shouldErasePosts: true,
  });
  await waitUntilBlocked(db);

  const unlockedReports = await decisionTrx('reports')
    .where({ targetId: review.id })
    .forNoKeyUpdate()
    .skipLocked();
  await decisionTrx.commit();
  await closure;
  assert.equal(unlockedReports.length, 1);
});
