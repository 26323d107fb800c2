import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestComment,
  createTestPost,
} from '@dandali/dev/testing/fixtures/posts.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
// The default rates never reach the weekly cap of 50 coins.
const highRewardApp = await createSharedTestApp({
  environment: { ACTIVITY_REWARD_COINS: '30' },
});

/** Has a new member post at each of `times`, and returns the coins that each post earned. */
async function listEarnedCoins(testApp, times) {
  const author = await createTestUser(testApp);
  const earnedCoins = [];
  for (const time of times) {
    testApp.context.clock.setTime(time);
    const { post } = await createTestPost(testApp, { author });
    earnedCoins.push(post.earnedCoins);
  }
  return earnedCoins;
}

test('the first comment of the day earns 5 coins', async () => {
  const { post } = await createTestPost(app);

  const { comment } = await createTestComment(app, post);

  assert.equal(comment.earnedCoins, 5);
});

test('concurrent first posts and comments earn 5 coins once', async () => {
  app.context.clock.setTime('2026-03-02T10:00:00Z');
  const { post } = await createTestPost(app);
  const user = await createTestUser(app);

  await Promise.all(
    [1, 2, 3].flatMap(() => [
      createTestPost(app, { author: user }),
      createTestComment(app, post, { commenter: user }),
    ]),
  );

  assert.equal((await user.client.get('/wallet')).json().balance, 5);
});

test('a reward day starts at midnight UTC', async () => {
  const times = [
    '2026-03-02T00:00:00Z',
    '2026-03-02T23:59:59Z',
    '2026-03-03T00:00:00Z',
  ];

  assert.deepEqual(await listEarnedCoins(app, times), [5, 0, 5]);
});

test('rewards stop at the weekly cap', async () => {
  const times = ['2026-03-02', '2026-03-04', '2026-03-08'];

  assert.deepEqual(await listEarnedCoins(highRewardApp, times), [30, 20, 0]);
});

test('the weekly cap resets on Monday', async () => {
  const times = ['2026-03-07', '2026-03-08', '2026-03-09'];

  assert.deepEqual(await listEarnedCoins(highRewardApp, times), [30, 20, 30]);
});
