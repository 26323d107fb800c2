import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestDirectThread,
  sendTestMessage,
} from '@dandali/dev/testing/fixtures/messaging.js';
import { createTestRoom } from '@dandali/dev/testing/fixtures/rooms.js';
import { createTestModerator } from '@dandali/dev/testing/fixtures/safety.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  connectTestSocket,
  createSharedTestApp,
  getItemIds,
  waitForEvent,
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

function createRoomPost(user, roomId) {
  return user.client.post('/posts', {
    type: 'post',
    body: 'My first 90 days',
    roomId,
  });
}

async function getFirstMessage(user, room) {
  return (await user.client.get(`/threads/${room.id}/messages`)).json()
    .items[0];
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

test('delivers a room post as a live message', async testContext => {
  const {
    room,
    members: [author, reader],
  } = await createTestRoom(app);
  const socket = await connectTestSocket(testContext, app, reader);
  await socket.emitWithAck('room:join', { threadId: room.id });
  const delivery = waitForEvent(socket, 'message:new');

  await createRoomPost(author, room.id);

  assert.equal((await delivery).post.excerpt, 'My first 90 days');
});

test('shows a room post with its current like count', async () => {
  const {
    room,
    members: [author, reader],
  } = await createTestRoom(app);
  const post = (await createRoomPost(author, room.id)).json();

  await reader.client.put(`/posts/${post.id}/like`);

  assert.equal((await getFirstMessage(reader, room)).post.likeCount, 1);
});

test('leaves a placeholder for a deleted room post', async () => {
  const {
    room,
    members: [author, reader],
  } = await createTestRoom(app);
  const post = (await createRoomPost(author, room.id)).json();

  await author.client.delete(`/posts/${post.id}`);

  assert.equal((await getFirstMessage(reader, room)).isPlaceholder, true);
});

test('rejects a room post from a non-member', async () => {
  const { room } = await createTestRoom(app, { memberCount: 0 });

  assertApiError(
    await createRoomPost(moderator, room.id),
    403,
    'ROOM_MEMBERSHIP_REQUIRED',
  );
});

test('rejects a room post in a direct thread', async () => {
  const { threadId, sender } = await createTestDirectThread(app);

  assertApiError(
    await createRoomPost(sender, threadId),
    403,
    'ROOM_MEMBERSHIP_REQUIRED',
  );
});
