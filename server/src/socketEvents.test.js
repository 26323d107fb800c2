import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  connectTestSocket,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import { z } from 'zod';
import { NotFoundError } from './lib/errors.js';

const EVENTS_PER_MINUTE = 5;

const app = await createSharedTestApp({
  environment: {
    USER_REQUESTS_PER_MINUTE: String(EVENTS_PER_MINUTE),
    LOG_LEVEL: 'silent',
  },
});

/** Returns a new member's socket, on which `handler` serves the event `test:run` with an integer payload. */
async function connectWithHandler(
  testContext,
  handler = (socket, value) => value,
) {
  app.socketEvents.set('test:run', { schema: z.int(), handler });
  return connectTestSocket(testContext, app, await createTestUser(app));
}

test("acknowledges with the handler's result", async testContext => {
  const socket = await connectWithHandler(testContext);

  assert.deepEqual(await socket.emitWithAck('test:run', 7), { data: 7 });
});

test('rejects a missing payload', async testContext => {
  const socket = await connectWithHandler(testContext);

  const { error } = await socket.emitWithAck('test:run');

  assert.equal(error.code, 'VALIDATION_FAILED');
});

test('acknowledges with the code of an API error', async testContext => {
  const socket = await connectWithHandler(testContext, () =>
    Promise.reject(new NotFoundError('Row not found')),
  );

  const { error } = await socket.emitWithAck('test:run', 7);

  assert.equal(error.code, 'NOT_FOUND');
});

test('withholds the message of an unexpected error', async testContext => {
  const socket = await connectWithHandler(testContext, () =>
    Promise.reject(new Error('Private detail')),
  );

  const { error } = await socket.emitWithAck('test:run', 7);

  assert.equal(error.message, 'Internal server error');
});

test('keeps serving after an invalid event without an acknowledgement', async testContext => {
  const socket = await connectWithHandler(testContext);

  socket.emit('test:run', null);

  assert.deepEqual(await socket.emitWithAck('test:run', 7), { data: 7 });
});

test('finishes the events of one socket in the order that they were sent', async testContext => {
  const finishedDelays = [];
  const socket = await connectWithHandler(
    testContext,
    async (serverSocket, delayMs) => {
      await setTimeout(delayMs);
      finishedDelays.push(delayMs);
    },
  );

  await Promise.all(
    [50, 0].map(delayMs => socket.emitWithAck('test:run', delayMs)),
  );

  assert.deepEqual(finishedDelays, [50, 0]);
});

test('rejects events beyond the rate limit', async testContext => {
  const socket = await connectWithHandler(testContext);
  for (let index = 0; index < EVENTS_PER_MINUTE; index++) {
    socket.emit('test:run', index);
  }

  const { error } = await socket.emitWithAck('test:run', 7);

  assert.equal(error.code, 'RATE_LIMITED');
});
