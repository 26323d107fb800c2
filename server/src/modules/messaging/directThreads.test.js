import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestDirectThread,
  sendTestMessage,
} from '@dandali/dev/testing/fixtures/messaging.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  connectTestSocket,
  createSharedTestApp,
  getItemIds,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';
import { ConflictError } from '../../lib/errors.js';

const app = await createSharedTestApp();
const { db } = app.context;

function openThread(user, otherUser, reason = 'test') {
  return user.client.post('/direct-threads', {
    reason,
    sourceId: otherUser.id,
  });
}

function postMessage(user, threadId) {
  return user.client.post(`/threads/${threadId}/messages`, { body: 'Hello' });
}

function markRead(user, threadId, sequence) {
  return user.client.post(`/threads/${threadId}/read`, { sequence });
}

function insertBlock(blocker, blocked) {
  return db('blocks').insert({
    blockerId: blocker.id,
    blockedId: blocked.id,
    createdAt: new Date(),
  });
}

async function listItems(user, path) {
  return (await user.client.get(path)).json().items;
}

async function getUnreadCount(user) {
  const [thread] = await listItems(user, '/direct-threads');
  return thread.unreadCount;
}

test('gives a pair one thread when both open it concurrently', async () => {
  const { sender } = await createTestDirectThread(app);
  const otherUser = await createTestUser(app);

  const responses = await Promise.all([
    openThread(sender, otherUser),
    openThread(otherUser, sender),
  ]);

  assert.equal(responses[0].statusCode, 200);
  assert.deepEqual(responses[0].json(), responses[1].json());
});

test('rejects a reason that no feature has registered', async () => {
  const { sender, recipient } = await createTestDirectThread(app);

  assertApiError(
    await openThread(sender, recipient, 'curiosity'),
    400,
    'VALIDATION_FAILED',
  );
});

test('rejects a thread with oneself', async () => {
  const { sender } = await createTestDirectThread(app);

  assertApiError(await openThread(sender, sender), 422, 'MESSAGE_TO_SELF');
});

test('rejects opening a thread across a block', async () => {
  const { sender, recipient } = await createTestDirectThread(app);
  await insertBlock(recipient, sender);

  assertApiError(await openThread(sender, recipient), 403, 'CONTACT_BLOCKED');
});

test('rejects messages from both sides of a block', async () => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  await insertBlock(recipient, sender);

  assertApiError(await postMessage(sender, threadId), 403, 'CONTACT_BLOCKED');
  assertApiError(
    await postMessage(recipient, threadId),
    403,
    'CONTACT_BLOCKED',
  );
});

test('omits a blocked member from the thread list', async () => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  await sendTestMessage(app, sender, threadId);
  await insertBlock(recipient, sender);

  assert.deepEqual(await listItems(recipient, '/direct-threads'), []);
});

test('keeps the thread of a deleted member readable but closed', async () => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  await sendTestMessage(app, sender, threadId);
  await db('users').where({ id: sender.id }).update({ deletedAt: new Date() });

  const response = await recipient.client.get(`/threads/${threadId}/messages`);

  const { items, thread } = response.json();
  assert.equal(items[0].author.name, 'Deleted member');
  assert.equal(thread.canSend, false);
});

test('omits a thread without messages from the list', async () => {
  const { recipient } = await createTestDirectThread(app);

  assert.deepEqual(await listItems(recipient, '/direct-threads'), []);
});

test('lists the other member, the last message and the unread count', async () => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  await sendTestMessage(app, sender, threadId, 'Good morning');
  await sendTestMessage(app, sender, threadId, 'Is Friday fine?');

  const [thread] = await listItems(recipient, '/direct-threads');

  assert.deepEqual(
    [thread.otherMember.name, thread.lastMessage.excerpt, thread.unreadCount],
    ['Kofi Mensah', 'Is Friday fine?', 2],
  );
});

test('lists the most recently active thread first', async () => {
  const olderThread = await createTestDirectThread(app);
  const { recipient } = olderThread;
  const newerThread = await createTestDirectThread(app, { recipient });
  await sendTestMessage(app, newerThread.sender, newerThread.threadId);
  app.context.clock.setTime(new Date(Date.now() + 1000));
  await sendTestMessage(app, olderThread.sender, olderThread.threadId);

  const response = await recipient.client.get('/direct-threads');

  assert.deepEqual(getItemIds(response), [
    olderThread.threadId,
    newerThread.threadId,
  ]);
});

test("does not count a member's own messages as unread", async () => {
  const { threadId, sender } = await createTestDirectThread(app);

  await sendTestMessage(app, sender, threadId);

  assert.equal(await getUnreadCount(sender), 0);
});

test('ignores a read position before the stored one', async () => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  await sendTestMessage(app, sender, threadId);
  await markRead(recipient, threadId, 1);

  await markRead(recipient, threadId, 0);

  assert.equal(await getUnreadCount(recipient), 0);
});

test('limits a read position to the last message', async () => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  await markRead(recipient, threadId, 99);

  await sendTestMessage(app, sender, threadId);

  assert.equal(await getUnreadCount(recipient), 1);
});

test('delivers a direct message to a socket that has not joined the thread', async testContext => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  const socket = await connectTestSocket(testContext, app, recipient);
  const delivery = waitForEvent(socket, 'message:new');

  await sendTestMessage(app, sender, threadId, 'Good morning');

  assert.equal((await delivery).body, 'Good morning');
});

test('sends one notification for several unread messages', async () => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);

  await Promise.all(
    [1, 2, 3].map(() => sendTestMessage(app, sender, threadId)),
  );

  const notifications = await listItems(recipient, '/notifications');
  assert.deepEqual(
    notifications.map(({ type, params, actor }) => [type, params, actor.name]),
    [['message_received', { threadId }, 'Kofi Mensah']],
  );
});

test('notifies again after the thread has been read', async () => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  await sendTestMessage(app, sender, threadId);
  await markRead(recipient, threadId, 1);

  await sendTestMessage(app, sender, threadId);

  const notifications = await listItems(recipient, '/notifications');
  assert.deepEqual(
    notifications.map(({ isRead }) => isRead),
    [false, true],
  );
});

test('sends no notification to a member who has the thread on screen', async testContext => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  const socket = await connectTestSocket(testContext, app, recipient);
  await socket.emitWithAck('room:join', { threadId });

  await sendTestMessage(app, sender, threadId);

  assert.deepEqual(await listItems(recipient, '/notifications'), []);
});

test('sends no notification for a muted thread', async () => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  await recipient.client.patch(`/threads/${threadId}/membership`, {
    isMuted: true,
  });

  await sendTestMessage(app, sender, threadId);

  assert.deepEqual(await listItems(recipient, '/notifications'), []);
});

test('uses no sequence number for a message that onMessage rejects', async testContext => {
  const { threadId, sender } = await createTestDirectThread(app);
  testContext.mock.method(
    app.context.threadKinds.get('direct'),
    'onMessage',
    () => Promise.reject(new ConflictError('CLOSED', 'Thread is closed')),
    { times: 1 },
  );
  await postMessage(sender, threadId);

  const message = await sendTestMessage(app, sender, threadId);

  assert.equal(message.sequence, 1);
});
