// `app` runs in this process and `peer` in another, on the same database.
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import {
  startPeerServer,
  terminatePeerConnections,
} from '@dandali/dev/testing/cluster/peerServer.js';
import { startGatewayServer } from '@dandali/dev/testing/cluster/remoteGateway.js';
import {
  buildUploadForm,
  createPdf,
  uploadTestDocument,
} from '@dandali/dev/testing/fixtures/media.js';
import {
  createJoinableBooking,
  createTestBooking,
} from '@dandali/dev/testing/fixtures/mentors.js';
import {
  createTestDirectThread,
  sendTestMessage,
} from '@dandali/dev/testing/fixtures/messaging.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import {
  createTestBacking,
  createTestPitch,
} from '@dandali/dev/testing/fixtures/pitches.js';
import {
  createTestComment,
  createTestPost,
} from '@dandali/dev/testing/fixtures/posts.js';
import { createTestRoom } from '@dandali/dev/testing/fixtures/rooms.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { lockTable, waitUntilBlocked } from '@dandali/dev/testing/locks.js';
import {
  connectTestSocket,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';
import { createTestApp } from '@dandali/dev/testing/testApp.js';
import { countRows } from './lib/database.js';
import { DAY_MS } from './lib/time.js';
import { processRefunds } from './modules/payments/refunds.js';

const app = await createTestApp();
const { db, clock, paymentGateway } = app.context;
const gatewayServer = await startGatewayServer(paymentGateway);
const peer = await startPeerServer(app, { gatewayUrl: gatewayServer.url });
after(async () => {
  await peer.killProcess();
  gatewayServer.close();
  await app.destroy();
});

function synchronizePeerClock() {
  return peer.sendRequest({ method: 'GET', url: '/ping' });
}

function runTaskOnPeer(taskName) {
  return peer.sendRequest({ method: 'POST', url: `/dev/tasks/${taskName}` });
}

/** A lock on `table` makes both processes select the due rows before either can change one. */
async function runTaskConcurrently({ taskName, table }) {
  const task = app.periodicTasks.find(({ name }) => name === taskName);
  const trx = await lockTable(db, table);
  const runs = Promise.all([task(app.context), runTaskOnPeer(taskName)]);
  await waitUntilBlocked(db, 2);
  await trx.commit();
  await runs;
}

function countNotifications(user, type) {
  return countRows(db('notifications').where({ userId: user.id, type }));
}

/** Drops the peer's database connections, and resolves with the reason for which it then closes a socket. */
async function interruptPeer(testContext) {
  const socket = await connectTestSocket(
    testContext,
    peer,
    await createTestUser(app),
  );
  const disconnection = waitForEvent(socket, 'disconnect');
  await terminatePeerConnections(app);
  return disconnection;
}

test('delivers a room message to a socket on the other process', async testContext => {
  const { room, members } = await createTestRoom(app);
  const socket = await connectTestSocket(testContext, peer, members[1]);
  await socket.emitWithAck('room:join', { threadId: room.id });
  const delivery = waitForEvent(socket, 'message:new');

  await sendTestMessage(app, members[0], room.id, 'Karibu');

  assert.equal((await delivery).body, 'Karibu');
});

test('delivers a message that exceeds the 8,000 bytes of NOTIFY', async testContext => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  const senderSocket = await connectTestSocket(testContext, peer, sender);
  const recipientSocket = await connectTestSocket(testContext, app, recipient);
  const delivery = waitForEvent(recipientSocket, 'message:new');
  const body = '🙂'.repeat(2000);

  await senderSocket.emitWithAck('message:send', { threadId, body });

  assert.equal((await delivery).body, body);
});

test('pushes a notification to a socket on the other process', async testContext => {
  const { post, author } = await createTestPost(app);
  const socket = await connectTestSocket(testContext, peer, author);
  const delivery = waitForEvent(socket, 'notification:new');

  await createTestComment(app, post);

  assert.equal((await delivery).params.postId, post.id);
});

test('relays a call offer to the participant on the other process', async testContext => {
  const { booking, mentor, mentee } = await createJoinableBooking(app);
  await synchronizePeerClock();
  const call = { bookingId: booking.id };
  const mentorSocket = await connectTestSocket(testContext, app, mentor);
  const menteeSocket = await connectTestSocket(testContext, peer, mentee);
  await mentorSocket.emitWithAck('call:join', call);
  await menteeSocket.emitWithAck('call:join', call);
  const delivery = waitForEvent(menteeSocket, 'call:offer');
  const offer = { ...call, connectionId: 'first', sdp: 'a=x\r\n'.repeat(2000) };

  await mentorSocket.emitWithAck('call:offer', offer);

  assert.deepEqual(await delivery, offer);
});

test('disconnects a socket on the other process at sign-out', async testContext => {
  const user = await createTestUser(app);
  const socket = await connectTestSocket(testContext, peer, user);
  const disconnection = waitForEvent(socket, 'disconnect');

  await user.client.post('/auth/sign-out');

  assert.equal(await disconnection, 'io server disconnect');
});

test('rejects an access token on the other process after sign-out', async () => {
  const user = await createTestUser(app);
  const request = {
    method: 'GET',
    url: '/me',
    headers: { authorization: `Bearer ${user.accessToken}` },
  };
  await peer.sendRequest(request);

  await user.client.post('/auth/sign-out');

  assert.equal((await peer.sendRequest(request)).statusCode, 401);
});

test('cancels an unpaid order once', async () => {
  const { buyer } = await createTestOrder(app, { coins: 500 });
  clock.advanceTime(DAY_MS);

  await runTaskConcurrently({
    taskName: 'cancelUnpaidOrders',
    table: 'orders',
  });

  assert.equal(await countNotifications(buyer, 'order_cancelled'), 1);
});

test('releases a due payout once', async () => {
  const { seller } = await createTestOrder(app, { status: 'shipped' });
  clock.advanceTime(14 * DAY_MS);

  await runTaskConcurrently({
    taskName: 'releaseDuePayouts',
    table: 'purchases',
  });

  assert.equal(await countNotifications(seller, 'payout_released'), 1);
});

test('releases an unpaid booking once', async () => {
  const { mentee } = await createTestBooking(app, { payMethod: 'card' });
  clock.advanceTime(DAY_MS);

  await runTaskConcurrently({
    taskName: 'expireUnpaidBookings',
    table: 'bookings',
  });

  assert.equal(await countNotifications(mentee, 'booking_expired'), 1);
});

test('closes a pitch at its deadline once', async () => {
  const { pitch, founder } = await createTestPitch(app);
  await createTestBacking(app, pitch);
  clock.advanceTime(32 * DAY_MS);

  await runTaskConcurrently({ taskName: 'settleDuePitches', table: 'pitches' });

  assert.equal(await countNotifications(founder, 'pitch_missed_goal'), 1);
});

test('submits a refund to the gateway once', async () => {
  const { order, buyer } = await createTestOrder(app, { status: 'paid' });
  await buyer.client.post(`/orders/${order.id}/cancel`);

  await runTaskConcurrently({ taskName: 'processRefunds', table: 'refunds' });

  assert.equal(
    paymentGateway.findRecord(order.paymentRef).refundRequestCount,
    1,
  );
});

test('submits a refund once when the clock of the other process is ahead', async testContext => {
  const { order, buyer } = await createTestOrder(app, { status: 'paid' });
  await buyer.client.post(`/orders/${order.id}/cancel`);
  async function createRefundAfterPeerRun(reference) {
    clock.advanceTime(DAY_MS);
    await runTaskOnPeer('processRefunds');
    return paymentGateway.createRefund(reference);
  }
  testContext.mock.method(
    paymentGateway,
    'createRefund',
    createRefundAfterPeerRun,
    { times: 1 },
  );

  await processRefunds(app.context, { id: order.paymentRef });

  assert.equal(
    paymentGateway.findRecord(order.paymentRef).refundRequestCount,
    1,
  );
});

test('makes its clients reconnect after it may have missed events', async testContext => {
  assert.equal(await interruptPeer(testContext), 'transport close');
});

test('exchanges messages again after losing its database connections twice', async testContext => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  await interruptPeer(testContext);
  await interruptPeer(testContext);
  const senderSocket = await connectTestSocket(testContext, peer, sender);
  const recipientSocket = await connectTestSocket(testContext, app, recipient);
  const delivery = waitForEvent(recipientSocket, 'message:new');

  await senderSocket.emitWithAck('message:send', { threadId, body: 'Sannu' });

  assert.equal((await delivery).body, 'Sannu');
});

async function listStoredDocuments() {
  const filePaths = await readdir(app.context.config.MEDIA_DIRECTORY, {
    recursive: true,
  });
  return filePaths.filter(filePath => filePath.endsWith('.pdf'));
}

/** Kills a new peer after it has written a document, and before it has inserted the media row. */
async function killPeerDuringUpload(user) {
  const uploadPeer = await startPeerServer(app, {
    gatewayUrl: gatewayServer.url,
  });
  const trx = await lockTable(db, 'media');
  const upload = fetch(`${uploadPeer.listeningOrigin}/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.accessToken}` },
    body: buildUploadForm(await createPdf()),
  });
  await waitUntilBlocked(db);
  await Promise.allSettled([upload, uploadPeer.killProcess()]);
  await trx.commit();
}

test('deletes only the files of the upload whose process was killed', async () => {
  const user = await createTestUser(app);
  const { id } = await uploadTestDocument(app, user);
  await killPeerDuringUpload(user);
  clock.advanceTime(2 * DAY_MS);

  await runPeriodicTasks(app);

  assert.deepEqual(await listStoredDocuments(), [
    `${id.slice(0, 2)}/${id}/document.pdf`,
  ]);
});
