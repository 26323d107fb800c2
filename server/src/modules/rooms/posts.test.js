import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDirectThread } from '@dandali/dev/testing/fixtures/messaging.js';
import { createTestComment } from '@dandali/dev/testing/fixtures/posts.js';
import { createTestRoom } from '@dandali/dev/testing/fixtures/rooms.js';
import { createTestModerator } from '@dandali/dev/testing/fixtures/safety.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  connectTestSocket,
  createSharedTestApp,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const moderator = await createTestModerator(app);
const nonMember = await createTestUser(app);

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

/** Returns a room with one post that `reader` has not read. */
async function createUnreadPost() {
  const { room, members } = await createTestRoom(app);
  const [author, reader] = members;
  const post = (await createRoomPost(author, room.id)).json();
  return { room, author, reader, post };
}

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

for (const path of ['', '/comments']) {
  test(`refers a non-member to the room on GET /posts/:id${path}`, async () => {
    const { room, post } = await createUnreadPost();

    const response = await nonMember.client.get(`/posts/${post.id}${path}`);

    assertApiError(response, 403, 'ROOM_MEMBERSHIP_REQUIRED');
    assert.deepEqual(response.json().details, { roomId: room.id });
  });
}

test('rejects a comment on a room post from a non-member', async () => {
  const { post } = await createUnreadPost();

  const response = await nonMember.client.post(`/posts/${post.id}/comments`, {
    body: 'Well done',
  });

  assertApiError(response, 404, 'NOT_FOUND');
});

test('rejects a like of a room post from a non-member', async () => {
  const { post } = await createUnreadPost();

  const response = await nonMember.client.put(`/posts/${post.id}/like`);

  assertApiError(response, 404, 'NOT_FOUND');
});

for (const targetType of ['post', 'comment']) {
  test(`rejects a report on a room ${targetType} from a non-member`, async () => {
    const { post, reader: commenter } = await createUnreadPost();
    const { comment } = await createTestComment(app, post, { commenter });
    const targets = { post, comment };

    const response = await nonMember.client.post('/reports', {
      targetType,
      targetId: targets[targetType].id,
      reason: 'spam',
    });

    assertApiError(response, 404, 'NOT_FOUND');
  });
}

test('shows a room post to its author after they leave', async () => {
  const { room, author, post } = await createUnreadPost();

  await author.client.delete(`/rooms/${room.id}/membership`);

  assert.equal((await author.client.get(`/posts/${post.id}`)).statusCode, 200);
});

test('counts a room post as unread', async () => {
  const { room, reader } = await createUnreadPost();

  const response = await reader.client.get(`/rooms/${room.id}`);

  assert.equal(response.json().unreadCount, 1);
});

test('leaves a deleted room post out of the room summary', async () => {
  const { room, author, reader, post } = await createUnreadPost();

  await author.client.delete(`/posts/${post.id}`);

  const response = await reader.client.get(`/rooms/${room.id}`);
  const { unreadCount, lastMessage } = response.json();
  assert.deepEqual([unreadCount, lastMessage], [0, null]);
});
