import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestDirectThread,
  sendTestMessage,
} from '@dandali/dev/testing/fixtures/messaging.js';
import { createTestRoom } from '@dandali/dev/testing/fixtures/rooms.js';
import {
  createTestModerator,
  decideTestCase,
  suspendTestMember,
} from '@dandali/dev/testing/fixtures/safety.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const moderator = await createTestModerator(app);
const ROOM_VALUES = {
  name: 'Beekeeping',
  topic: 'Hives and honey.',
  icon: 'farming',
};

async function getRoom(user, room) {
  return (await user.client.get(`/rooms/${room.id}`)).json();
}

/** Returns a room with one message that `reader` has not read. */
async function createUnreadMessage() {
  const { room, members } = await createTestRoom(app);
  const [author, reader] = members;
  const message = await sendTestMessage(app, author, room.id);
  return { room, author, reader, message };
}

test('a new database has the default rooms', async () => {
  const response = await moderator.client.get('/rooms');

  const names = response.json().items.map(room => room.name);
  for (const expectedName of ['Jobs', 'Tech', 'Business', 'Relocation']) {
    assert.ok(names.includes(expectedName), `Room ${expectedName} is missing`);
  }
});

test('counts a member once despite concurrent joins', async () => {
  const { room } = await createTestRoom(app, { memberCount: 0 });
  const user = await createTestUser(app);

  await Promise.all(
    [1, 2, 3].map(() => user.client.put(`/rooms/${room.id}/membership`)),
  );

  const { isMember, memberCount } = await getRoom(user, room);
  assert.deepEqual([isMember, memberCount], [true, 1]);
});

test('subtracts a member once despite concurrent leaves', async () => {
  const {
    room,
    members: [user],
  } = await createTestRoom(app);

  await Promise.all(
    [1, 2, 3].map(() => user.client.delete(`/rooms/${room.id}/membership`)),
  );

  const { isMember, memberCount } = await getRoom(user, room);
  assert.deepEqual([isMember, memberCount], [false, 1]);
});

test('rejects joining a direct thread as a room', async () => {
  const { threadId } = await createTestDirectThread(app);

  const response = await moderator.client.put(`/rooms/${threadId}/membership`);

  assertApiError(response, 404, 'NOT_FOUND');
  assertApiError(
    await moderator.client.get(`/threads/${threadId}/messages`),
    404,
    'NOT_FOUND',
  );
});

test('counts only messages after joining as unread', async () => {
  const {
    room,
    members: [sender],
  } = await createTestRoom(app);
  const user = await createTestUser(app);
  await sendTestMessage(app, sender, room.id, 'Before');
  await user.client.put(`/rooms/${room.id}/membership`);

  await sendTestMessage(app, sender, room.id, 'After');

  const { unreadCount, lastMessage } = await getRoom(user, room);
  assert.deepEqual([unreadCount, lastMessage.excerpt], [1, 'After']);
});

test("does not count a blocked member's message as unread", async () => {
  const { room, author, reader } = await createUnreadMessage();

  await reader.client.put(`/me/blocks/${author.id}`);

  assert.equal((await getRoom(reader, room)).unreadCount, 0);
});

test("does not count a suspended member's message as unread", async () => {
  const { room, author, reader } = await createUnreadMessage();

  await suspendTestMember(app, author, { moderator });

  assert.equal((await getRoom(reader, room)).unreadCount, 0);
});

test('does not count a removed message as unread', async () => {
  const { room, reader, message } = await createUnreadMessage();
  const target = { targetType: 'message', targetId: message.id };
  await reader.client.post('/reports', { ...target, reason: 'spam' });

  await decideTestCase(app, { ...target, moderator, outcome: 'removed' });

  assert.equal((await getRoom(reader, room)).unreadCount, 0);
});

test('withholds the last message from a non-member', async () => {
  const {
    room,
    members: [sender],
  } = await createTestRoom(app);

  await sendTestMessage(app, sender, room.id);

  assert.equal((await getRoom(moderator, room)).lastMessage, null);
});

test("skips a blocked member's message in the room list", async () => {
  const {
    room,
    members: [viewer, blockedUser],
  } = await createTestRoom(app);
  await sendTestMessage(app, viewer, room.id, 'Visible');
  await sendTestMessage(app, blockedUser, room.id, 'Blocked');

  await viewer.client.put(`/me/blocks/${blockedUser.id}`);

  assert.equal((await getRoom(viewer, room)).lastMessage.excerpt, 'Visible');
});

test('lists joined rooms before larger ones', async () => {
  await createTestRoom(app);
  const {
    room,
    members: [user],
  } = await createTestRoom(app, { memberCount: 1 });

  const response = await user.client.get('/rooms');

  assert.equal(getItemIds(response)[0], room.id);
});

test('lets staff edit a room', async () => {
  const { room } = await createTestRoom(app, { memberCount: 0 });

  await moderator.client.put(`/rooms/${room.id}`, ROOM_VALUES);

  const { name, topic, icon } = await getRoom(moderator, room);
  assert.deepEqual({ name, topic, icon }, ROOM_VALUES);
});

test('rejects a room name that differs only in letter case', async () => {
  const response = await moderator.client.post('/rooms', {
    ...ROOM_VALUES,
    name: 'TECH',
  });

  assert.deepEqual(response.json().details.fields, [
    { path: 'name', code: 'ROOM_NAME_TAKEN' },
  ]);
});

test('logs the staff member who adds a room', async () => {
  const response = await moderator.client.post('/rooms', {
    ...ROOM_VALUES,
    name: 'Fishing',
  });

  const actions = await app.context
    .db('staffActions')
    .where({ targetId: response.json().id })
    .select('actorId', 'action');
  assert.deepEqual(actions, [
    { actorId: moderator.id, action: 'room_created' },
  ]);
});

test('includes the latest messages of a room for a member', async () => {
  const { room, members } = await createTestRoom(app);
  await sendTestMessage(app, members[0], room.id, 'Welcome');

  const response = await members[1].client.get(
    `/rooms/${room.id}?includeMessages=true`,
  );

  assert.deepEqual(
    response.json().messagePage.items.map(message => message.body),
    ['Welcome'],
  );
});

test('omits the messages of a room for a non-member', async () => {
  const { room } = await createTestRoom(app);
  const visitor = await createTestUser(app);

  const response = await visitor.client.get(
    `/rooms/${room.id}?includeMessages=true`,
  );

  assert.equal(response.statusCode, 200);
  assert.equal(response.json().messagePage, undefined);
});
