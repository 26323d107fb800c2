import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const { db } = app.context;
const viewer = await createTestUser(app);

test('concurrent and repeated likes count each member once', async () => {
  const { post } = await createTestPost(app);
  const users = await Promise.all(
    Array.from({ length: 6 }, () => createTestUser(app)),
  );

  await Promise.all(
    [...users, ...users].map(user => user.client.put(`/posts/${post.id}/like`)),
  );

  const { likeCount, isLiked } = (
    await users[0].client.get(`/posts/${post.id}`)
  ).json();
  assert.deepEqual([likeCount, isLiked], [6, true]);
});

test('a repeated unlike removes only the like of its sender', async () => {
  const { post, author } = await createTestPost(app);
  const url = `/posts/${post.id}/like`;
  await author.client.put(url);
  await viewer.client.put(url);
  await viewer.client.delete(url);

  const response = await viewer.client.delete(url);

  assert.deepEqual(response.json(), { isLiked: false, likeCount: 1 });
});

test('a blocked member cannot like a post', async () => {
  const { post, author } = await createTestPost(app);
  await author.client.put(`/me/blocks/${viewer.id}`);

  const response = await viewer.client.put(`/posts/${post.id}/like`);

  assertApiError(response, 404, 'NOT_FOUND');
  assert.deepEqual(await db('postLikes').where({ postId: post.id }), []);
});
