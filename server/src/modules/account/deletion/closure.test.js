import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '@dandali/dev/testing/client.js';
import { createTestApplication } from '@dandali/dev/testing/fixtures/jobs.js';
import { createTestListing } from '@dandali/dev/testing/fixtures/listings.js';
import { uploadTestImage } from '@dandali/dev/testing/fixtures/media.js';
import {
  createTestBooking,
  setTimeFromStart,
} from '@dandali/dev/testing/fixtures/mentors.js';
import {
  createTestOrder,
  getTestOrder,
} from '@dandali/dev/testing/fixtures/orders.js';
import {
  completeCardPayment,
  getPurchase,
  getWalletBalance,
  startCardPayment,
} from '@dandali/dev/testing/fixtures/payments.js';
import {
  createTestBacking,
  createTestPitch,
} from '@dandali/dev/testing/fixtures/pitches.js';
import {
  createActiveMember,
  PERSONAL_DETAILS,
} from '@dandali/dev/testing/fixtures/privacy.js';
import {
  applyToTestProgramme,
  createTestProgramme,
} from '@dandali/dev/testing/fixtures/programmes.js';
import { createTestRoom } from '@dandali/dev/testing/fixtures/rooms.js';
import {
  callApi,
  runPeriodicTasks,
} from '@dandali/dev/testing/fixtures/server.js';
import {
  createTestSession,
  createTestUser,
} from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  connectTestSocket,
  createSharedTestApp,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../lib/time.js';

const app = await createSharedTestApp();
const { db, clock } = app.context;
const viewer = await createTestUser(app, { roles: ['employer'] });

function deleteUser(user) {
  return callApi(app, user, 'DELETE', '/me');
}

function fetchJson(user, url) {
  return callApi(app, user, 'GET', url);
}

function runTasksAfter(durationMs) {
  clock.advanceTime(durationMs);
  return runPeriodicTasks(app);
}

for (const [status, expectedStatus] of [
  ['shortlisted', 'rejected'],
  ['hired', 'hired'],
]) {
  test(`leaves a ${status} application to a deleted employer ${expectedStatus}`, async () => {
    const { application, applicant, employer } = await createTestApplication(
      app,
      { status },
    );

    await deleteUser(employer);

    const result = await fetchJson(
      applicant,
      `/applications/${application.id}`,
    );
    assert.equal(result.status, expectedStatus);
  });
}

test('declines a submitted application to a deleted provider', async () => {
  const { programme, provider } = await createTestProgramme(app);
  const { id } = await applyToTestProgramme(app, viewer, programme);

  await deleteUser(provider);

  const { status, isReviewerDeleted } = await fetchJson(
    viewer,
    `/programme-applications/${id}`,
  );
  assert.deepEqual(
    { status, isReviewerDeleted },
    { status: 'declined', isReviewerDeleted: true },
  );
});

test('removes the member from every directory immediately', async () => {
  const { user } = await createActiveMember(app);
  const urls = [
    '/jobs',
    '/listings?kind=product',
    '/businesses',
    '/mentors',
    '/pitches',
    '/programmes',
    '/talent',
    '/contents?kind=event',
  ];
  async function listUrlsWithMember() {
    const pages = await Promise.all(urls.map(url => fetchJson(viewer, url)));
    return urls.filter((url, index) =>
      JSON.stringify(pages[index]).includes(PERSONAL_DETAILS.lastName),
    );
  }
  assert.deepEqual(await listUrlsWithMember(), urls);

  await deleteUser(user);

  assert.deepEqual(await listUrlsWithMember(), []);
});

test('the preview counts what deletion cancels and forfeits', async () => {
  const { user } = await createActiveMember(app);

  const preview = await fetchJson(user, '/me/deletion-preview');

  assert.equal(preview.unreleasedCoins, 14400);
  assert.deepEqual(preview.effectCounts, {
    orders: 1,
    bookings: 2,
    lateBookings: 0,
    pitches: 1,
    events: 1,
    listings: 1,
    postings: 2,
    applications: 2,
  });
});

test('ends the session of another device', async () => {
  const user = await createTestUser(app);
  const otherSession = await createTestSession(app, { email: user.email });

  await deleteUser(user);

  assertApiError(await otherSession.client.get('/me'), 401, 'UNAUTHORIZED');
});

test('disconnects the sockets of the member', async testContext => {
  const user = await createTestUser(app);
  const disconnection = waitForEvent(
    await connectTestSocket(testContext, app, user),
    'disconnect',
  );

  await deleteUser(user);

  assert.equal(await disconnection, 'io server disconnect');
});

test('a token refresh reports the deletion', async () => {
  const user = await createTestUser(app);
  await deleteUser(user);

  const response = await createClient(app).post('/auth/refresh', {
    refreshToken: user.refreshToken,
    userId: user.id,
  });

  assertApiError(response, 401, 'ACCOUNT_DELETED');
});

test('the same email address then starts a new account', async () => {
  const user = await createTestUser(app);
  await deleteUser(user);

  const session = await createTestSession(app, { email: user.email });

  assert.equal(session.isProfileComplete, false);
});

test('stops serving the avatar immediately', async () => {
  const user = await createTestUser(app);
  const { url } = await uploadTestImage(app, user);
  await callApi(app, user, 'PATCH', '/me', { avatarUrl: url });

  await deleteUser(user);

  assert.equal((await viewer.client.get(url)).statusCode, 404);
});

test('lowers the member count of a room', async () => {
  const { room, members } = await createTestRoom(app);

  await deleteUser(members[0]);

  assert.equal((await fetchJson(viewer, `/rooms/${room.id}`)).memberCount, 1);
});

test('pays the mentor when a mentee is deleted inside 24 hours', async () => {
  const { booking, mentor, mentee } = await createTestBooking(app);
  setTimeFromStart(app, booking, -2 * HOUR_MS);

  await deleteUser(mentee);
  await runTasksAfter(3 * DAY_MS);

  assert.equal(await getWalletBalance(app, mentor), 400);
});

test('the preview separates a session that will not be refunded', async () => {
  const { booking, mentee } = await createTestBooking(app);
  setTimeFromStart(app, booking, -2 * HOUR_MS);

  const { effectCounts } = await fetchJson(mentee, '/me/deletion-preview');

  assert.deepEqual([effectCounts.bookings, effectCounts.lateBookings], [0, 1]);
});

test('pays the seller of a shipped order whose buyer is deleted', async () => {
  const { buyer, seller } = await createTestOrder(app, { status: 'shipped' });

  await deleteUser(buyer);
  await runTasksAfter(14 * DAY_MS);

  assert.equal(await getWalletBalance(app, seller), 2000);
});

test("keeps a deleted backer's paid backing in the pitch", async () => {
  const { pitch } = await createTestPitch(app);
  const { backer } = await createTestBacking(app, pitch);

  await deleteUser(backer);

  assert.equal(
    (await fetchJson(viewer, `/pitches/${pitch.id}`)).raisedMinor,
    10000,
  );
});

test("refunds a payment that races the seller's deletion", async () => {
  const { order, buyer, seller } = await createTestOrder(app);
  const payment = await startCardPayment(app, buyer, order.id);

  await Promise.all([completeCardPayment(app, payment), deleteUser(seller)]);

  assert.equal((await getPurchase(app, buyer, order.id)).refunds.length, 1);
});

test('the closure task cancels an order that the first closure missed', async () => {
  const { listing, seller } = await createTestListing(app);
  await deleteUser(seller);
  await db('listings')
    .where({ id: listing.id })
    .update({ status: 'active', deletedAt: null });
  const { order, buyer } = await createTestOrder(app, {
    listing,
    status: 'paid',
  });

  await runTasksAfter(MINUTE_MS);

  assert.equal((await getTestOrder(app, buyer, order)).status, 'refunded');
});
