import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { uploadTestImage } from '@dandali/dev/testing/fixtures/media.js';
import {
  createTestComment,
  createTestPost,
} from '@dandali/dev/testing/fixtures/posts.js';
import { createTestReports } from '@dandali/dev/testing/fixtures/safety.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  connectTestSocket,
  createSharedTestApp,
  getItemIds,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';
import { getProfilePosts } from './profilePosts.js';

const app = await createSharedTestApp();
const { db, clock, io } = app.context;
const viewer = await createTestUser(app);

describe('writing posts', () => {
  const INVALID_POSTS = [
    ['without text or images', { body: ' \n ' }],
    ['of 2,001 characters', { body: 'a'.repeat(2001) }],
    ['of an unknown type', { type: 'poll', body: 'Hello' }],
    [
      'with five images',
      { images: Array(5).fill(`/media/image/${viewer.id}`) },
    ],
  ];
  for (const [description, values] of INVALID_POSTS) {
    test(`rejects a post ${description}`, async () => {
      const response = await viewer.client.post('/posts', {
        type: 'post',
        ...values,
      });

      assertApiError(response, 400, 'VALIDATION_FAILED');
    });
  }

  test('accepts an image without text and returns its aspect ratio', async () => {
    const { url } = await uploadTestImage(app, viewer);

    const { post } = await createTestPost(app, {
      author: viewer,
      body: '',
      images: [url],
    });

    assert.deepEqual(post.images, [url]);
    assert.equal(post.imageAspectRatio.toFixed(2), '1.33');
  });

  test("rejects another member's upload", async () => {
    const { url } = await uploadTestImage(app, await createTestUser(app));

    const response = await viewer.client.post('/posts', {
      type: 'work',
      images: [url],
    });

    assertApiError(response, 422, 'MEDIA_INVALID');
  });

  test('concurrent requests with one idempotency key create one post', async () => {
    const options = {
      author: await createTestUser(app),
      idempotencyKey: 'key-1',
    };

    const results = await Promise.all(
      [1, 2, 3].map(() => createTestPost(app, options)),
    );

    assert.equal(new Set(results.map(({ post }) => post.id)).size, 1);
  });

  test('editing the text keeps the images and marks the post as edited', async () => {
    const { url } = await uploadTestImage(app, viewer);
    const { post } = await createTestPost(app, {
      author: viewer,
      images: [url],
    });

    const response = await viewer.client.patch(`/posts/${post.id}`, {
      body: 'Fifty baskets',
    });

    const { body, images, isEdited } = response.json();
    assert.deepEqual([body, images, isEdited], ['Fifty baskets', [url], true]);
  });

  test('rejects an edit that leaves the post empty', async () => {
    const { post, author } = await createTestPost(app);

    const response = await author.client.patch(`/posts/${post.id}`, {
      body: '',
    });

    assertApiError(response, 400, 'VALIDATION_FAILED');
  });

  for (const method of ['patch', 'delete']) {
    test(`rejects a ${method} of another member's post`, async () => {
      const { post } = await createTestPost(app);

      const response = await viewer.client[method](`/posts/${post.id}`, {
        body: 'Mine',
      });

      assertApiError(response, 404, 'NOT_FOUND');
    });
  }

  test('deleting a post deletes its comments', async () => {
    const { post, author } = await createTestPost(app);
    await createTestComment(app, post);

    await author.client.delete(`/posts/${post.id}`);

    assert.deepEqual(await db('comments').where({ postId: post.id }), []);
  });

  test('deleting a post closes its open reports', async () => {
    const { post, author } = await createTestPost(app);
    await createTestReports(app, {
      targetType: 'post',
      targetId: post.id,
      reporterCount: 1,
    });

    await author.client.delete(`/posts/${post.id}`);

    const report = await db('reports').where({ targetId: post.id }).first();
    assert.equal(report.status, 'dismissed');
  });
});

describe('the feed', () => {
  test('paging while posts arrive with equal timestamps skips and repeats nothing', async () => {
    const author = await createTestUser(app);
    clock.setTime('2026-03-02T10:00:00Z');
    const expectedIds = [];
    for (let index = 0; index < 25; index += 1) {
      expectedIds.unshift((await createTestPost(app, { author })).post.id);
    }
    const url = `/posts?authorId=${author.id}`;

    const firstPage = await viewer.client.get(url);
    await createTestPost(app, { author });
    const secondPage = await viewer.client.get(
      `${url}&cursor=${firstPage.json().nextCursor}`,
    );

    assert.deepEqual([firstPage, secondPage].flatMap(getItemIds), expectedIds);
  });

  test('filters by type', async () => {
    const { post, author } = await createTestPost(app, { type: 'question' });
    await createTestPost(app, { author, type: 'work' });

    const response = await viewer.client.get(
      `/posts?type=question&authorId=${author.id}`,
    );

    assert.deepEqual(getItemIds(response), [post.id]);
  });

  test('shows the author of a deleted account as "Deleted member"', async () => {
    const { author } = await createTestPost(app);
    await db('users')
      .where({ id: author.id })
      .update({ deletedAt: new Date() });

    const response = await viewer.client.get('/posts');

    assert.equal(response.json().items[0].author.name, 'Deleted member');
  });

  test('omits the idempotency key for other members', async () => {
    const { post } = await createTestPost(app, { idempotencyKey: 'key-1' });

    const response = await viewer.client.get(`/posts/${post.id}`);

    assert.equal(response.json().idempotencyKey, undefined);
  });

  test('a profile separates work from other posts', async () => {
    const { author } = await createTestPost(app, {
      type: 'work',
      body: 'A stool',
    });
    await createTestPost(app, {
      author,
      type: 'question',
      body: 'Which glue?',
    });

    const { workPosts, recentPosts } = await getProfilePosts(app.context, {
      viewerId: viewer.id,
      userId: author.id,
    });

    assert.deepEqual(
      workPosts.map(post => post.body),
      ['A stool'],
    );
    assert.deepEqual(
      recentPosts.map(post => post.body),
      ['Which glue?'],
    );
  });
});

describe('feed:watch', () => {
  async function watchFeed(testContext, fetchedAt) {
    const socket = await connectTestSocket(
      testContext,
      app,
      await createTestUser(app),
    );
    const { data } = await socket.emitWithAck('feed:watch', { fetchedAt });
    return { socket, ...data };
  }

  test('reports a post that arrived since the fetch', async testContext => {
    await createTestPost(app);

    const { hasNewPosts } = await watchFeed(
      testContext,
      '2026-01-01T00:00:00.000Z',
    );

    assert.equal(hasNewPosts, true);
  });

  test('reports nothing for a feed that is current', async testContext => {
    const { hasNewPosts } = await watchFeed(
      testContext,
      clock.getCurrentTime(),
    );

    assert.equal(hasNewPosts, false);
  });

  test('emits feed:new for the first new post', async testContext => {
    const { socket } = await watchFeed(testContext, clock.getCurrentTime());
    const announcement = waitForEvent(socket, 'feed:new');

    await createTestPost(app, { type: 'work' });

    assert.deepEqual(await announcement, { type: 'work' });
  });

  test('ends the subscription after the first new post', async testContext => {
    await watchFeed(testContext, clock.getCurrentTime());
    const unsubscription = waitForEvent(io.of('/').adapter, 'leave-room');

    await createTestPost(app, { type: 'work' });

    assert.equal(await unsubscription, 'feed:all');
  });
});
