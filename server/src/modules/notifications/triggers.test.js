import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJoinableBooking } from '@dandali/dev/testing/fixtures/mentors.js';
import { listInboxTypes } from '@dandali/dev/testing/fixtures/notifications.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { openTestDispute } from '@dandali/dev/testing/fixtures/payments.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import {
  createTestSession,
  createTestUser,
} from '@dandali/dev/testing/fixtures/users.js';
import {
  connectTestSocket,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import { DAY_MS } from '../../lib/time.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';

const app = await createSharedTestApp();

async function addLikeFromNewUser(post) {
  const user = await createTestUser(app);
  await user.client.put(`/posts/${post.id}/like`);
  return user;
}

function runTasksAfterDays(dayCount) {
  app.context.clock.advanceTime(dayCount * DAY_MS);
  return runPeriodicTasks(app);
}

test('concurrent likes of a post give its author one unread notification', async () => {
  const { post, author } = await createTestPost(app);

  await Promise.all([addLikeFromNewUser(post), addLikeFromNewUser(post)]);

  assert.deepEqual(await listInboxTypes(app, author), ['post_liked']);
});

test('a like notifies again once the previous notification is read', async () => {
  const { post, author } = await createTestPost(app);
  await addLikeFromNewUser(post);
  await author.client.post('/notifications/read');

  await addLikeFromNewUser(post);

  assert.equal((await listInboxTypes(app, author)).length, 2);
});

test('a repeated like by one member does not notify again', async () => {
  const { post, author } = await createTestPost(app);
  const { client } = await addLikeFromNewUser(post);
  await client.delete(`/posts/${post.id}/like`);
  await author.client.post('/notifications/read');

  await client.put(`/posts/${post.id}/like`);

  assert.deepEqual(await listInboxTypes(app, author), ['post_liked']);
});

test("a like of one's own post does not notify", async () => {
  const { post, author } = await createTestPost(app);

  await author.client.put(`/posts/${post.id}/like`);

  assert.deepEqual(await listInboxTypes(app, author), []);
});

test('a seller is warned once in the three days before an automatic refund', async () => {
  const { seller } = await createTestOrder(app, { status: 'paid' });

  await runTasksAfterDays(11);
  await runTasksAfterDays(1);

  assert.deepEqual(await listInboxTypes(app, seller), [
    'order_shipping_due',
    'order_received',
  ]);
});

test('a buyer is not warned four days before an automatic delivery', async () => {
  const { buyer } = await createTestOrder(app, { status: 'shipped' });

  await runTasksAfterDays(10);

  assert.deepEqual(await listInboxTypes(app, buyer), ['order_shipped']);
});

test('a buyer is not warned about a disputed order', async () => {
  const { order, buyer } = await createTestOrder(app, { status: 'shipped' });
  await openTestDispute(app, buyer, order.id);

  await runTasksAfterDays(12);

  assert.deepEqual(await listInboxTypes(app, buyer), ['order_shipped']);
});

test('joining a call notifies only a participant who has not joined', async testContext => {
  const { booking, mentor, mentee } = await createJoinableBooking(app);

  for (const user of [mentor, mentor, mentee]) {
    const socket = await connectTestSocket(testContext, app, user);
    await socket.emitWithAck('call:join', { bookingId: booking.id });
  }

  assert.deepEqual(await listInboxTypes(app, mentee), ['call_waiting']);
  assert.deepEqual(await listInboxTypes(app, mentor), ['booking_received']);
});

test('a sign-in notifies the member only when the device is new', async () => {
  const user = await createTestUser(app, { deviceId: 'first-device' });

  for (const deviceId of ['first-device', 'second-device', 'second-device']) {
    await createTestSession(app, { email: user.email, deviceId });
  }

  assert.deepEqual(await listInboxTypes(app, user), ['device_signed_in']);
});
