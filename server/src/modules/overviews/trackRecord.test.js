import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAssessedUser } from '@dandali/dev/testing/fixtures/assessments.js';
import { createTestApplication } from '@dandali/dev/testing/fixtures/jobs.js';
import { createTestBooking } from '@dandali/dev/testing/fixtures/mentors.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import {
  createTestBacking,
  createTestPitch,
} from '@dandali/dev/testing/fixtures/pitches.js';
import {
  createCompletedTestBooking,
  createTestReview,
} from '@dandali/dev/testing/fixtures/reviews.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const viewer = await createTestUser(app);

function getProfile(member) {
  return callApi(app, viewer, 'GET', `/users/${member.id}`);
}

function setPartVisibility(member, part, isPublic) {
  return callApi(app, member, 'PUT', `/me/track-record/${part}`, { isPublic });
}

test('counts only delivered orders', async () => {
  const { seller } = await createTestOrder(app, { status: 'delivered' });
  await createTestOrder(app, { seller, status: 'shipped' });

  assert.equal((await getProfile(seller)).trackRecord.orderCount, 1);
});

test('counts only completed sessions', async () => {
  const { mentor } = await createCompletedTestBooking(app);
  await createTestBooking(app, { mentor });

  assert.equal((await getProfile(mentor)).trackRecord.sessionCount, 1);
});

test('counts only pitches that reached their goal', async () => {
  const { pitch, founder } = await createTestPitch(app);
  await createTestBacking(app, pitch, { amountMinor: pitch.goalMinor });
  await createTestPitch(app, { founder });

  assert.equal((await getProfile(founder)).trackRecord.fundedPitchCount, 1);
});

test('keeps badges private by default', async () => {
  const member = await createAssessedUser(app, { scores: { design: 80 } });

  assert.deepEqual((await getProfile(member)).badges, []);
});

test('keeps hires private by default', async () => {
  const { applicant } = await createTestApplication(app, { status: 'hired' });

  assert.deepEqual((await getProfile(applicant)).trackRecord, {
    rating: null,
    orderCount: 0,
    sessionCount: 0,
    fundedPitchCount: 0,
  });
});

test('shows hires once the member makes them public', async () => {
  const { applicant } = await createTestApplication(app, { status: 'hired' });

  await setPartVisibility(applicant, 'hireCount', true);

  assert.equal((await getProfile(applicant)).trackRecord.hireCount, 1);
});

test('rejects badges as a part, since talentVisible governs them', async () => {
  const response = await viewer.client.put('/me/track-record/badgeCount', {
    isPublic: true,
  });

  assertApiError(response, 400, 'VALIDATION_FAILED');
});

test('omits a private rating and its reviews from the profile', async () => {
  const { seller } = await createTestReview(app);

  await setPartVisibility(seller, 'rating', false);

  const { trackRecord, latestReviews } = await getProfile(seller);
  assert.deepEqual([trackRecord.rating, latestReviews], [undefined, []]);
});

test('lists the reviews behind a private rating only to its member', async () => {
  const { seller } = await createTestReview(app);
  const path = `/reviews?subjectType=member&subjectId=${seller.id}`;

  await setPartVisibility(seller, 'rating', false);

  assert.equal((await viewer.client.get(path)).statusCode, 404);
  assert.equal((await seller.client.get(path)).statusCode, 200);
});

test('keeps the rating of a listing public when its seller hides their own', async () => {
  const { listing, seller } = await createTestReview(app, { stars: 1 });

  await setPartVisibility(seller, 'rating', false);

  const { rating } = await callApi(
    app,
    viewer,
    'GET',
    `/listings/${listing.id}`,
  );
  assert.deepEqual(rating, { average: 1, count: 1 });
});
