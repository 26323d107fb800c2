import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestComment,
  createTestPost,
} from '@dandali/dev/testing/fixtures/posts.js';
import {
  createTestModerator,
  createTestReports,
  suspendTestMember,
} from '@dandali/dev/testing/fixtures/safety.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  connectTestSocket,
  createSharedTestApp,
  getItemIds,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';
import { createComment } from './comments.js';
import { listPosts } from './service.js';

const app = await createSharedTestApp();
const { db, clock } = app.context;
const user = await createTestUser(app);

function sendComment(post, values) {
  return user.client.post(`/posts/${post.id}/comments`, {
    body: 'Well done',
    ...values,
  });
}

async function getCommentCount(post) {
  return (await user.client.get(`/posts/${post.id}`)).json().commentCount;
}

async function countStatements(runService) {
  let statementCount = 0;
  function handleQuery() {
    statementCount += 1;
  }
  db.on('query', handleQuery);
  await runService();
  db.removeListener('query', handleQuery);
  return statementCount;
}

test('accepts a comment of 499 letters and an emoji unchanged', async () => {
  const { post } = await createTestPost(app);
  const body = `${'a'.repeat(499)}🙂`;

  const response = await sendComment(post, { body });

  assert.equal(response.json().body, body);
});

test('rejects a comment of 501 characters', async () => {
  const { post } = await createTestPost(app);

  const response = await sendComment(post, { body: 'a'.repeat(501) });

  assertApiError(response, 400, 'VALIDATION_FAILED');
});

test('the first page holds the post and its comments, newest first', async () => {
  const { post } = await createTestPost(app);
  const first = await createTestComment(app, post);
  const second = await createTestComment(app, post);

  const response = await user.client.get(`/posts/${post.id}/comments`);

  assert.equal(response.json().post.id, post.id);
  assert.deepEqual(getItemIds(response), [second.comment.id, first.comment.id]);
});

test('concurrent comments are each counted once per idempotency key', async () => {
  const { post } = await createTestPost(app);

  const responses = await Promise.all(
    ['a', 'a', 'b', 'b', 'c'].map(idempotencyKey =>
      sendComment(post, { idempotencyKey }),
    ),
  );

  assert.deepEqual(
    responses.map(response => response.statusCode),
    [201, 201, 201, 201, 201],
  );
  assert.equal(await getCommentCount(post), 3);
});

test('a comment that races the deletion of its post succeeds or gets a 404', async () => {
  const { post, author } = await createTestPost(app);

  const responses = await Promise.all([
    author.client.delete(`/posts/${post.id}`),
    ...Array.from({ length: 12 }, () => sendComment(post)),
  ]);

  assert.deepEqual(
    responses.filter(response => response.statusCode >= 500),
    [],
  );
});

test('an answer notifies the author of the question', async testContext => {
  const { post, author } = await createTestPost(app, { type: 'question' });
  const socket = await connectTestSocket(testContext, app, author);
  const notificationEvent = waitForEvent(socket, 'notification:new');

  await sendComment(post);

  const [notification] = (await author.client.get('/notifications')).json()
    .items;
  assert.deepEqual(
    [notification.type, notification.params],
    ['question_answered', { postId: post.id }],
  );
  assert.deepEqual(await notificationEvent, notification);
});

test("a comment on one's own post sends no notification", async () => {
  const { post, author } = await createTestPost(app);

  await createTestComment(app, post, { commenter: author });

  assert.deepEqual(getItemIds(await author.client.get('/notifications')), []);
});

test('a blocked member cannot comment', async () => {
  const { post, author } = await createTestPost(app);
  await sendComment(post);
  await author.client.put(`/me/blocks/${user.id}`);

  assertApiError(await sendComment(post), 404, 'NOT_FOUND');
});

test('the commenter can edit a comment', async () => {
  const { post } = await createTestPost(app);
  const { comment, commenter } = await createTestComment(app, post);

  const response = await commenter.client.patch(`/comments/${comment.id}`, {
    body: 'Bravo',
  });

  const { body, isEdited } = response.json();
  assert.deepEqual([body, isEdited], ['Bravo', true]);
});

for (const method of ['patch', 'delete']) {
  test(`rejects a ${method} of a comment by the author of the post`, async () => {
    const { post, author } = await createTestPost(app);
    const { comment } = await createTestComment(app, post);

    const response = await author.client[method](`/comments/${comment.id}`, {
      body: 'Bravo',
    });

    assertApiError(response, 404, 'NOT_FOUND');
  });
}

test('a deleted comment is not counted', async () => {
  const { post } = await createTestPost(app);
  const { comment, commenter } = await createTestComment(app, post);

  await commenter.client.delete(`/comments/${comment.id}`);

  assert.equal(await getCommentCount(post), 0);
});

test('a hidden comment is neither listed nor counted', async () => {
  const { post } = await createTestPost(app);
  const { comment } = await createTestComment(app, post);

  await createTestReports(app, { targetType: 'comment', targetId: comment.id });

  const page = (await user.client.get(`/posts/${post.id}/comments`)).json();
  assert.deepEqual([page.items, page.post.commentCount], [[], 0]);
});

test("a blocked member's comment is not counted for the blocker", async () => {
  const { post } = await createTestPost(app);
  await createTestComment(app, post);
  const { commenter } = await createTestComment(app, post);

  await user.client.put(`/me/blocks/${commenter.id}`);

  const { items } = (await user.client.get('/posts')).json();
  assert.equal(items.find(item => item.id === post.id).commentCount, 1);
  assert.equal(await getCommentCount(post), 1);
});

test('a block between other members does not change the count', async () => {
  const { post, author } = await createTestPost(app);
  const { commenter } = await createTestComment(app, post);

  await author.client.put(`/me/blocks/${commenter.id}`);

  assert.equal(await getCommentCount(post), 1);
});

test("a suspended member's comment is not counted", async () => {
  const { post } = await createTestPost(app);
  const { commenter } = await createTestComment(app, post);

  await suspendTestMember(app, commenter);

  assert.equal(await getCommentCount(post), 0);
});

test("a reinstated member's comment is counted again", async () => {
  const { post } = await createTestPost(app);
  const { commenter } = await createTestComment(app, post);
  const moderator = await createTestModerator(app);
  await suspendTestMember(app, commenter, { moderator });

  await moderator.client.post(`/staff/members/${commenter.id}/reinstate`, {
    note: 'The appeal was upheld.',
  });

  assert.equal(await getCommentCount(post), 1);
});

test('a comment that is hidden, blocked and suspended is subtracted once', async () => {
  const { post } = await createTestPost(app);
  await createTestComment(app, post);
  const { comment, commenter } = await createTestComment(app, post);

  await createTestReports(app, { targetType: 'comment', targetId: comment.id });
  await user.client.put(`/me/blocks/${commenter.id}`);
  await suspendTestMember(app, commenter);

  assert.equal(await getCommentCount(post), 1);
});

test('a comment after the daily reward takes one SQL statement', async () => {
  clock.setTime('2026-03-02T10:00:00Z');
  const { post } = await createTestPost(app);
  await sendComment(post);

  const statementCount = await countStatements(() =>
    createComment(app.context, {
      authorId: user.id,
      postId: post.id,
      body: 'Again',
    }),
  );

  assert.equal(statementCount, 1);
});

test('a feed page with authors and counts takes one SQL statement', async () => {
  const { post } = await createTestPost(app);
  await sendComment(post);

  const statementCount = await countStatements(() =>
    listPosts(app.context, { viewerId: user.id }),
  );

  assert.equal(statementCount, 1);
});
