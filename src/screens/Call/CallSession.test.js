import { EventEmitter } from 'node:events';
import { createFakeCalls } from '../../test/fakeCalls';
import { CallSession } from './CallSession';

const BOOKING_ID = 'booking-1';
const CAMERA_ON = { isMuted: false, isCameraOn: true, isAudioOnly: false };
const REMOTE_OFFER = { connectionId: 'remote', sdp: 'remote offer' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function flushTasks() {
  return jest.advanceTimersByTimeAsync(0);
}

async function openSession({
  isPolite = true,
  constraints = { audio: true, video: true },
  error,
} = {}) {
  const emitter = new EventEmitter();
  const socket = {
    connected: true,
    on: (...args) => emitter.on(...args),
    off: (...args) => emitter.off(...args),
    emit: jest.fn(),
    emitWithAck: jest
      .fn()
      .mockResolvedValue({ data: { iceServers: [], isPolite }, error }),
    timeout: () => socket,
  };
  const calls = createFakeCalls();
  const session = new CallSession({
    socket,
    calls,
    bookingId: BOOKING_ID,
    localStream: await calls.getUserMedia(constraints),
    onChange: jest.fn(),
  });
  session.open();
  session.setLocalMedia(CAMERA_ON);
  await flushTasks();
  return {
    session,
    socket,
    getPeerConnection: calls.getPeerConnection,
    receiveSignal(eventName, payload) {
      emitter.emit(eventName, { bookingId: BOOKING_ID, ...payload });
      return flushTasks();
    },
    setConnectionState(connectionState) {
      calls.getPeerConnection().setConnectionState(connectionState);
      return flushTasks();
    },
  };
}

async function openConnectedSession() {
  const call = await openSession();
  await call.receiveSignal('call:offer', REMOTE_OFFER);
  await call.setConnectionState('connected');
  return call;
}

test('waits for the other participant without a timeout', async () => {
  const { session } = await openSession();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(session.state.status).toBe('waiting');
});

test('fails with the error of a rejected join', async () => {
  const { session } = await openSession({ error: { code: 'CALL_CLOSED' } });

  expect(session.state).toMatchObject({
    status: 'failed',
    error: { code: 'CALL_CLOSED' },
  });
});

test('adds a candidate that arrived before its offer', async () => {
  const call = await openSession();
  await call.receiveSignal('call:ice', {
    connectionId: 'remote',
    candidate: 'early',
  });

  await call.receiveSignal('call:offer', REMOTE_OFFER);

  expect(call.getPeerConnection().candidates).toEqual(['early']);
});

test('ignores a candidate of another connection', async () => {
  const call = await openConnectedSession();

  await call.receiveSignal('call:ice', {
    connectionId: 'stale',
    candidate: 'stale',
  });

  expect(call.getPeerConnection().candidates).toEqual([]);
});

test('ignores an answer to a replaced offer', async () => {
  const call = await openSession();
  await call.receiveSignal('call:join');

  await call.receiveSignal('call:answer', {
    connectionId: 'stale',
    sdp: 'stale answer',
  });

  expect(call.getPeerConnection().remoteDescription).toBeNull();
});

test.each([
  [true, ['call:offer', 'call:answer']],
  [false, ['call:offer']],
])(
  'with isPolite %s, emits %j when both sides offer',
  async (isPolite, expectedEvents) => {
    const { socket, receiveSignal } = await openSession({ isPolite });
    await receiveSignal('call:join');

    await receiveSignal('call:offer', REMOTE_OFFER);

    expect(socket.emit.mock.calls.map(([eventName]) => eventName)).toEqual(
      expectedEvents,
    );
  },
);

test('offers to receive video when it has no camera', async () => {
  const call = await openSession({ constraints: { audio: true } });

  await call.receiveSignal('call:join');

  expect(call.getPeerConnection().addTransceiver).toHaveBeenCalledWith(
    'video',
    { direction: 'recvonly' },
  );
});

test('fails when a negotiated connection does not connect in 30 seconds', async () => {
  const { session, receiveSignal } = await openSession();
  await receiveSignal('call:offer', REMOTE_OFFER);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(session.state.status).toBe('failed');
});

test('is reconnecting while the connection is disconnected', async () => {
  const { session, setConnectionState } = await openConnectedSession();

  await setConnectionState('disconnected');

  expect(session.state.status).toBe('reconnecting');
});

test('joins again when an established connection fails', async () => {
  const { socket, setConnectionState } = await openConnectedSession();

  await setConnectionState('failed');

  expect(socket.emitWithAck).toHaveBeenCalledTimes(2);
});

test('joins again when the socket reconnects', async () => {
  const { socket, receiveSignal } = await openSession();

  await receiveSignal('connect');

  expect(socket.emitWithAck).toHaveBeenCalledTimes(2);
});

test('stops sending video to a peer in audio-only mode', async () => {
  const call = await openConnectedSession();

  await call.receiveSignal('call:media', {
    connectionId: 'remote',
    media: { isMuted: false, isCameraOn: false, isAudioOnly: true },
  });

  expect(call.getPeerConnection().senders.video.encoding.active).toBe(false);
});

test('closes the connection when the other participant leaves', async () => {
  const call = await openConnectedSession();

  await call.receiveSignal('call:leave');

  expect(call.session.state.status).toBe('peerLeft');
  expect(call.getPeerConnection().connectionState).toBe('closed');
});
