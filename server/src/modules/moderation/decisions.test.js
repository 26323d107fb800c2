import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestEvent } from '@dandali/dev/testing/fixtures/content.js';
import { listNotificationsOfType } from '@dandali/dev/testing/fixtures/notifications.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import {
  createReportedPost,
  reportAndGetCase,
  requestCase,
  sendDecision,
} from '@dandali/dev/testing/fixtures/reportCases.js';
import {
  createTestModerator,
  decideTestCase,
} from '@dandali/dev/testing/fixtures/safety.js';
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

test("rejects a moderator's decision on their own content", async () => {
  const author = await createTestModerator(app);
  const { target } = await createReportedPost(app, { author });
  const reportCase = (await requestCase(moderator, target)).json();

  const response = await sendDecision(author, reportCase, 'dismissed');

  assertApiError(response, 403, 'CONFLICT_OF_INTEREST');
});

for (const [outcome, type] of [
  ['removed', 'content_removed'],
  ['dismissed', 'content_restored'],
]) {
  test(`sends the author of a hidden item ${type} with the reason and no actor`, async () => {
    const { author, target } = await createReportedPost(app);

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
  const { post, author, target } = await createReportedPost(app);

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
  const { author, target } = await createReportedPost(app, {
    reporterCount: 1,
  });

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
  const reportCase = await reportAndGetCase(
    app,
    moderator,
    'content',
    event.id,
  );

  await sendDecision(moderator, reportCase, 'removed');

  const [notification] = await listNotificationsOfType(
    app,
    attendee,
    'event_removed',
  );
  assert.equal(notification.params.title, 'Portfolio night');
});

test('rejects a decision on content that was edited after it was read', async () => {
  const { post, author, target } = await createReportedPost(app);
  const reportCase = (await requestCase(moderator, target)).json();
  await author.client.patch(`/posts/${post.id}`, { body: 'Send me the fee.' });

  const response = await sendDecision(moderator, reportCase, 'dismissed');

  assertApiError(response, 409, 'CONTENT_CHANGED');
  assert.equal((await requestCase(moderator, target)).json().reportCount, 3);
});

test('applies a repeated decision once', async () => {
  const { author, target } = await createReportedPost(app);
  const reportCase = (await requestCase(moderator, target)).json();
  await sendDecision(moderator, reportCase, 'removed');

  const response = await sendDecision(moderator, reportCase, 'removed');

  assert.equal(response.statusCode, 204);
  assert.equal(
    (await listNotificationsOfType(app, author, 'content_removed')).length,
    1,
  );
});

test('accepts one of two concurrent opposite decisions', async () => {
  const { target } = await createReportedPost(app);
  const reportCase = (await requestCase(moderator, target)).json();

  const responses = await Promise.all([
    sendDecision(moderator, reportCase, 'removed'),
    sendDecision(moderator, reportCase, 'dismissed'),
  ]);

  assert.deepEqual(
    responses.map(response => response.statusCode).sort(),
    [204, 409],
  );
});

test('closes a case whose row no longer exists', async () => {
  const { post, target } = await createReportedPost(app);
  await app.context.db('posts').where({ id: post.id }).delete();

  await decideTestCase(app, { ...target, outcome: 'dismissed' });

  assert.deepEqual(
    (await moderator.client.get('/staff/reports')).json().items,
    [],
  );
});

test('lets a member rewrite a removed profile', async () => {
  const member = await createTestUser(app, { bio: 'Pay me for a visa.' });
  const reportCase = await reportAndGetCase(
    app,
    moderator,
    'profile',
    member.id,
  );
  await sendDecision(moderator, reportCase, 'removed');

  await member.client.patch('/me', { headline: 'Tailor' });

  const viewer = await createTestUser(app);
  const profile = (await viewer.client.get(`/users/${member.id}`)).json();
  assert.deepEqual([profile.headline, profile.bio], ['Tailor', '']);
});

test('logs a decision with its actor, member and reason', async () => {
  const { target } = await createReportedPost(app);

  await decideTestCase(app, { ...target, outcome: 'removed', note: 'Spam.' });

  const [entry] = (await moderator.client.get('/staff/actions')).json().items;
  assert.deepEqual(
    [entry.action, entry.actor.name, entry.member.name, entry.reason],
    ['content_removed', 'Naledi Dlamini', 'Fuseina Issah', 'Spam.'],
  );
});
