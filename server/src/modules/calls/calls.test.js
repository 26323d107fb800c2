import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createJoinableBooking,
  setTimeFromStart,
} from '@dandali/dev/testing/fixtures/mentors.js';
import {
  callApi,
  runPeriodicTasks,
} from '@dandali/dev/testing/fixtures/server.js';
import {
  connectTestSocket,
  createSharedTestApp,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';
import { MINUTE_MS } from '../../lib/time.js';
import { listIceServers } from './iceServers.js';

const SIGNALS = {
  'call:offer': { connectionId: 'first', sdp: 'v=0' },
  'call:answer': { connectionId: 'first', sdp: 'v=0' },
  'call:ice': {
    connectionId: 'first',
    candidate: { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 },
  },
  'call:media': {
    connectionId: 'first',
    media: { isMuted: true, isCameraOn: true, isAudioOnly: false },
  },
};

const app = await createSharedTestApp();

function emitCallEvent(socket, eventName, booking) {
  return socket.emitWithAck(eventName, {
    bookingId: booking.id,
    ...SIGNALS[eventName],
  });
}

async function connectAndJoin(testContext, user, booking) {
  const socket = await connectTestSocket(testContext, app, user);
  await emitCallEvent(socket, 'call:join', booking);
  return socket;
}

async function createJoinedCall(testContext) {
  const session = await createJoinableBooking(app);
  return {
    ...session,
    mentorSocket: await connectAndJoin(
      testContext,
      session.mentor,
      session.booking,
    ),
    menteeSocket: await connectAndJoin(
      testContext,
      session.mentee,
      session.booking,
    ),
  };
}

for (const [description, offsetMs, expectedErrorCode] of [
  [
    'rejects a join 10 minutes and 1 ms before the start',
    -10 * MINUTE_MS - 1,
    'CALL_NOT_OPEN',
  ],
  ['accepts a join 10 minutes before the start', -10 * MINUTE_MS, undefined],
  ['accepts a join 1 ms before the call closes', 45 * MINUTE_MS - 1, undefined],
  ['rejects a join 15 minutes after the end', 45 * MINUTE_MS, 'CALL_CLOSED'],
]) {
  test(description, async testContext => {
    const { booking, mentee } = await createJoinableBooking(app);
    const socket = await connectTestSocket(testContext, app, mentee);
    setTimeFromStart(app, booking, offsetMs);

    const { error } = await emitCallEvent(socket, 'call:join', booking);

    assert.equal(error?.code, expectedErrorCode);
  });
}

test('rejects a join to an unpaid booking', async testContext => {
  const { booking, mentee } = await createJoinableBooking(app, {
    payMethod: 'card',
  });
  const socket = await connectTestSocket(testContext, app, mentee);

  const { error } = await emitCallEvent(socket, 'call:join', booking);

  assert.equal(error.code, 'CALL_CLOSED');
});

for (const eventName of ['call:join', 'call:leave', ...Object.keys(SIGNALS)]) {
  test(`forwards ${eventName} to the other participant`, async testContext => {
    const { booking, mentorSocket, menteeSocket } =
      await createJoinedCall(testContext);
    const receivedSignal = waitForEvent(menteeSocket, eventName);

    await emitCallEvent(mentorSocket, eventName, booking);

    assert.deepEqual(await receivedSignal, {
      bookingId: booking.id,
      ...SIGNALS[eventName],
    });
  });
}

test('rejects a signal after the booking is cancelled', async testContext => {
  const { booking, mentor, menteeSocket } = await createJoinedCall(testContext);
  await mentor.client.post(`/bookings/${booking.id}/cancel`);

  const { error } = await emitCallEvent(menteeSocket, 'call:offer', booking);

  assert.equal(error.code, 'CALL_CLOSED');
});

test("replaces a participant's first device when a second joins", async testContext => {
  const { booking, mentee, menteeSocket } = await createJoinedCall(testContext);
  const receivedSignal = waitForEvent(menteeSocket, 'call:replaced');

  await connectAndJoin(testContext, mentee, booking);

  assert.deepEqual(await receivedSignal, { bookingId: booking.id });
});

test('completes a booking after both join and one reports a connection', async testContext => {
  const { booking, mentee, menteeSocket } = await createJoinedCall(testContext);

  await emitCallEvent(menteeSocket, 'call:connected', booking);
  setTimeFromStart(app, booking, 45 * MINUTE_MS);
  await runPeriodicTasks(app);

  const { status } = await callApi(
    app,
    mentee,
    'GET',
    `/bookings/${booking.id}`,
  );
  assert.equal(status, 'completed');
});

test('gives no ICE server under the development configuration', async testContext => {
  const { booking, menteeSocket } = await createJoinedCall(testContext);

  const { data } = await emitCallEvent(menteeSocket, 'call:join', booking);

  assert.deepEqual(data.iceServers, []);
});

test('signs TURN credentials with their expiry time', () => {
  const config = {
    STUN_URL: 'stun:turn.example:3478',
    TURN_URL: 'turn:turn.example:3478',
    TURN_SECRET: 'secret',
  };

  const iceServers = listIceServers(config, {
    userId: 'user-1',
    expiresAt: new Date(1_800_000_000_000),
  });

  assert.deepEqual(iceServers, [
    { urls: 'stun:turn.example:3478' },
    {
      urls: 'turn:turn.example:3478',
      username: '1800000000:user-1',
      credential: 'K1Pk6hThTZV5FfmPIh7bLjD83y4=',
    },
  ]);
});
