import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestComment,
  createTestPost,
} from '@dandali/dev/testing/fixtures/posts.js';
import {
  reportAndGetCase,
  sendDecision,
} from '@dandali/dev/testing/fixtures/reportCases.js';
import { createTestReview } from '@dandali/dev/testing/fixtures/reviews.js';
import {
  createTestModerator,
  createTestReports,
} from '@dandali/dev/testing/fixtures/safety.js';
import { lockTable, waitUntilBlocked } from '@dandali/dev/testing/locks.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { closeAccount } from '../account/deletion/closure.js';

const app = await createSharedTestApp();
const moderator = await createTestModerator(app);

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
  const reportCase = await reportAndGetCase(
    app,
    moderator,
    'comment',
    comment.id,
  );

  const statusCodes = await interleaveRequests(
    () => sendDecision(moderator, reportCase, 'removed'),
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
  await reportAndGetCase(app, moderator, 'review', review.id);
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
