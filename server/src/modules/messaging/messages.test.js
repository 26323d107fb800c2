import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestDirectThread,
  listMessageBodies,
  sendNumberedMessages,
  sendTestMessage,
} from '@dandali/dev/testing/fixtures/messaging.js';
import { createTestRoom } from '@dandali/dev/testing/fixtures/rooms.js';
import {
  createTestModerator,
  postReport,
} from '@dandali/dev/testing/fixtures/safety.js';
import {
  assertApiError,
  connectTestSocket,
  createSharedTestApp,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const nonParticipant = await createTestModerator(app);

async function createRoomThread(memberCount) {
  const { room, members } = await createTestRoom(app, { memberCount });
  const [sender, ...recipients] = members;
  return { threadId: room.id, sender, recipient: recipients[0], recipients };
}

async function joinThread(testContext, user, threadId) {
  const socket = await connectTestSocket(testContext, app, user);
  await socket.emitWithAck('room:join', { threadId });
  return socket;
}

/** Runs `action` and returns the bodies of the messages that it delivered to `socket`. */
async function collectBodies(socket, action) {
  const bodies = [];
  socket.on('message:new', message => bodies.push(message.body));
  await action();
  // One process delivers its broadcasts in order, so this event arrives after any message.
  app.context.io.to(socket.id).emit('test:end');
  await waitForEvent(socket, 'test:end');
  return bodies;
}

async function listMessages(user, threadId, queryString = '') {
  const response = await user.client.get(
    `/threads/${threadId}/messages?${queryString}`,
  );
  return response.json().items;
}

function describeRange(messages) {
  return {
    first: messages[0].sequence,
    last: messages.at(-1).sequence,
    count: messages.length,
  };
}

const THREAD_FACTORIES = {
  room: () => createRoomThread(),
  direct: () => createTestDirectThread(app),
};

for (const [kind, createThread] of Object.entries(THREAD_FACTORIES)) {
  test(`${kind}: delivers message:send as one message:new`, async testContext => {
    const { threadId, sender, recipient } = await createThread();
    const senderSocket = await connectTestSocket(testContext, app, sender);
    const socket = await joinThread(testContext, recipient, threadId);

    const bodies = await collectBodies(socket, () =>
      senderSocket.emitWithAck('message:send', {
        threadId,
        body: ' <b>Hello</b> ',
      }),
    );

    assert.deepEqual(bodies, ['<b>Hello</b>']);
  });

  test(`${kind}: concurrent sends with one key use one sequence number`, async () => {
    const { threadId, sender } = await createThread();

    const responses = await Promise.all(
      [1, 2, 3].map(() =>
        sender.client.post(`/threads/${threadId}/messages`, {
          body: 'Once',
          idempotencyKey: 'key-1',
        }),
      ),
    );

    assert.deepEqual(
      responses.map(response => response.json().sequence),
      [1, 1, 1],
    );
    assert.equal((await sendTestMessage(app, sender, threadId)).sequence, 2);
  });

  test(`${kind}: every route rejects a non-participant`, async () => {
    const { threadId } = await createThread();
    const path = `/threads/${threadId}`;

    const responses = await Promise.all([
      nonParticipant.client.get(`${path}/messages`),
      nonParticipant.client.post(`${path}/messages`, { body: 'Hello' }),
      nonParticipant.client.post(`${path}/read`, { sequence: 1 }),
      nonParticipant.client.patch(`${path}/membership`, { isMuted: true }),
    ]);

    assert.deepEqual(
      responses.map(response => response.statusCode),
      [404, 404, 404, 404],
    );
  });

  test(`${kind}: message:send rejects a non-participant`, async testContext => {
    const { threadId } = await createThread();
    const socket = await connectTestSocket(testContext, app, nonParticipant);

    const { error } = await socket.emitWithAck('message:send', {
      threadId,
      body: 'Hello',
    });

    assert.equal(error.code, 'NOT_FOUND');
    assert.deepEqual(await listMessageBodies(app, threadId), []);
  });

  test(`${kind}: a non-participant receives nothing after room:join`, async testContext => {
    const { threadId, sender } = await createThread();
    const socket = await joinThread(testContext, nonParticipant, threadId);

    const bodies = await collectBodies(socket, () =>
      sendTestMessage(app, sender, threadId),
    );

    assert.deepEqual(bodies, []);
  });
}

test('sends a room message with one SQL statement', async testContext => {
  const { threadId, sender } = await createRoomThread();
  const socket = await joinThread(testContext, sender, threadId);
  const handleQuery = testContext.mock.fn();
  app.context.db.on('query', handleQuery);
  testContext.after(() => app.context.db.off('query', handleQuery));

  await socket.emitWithAck('message:send', { threadId, body: 'Hello' });

  assert.equal(handleQuery.mock.callCount(), 1);
});

test('acknowledges room:join with the last sequence number', async testContext => {
  const { threadId, sender } = await createRoomThread();
  await sendTestMessage(app, sender, threadId);
  const socket = await connectTestSocket(testContext, app, sender);

  const response = await socket.emitWithAck('room:join', { threadId });

  assert.deepEqual(response, { data: { lastSequence: 1 } });
});

const UNSUBSCRIBE_ACTIONS = {
  'room:leave': ({ socket, threadId }) =>
    socket.emitWithAck('room:leave', { threadId }),
  'leaving the room': ({ recipient, threadId }) =>
    recipient.client.delete(`/rooms/${threadId}/membership`),
  'a block by the recipient': ({ sender, recipient }) =>
    recipient.client.put(`/me/blocks/${sender.id}`),
  'a block by the sender': ({ sender, recipient }) =>
    sender.client.put(`/me/blocks/${recipient.id}`),
};

for (const [cause, stopDelivery] of Object.entries(UNSUBSCRIBE_ACTIONS)) {
  test(`stops live delivery after ${cause}`, async testContext => {
    const { threadId, sender, recipient } = await createRoomThread();
    const socket = await joinThread(testContext, recipient, threadId);
    await stopDelivery({ socket, threadId, sender, recipient });

    const bodies = await collectBodies(socket, () =>
      sendTestMessage(app, sender, threadId),
    );

    assert.deepEqual(bodies, []);
  });
}

test('pages through 130 concurrently sent messages without a gap', async testContext => {
  const { threadId, sender, recipients } = await createRoomThread(4);
  await sendNumberedMessages(app, {
    threadId,
    senders: recipients,
    lastNumber: 130,
  });
  const expectedRanges = {
    '': { first: 101, last: 130, count: 30 },
    'before=101': { first: 71, last: 100, count: 30 },
    'before=11': { first: 1, last: 10, count: 10 },
    'after=0': { first: 1, last: 100, count: 100 },
    'after=125': { first: 126, last: 130, count: 5 },
  };

  for (const [queryString, expectedRange] of Object.entries(expectedRanges)) {
    await testContext.test(queryString || 'latest page', async () => {
      const messages = await listMessages(sender, threadId, queryString);
      assert.deepEqual(describeRange(messages), expectedRange);
    });
  }
});

for (const [description, body, expectedStatus] of [
  ['a blank body', ' \n ', 400],
  ['2,000 code points', `${'a'.repeat(1999)}🙂`, 201],
  ['2,001 code points', 'a'.repeat(2001), 400],
  ['SQL binding syntax', 'Ready? :threadId $1 \\?', 201],
]) {
  test(`replies ${expectedStatus} to ${description}`, async () => {
    const { threadId, sender } = await createRoomThread(1);

    const response = await sender.client.post(`/threads/${threadId}/messages`, {
      body,
    });

    assert.equal(response.statusCode, expectedStatus);
  });
}

test("replaces a blocked member's message with a placeholder", async () => {
  const { threadId, sender, recipient } = await createRoomThread();
  const { id, createdAt } = await sendTestMessage(app, sender, threadId);

  await recipient.client.put(`/me/blocks/${sender.id}`);

  assert.deepEqual(await listMessages(recipient, threadId), [
    { id, threadId, sequence: 1, createdAt, isPlaceholder: true },
  ]);
});

test('hides a message from all but its author after three reports', async () => {
  const { threadId, sender, recipient, recipients } = await createRoomThread(4);
  const message = await sendTestMessage(app, sender, threadId, 'Spam');

  await Promise.all(
    recipients.map(user => postReport(user, 'message', message.id)),
  );

  const [recipientView] = await listMessages(recipient, threadId);
  const [authorView] = await listMessages(sender, threadId);
  assert.equal(recipientView.isPlaceholder, true);
  assert.deepEqual([authorView.body, authorView.isHidden], ['Spam', true]);
});

test('rejects a report from outside the thread', async () => {
  const { threadId, sender } = await createTestDirectThread(app);
  const message = await sendTestMessage(app, sender, threadId);

  assertApiError(
    await postReport(nonParticipant, 'message', message.id),
    404,
    'NOT_FOUND',
  );
});
