import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createTestJob } from '@dandali/dev/testing/fixtures/jobs.js';
import {
  createTestComment,
  createTestPost,
} from '@dandali/dev/testing/fixtures/posts.js';
import {
  createTestReports,
  postReport,
} from '@dandali/dev/testing/fixtures/safety.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const { db } = app.context;
const viewer = await createTestUser(app);

async function getStatusCode(user, url) {
  return (await user.client.get(url)).statusCode;
}

async function createReportedPost({
  reporterCount,
  moderationStatus = 'visible',
} = {}) {
  const { post, author } = await createTestPost(app);
  await db('posts').where({ id: post.id }).update({ moderationStatus });
  await createTestReports(app, {
    targetType: 'post',
    targetId: post.id,
    reporterCount,
  });
  return { post, author, url: `/posts/${post.id}` };
}

describe('reports', () => {
  test('three concurrent reporters hide a post in every list', async () => {
    const { post, author } = await createReportedPost();

    for (const url of [
      '/posts',
      '/posts?type=post',
      `/posts?authorId=${author.id}`,
      `/users/${author.id}`,
    ]) {
      const { statusCode, body } = await viewer.client.get(url);
      assert.deepEqual([statusCode, body.includes(post.id)], [200, false], url);
    }
  });

  test('three reporters hide a post and its comments by id', async () => {
    const { url } = await createReportedPost();

    assert.equal(await getStatusCode(viewer, url), 404);
    assert.equal(await getStatusCode(viewer, `${url}/comments`), 404);
  });

  test('two reporters do not hide a post', async () => {
    const { url } = await createReportedPost({ reporterCount: 2 });

    assert.equal(await getStatusCode(viewer, url), 200);
  });

  test('one reporter three times does not hide a post', async () => {
    const { post } = await createTestPost(app);

    const responses = await Promise.all(
      [1, 2, 3].map(() => postReport(viewer, 'post', post.id)),
    );

    assert.deepEqual(
      responses.map(response => response.statusCode),
      [201, 201, 201],
    );
    assert.equal(await getStatusCode(viewer, `/posts/${post.id}`), 200);
  });

  test('three reporters hide a job', async () => {
    const { job } = await createTestJob(app);

    await createTestReports(app, { targetType: 'job', targetId: job.id });

    assert.equal(await getStatusCode(viewer, `/jobs/${job.id}`), 404);
  });

  test('three reporters hide a profile', async () => {
    const user = await createTestUser(app);

    await createTestReports(app, { targetType: 'profile', targetId: user.id });

    assert.equal(await getStatusCode(viewer, `/users/${user.id}`), 404);
  });

  test('hiding notifies the author without naming a reporter', async () => {
    const { author } = await createReportedPost();

    const { items } = (await author.client.get('/notifications')).json();

    assert.deepEqual(
      items.map(({ type, actor }) => [type, actor]),
      [['content_hidden', null]],
    );
  });

  test('only the author can read the review status', async () => {
    const { post, author } = await createReportedPost();
    const url = `/me/moderation/post/${post.id}`;

    const response = await author.client.get(url);

    assert.equal(response.json().moderationStatus, 'hidden');
    assert.equal(await getStatusCode(viewer, url), 404);
  });

  test('reports do not hide an approved post', async () => {
    const { url } = await createReportedPost({ moderationStatus: 'approved' });

    assert.equal(await getStatusCode(viewer, url), 200);
  });

  test('an edit lets reports hide an approved post again', async () => {
    const { post, author, url } = await createReportedPost({
      moderationStatus: 'approved',
      reporterCount: 2,
    });
    await author.client.patch(url, { body: 'Send the fee first' });

    await postReport(viewer, 'post', post.id);

    assert.equal(await getStatusCode(viewer, url), 404);
  });

  test('an edit does not restore a hidden post', async () => {
    const { author, url } = await createReportedPost();

    await author.client.patch(url, { body: 'Edited' });

    assert.equal(await getStatusCode(viewer, url), 404);
  });

  test('accepts 20 of 21 concurrent reports by one member', async () => {
    const reporter = await createTestUser(app);
    const results = await Promise.all(
      Array.from({ length: 21 }, () => createTestPost(app, { author: viewer })),
    );

    const responses = await Promise.all(
      results.map(({ post }) => postReport(reporter, 'post', post.id)),
    );

    const rejections = responses.filter(
      response => response.statusCode !== 201,
    );
    assert.equal(rejections.length, 1);
    assertApiError(rejections[0], 429, 'REPORT_LIMIT_REACHED');
  });

  test("rejects a report of one's own content", async () => {
    assertApiError(
      await postReport(viewer, 'profile', viewer.id),
      422,
      'SELF_REPORT',
    );
  });

  test('rejects an unknown targetType', async () => {
    assertApiError(
      await postReport(viewer, 'sessions', viewer.id),
      400,
      'VALIDATION_FAILED',
    );
  });

  test('returns 404 for an unknown targetId of every registered type', async () => {
    for (const targetType of app.context.reportTargets.keys()) {
      assertApiError(
        await postReport(viewer, targetType, randomUUID()),
        404,
        'NOT_FOUND',
      );
    }
  });
});

describe('blocks', () => {
  test('a block hides posts in both directions', async () => {
    const first = await createTestPost(app);
    const second = await createTestPost(app);

    await first.author.client.put(`/me/blocks/${second.author.id}`);

    assert.equal(
      await getStatusCode(first.author, `/posts/${second.post.id}`),
      404,
    );
    assert.equal(
      await getStatusCode(second.author, `/posts/${first.post.id}`),
      404,
    );
  });

  test("a block hides comments on a third member's post", async () => {
    const { post } = await createTestPost(app);
    const { commenter } = await createTestComment(app, post);

    await viewer.client.put(`/me/blocks/${commenter.id}`);

    assert.deepEqual(
      getItemIds(await viewer.client.get(`/posts/${post.id}/comments`)),
      [],
    );
  });

  test('only the blocker sees a block in their list', async () => {
    const [blocker, blocked] = await Promise.all([
      createTestUser(app),
      createTestUser(app),
    ]);

    await blocker.client.put(`/me/blocks/${blocked.id}`);

    assert.deepEqual(getItemIds(await blocker.client.get('/me/blocks')), [
      blocked.id,
    ]);
    assert.deepEqual(getItemIds(await blocked.client.get('/me/blocks')), []);
  });

  test('unblocking shows posts again', async () => {
    const { post, author } = await createTestPost(app);
    await viewer.client.put(`/me/blocks/${author.id}`);

    await viewer.client.delete(`/me/blocks/${author.id}`);

    assert.equal(await getStatusCode(viewer, `/posts/${post.id}`), 200);
  });

  test('the blocked member cannot remove a block', async () => {
    const { post, author } = await createTestPost(app);
    await author.client.put(`/me/blocks/${viewer.id}`);

    await viewer.client.delete(`/me/blocks/${author.id}`);

    assertApiError(
      await viewer.client.get(`/posts/${post.id}`),
      404,
      'NOT_FOUND',
    );
  });

  test('rejects blocking oneself', async () => {
    assertApiError(
      await viewer.client.put(`/me/blocks/${viewer.id}`),
      422,
      'SELF_BLOCK',
    );
  });

  test('returns 404 for blocking an unknown member', async () => {
    assertApiError(
      await viewer.client.put(`/me/blocks/${randomUUID()}`),
      404,
      'NOT_FOUND',
    );
  });
});
