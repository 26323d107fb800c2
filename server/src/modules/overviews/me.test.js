import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestEnquiry } from '@dandali/dev/testing/fixtures/businesses.js';
import { createTestApplication } from '@dandali/dev/testing/fixtures/jobs.js';
import { createTestBooking } from '@dandali/dev/testing/fixtures/mentors.js';
import {
  createTestDirectThread,
  sendTestMessage,
} from '@dandali/dev/testing/fixtures/messaging.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import {
  createTestDraftPitch,
  createTestPitch,
} from '@dandali/dev/testing/fixtures/pitches.js';
import {
  applyToTestProgramme,
  createTestProgramme,
} from '@dandali/dev/testing/fixtures/programmes.js';
import { createTestReview } from '@dandali/dev/testing/fixtures/reviews.js';
import { createTestRoom } from '@dandali/dev/testing/fixtures/rooms.js';
import { createTestModerator } from '@dandali/dev/testing/fixtures/safety.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createTestWithdrawal } from '@dandali/dev/testing/fixtures/withdrawals.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { DAY_MS } from '../../lib/time.js';

const app = await createSharedTestApp();

function getOverview(user) {
  return callApi(app, user, 'GET', '/me/overview');
}

test('summarizes no role for a new member', async () => {
  assert.deepEqual((await getOverview(await createTestUser(app))).roles, {});
});

test('counts unread direct messages but not room messages', async () => {
  const {
    room,
    members: [sender, recipient],
  } = await createTestRoom(app);
  const { threadId } = await createTestDirectThread(app, { sender, recipient });

  await sendTestMessage(app, sender, threadId);
  await sendTestMessage(app, sender, room.id);

  assert.equal((await getOverview(recipient)).unreadMessageCount, 1);
});

test('does not count the unread messages of a blocked member', async () => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  await sendTestMessage(app, sender, threadId);

  await recipient.client.put(`/me/blocks/${sender.id}`);

  assert.equal((await getOverview(recipient)).unreadMessageCount, 0);
});

test('counts the unread replies to a sent enquiry', async () => {
  const { enquiry, sender, owner } = await createTestEnquiry(app);

  await sendTestMessage(app, owner, enquiry.threadId);

  assert.equal((await getOverview(sender)).unreadEnquiryReplyCount, 1);
});

test('counts the orders that wait for payment', async () => {
  const { buyer } = await createTestOrder(app);
  await createTestOrder(app, { buyer, status: 'paid' });

  assert.equal((await getOverview(buyer)).unpaidOrderCount, 1);
});

test('counts an unpaid booking instead of announcing it', async () => {
  const { mentee } = await createTestBooking(app, { payMethod: 'card' });

  const { unpaidBookingCount, nextBooking } = await getOverview(mentee);

  assert.deepEqual([unpaidBookingCount, nextBooking], [1, null]);
});

test('announces the next confirmed session', async () => {
  const { booking, mentor, mentee } = await createTestBooking(app);

  const { nextBooking } = await getOverview(mentee);

  assert.deepEqual(
    [nextBooking.id, nextBooking.otherMember.id],
    [booking.id, mentor.id],
  );
});

test('prompts for the latest purchase that has no review', async () => {
  const { order, buyer } = await createTestOrder(app, { status: 'delivered' });
  await createTestReview(app, { buyer });

  assert.equal((await getOverview(buyer)).unreviewedPurchase.id, order.id);
});

test('stops prompting for a review 45 days after the purchase', async () => {
  const { buyer } = await createTestOrder(app, { status: 'delivered' });

  app.context.clock.advanceTime(45 * DAY_MS);

  assert.equal((await getOverview(buyer)).unreviewedPurchase, null);
});

test('summarizes the seller role', async () => {
  const { owner } = await createTestEnquiry(app);
  await createTestOrder(app, { seller: owner, stock: 2, status: 'paid' });

  const { latestEnquiryAt, ...summary } = (await getOverview(owner)).roles
    .seller;

  assert.notEqual(latestEnquiryAt, null);
  assert.deepEqual(summary, {
    businessName: 'Adire Studio',
    isPublished: true,
    moderationStatus: 'visible',
    activeListingCount: 1,
    openEnquiryCount: 1,
    unshippedOrderCount: 1,
  });
});

test('summarizes the employer role', async () => {
  const { employer } = await createTestApplication(app);
  await createTestApplication(app, { employer, status: 'shortlisted' });

  assert.deepEqual((await getOverview(employer)).roles.employer, {
    openJobCount: 2,
    newApplicantCount: 1,
  });
});

test('summarizes the mentor role', async () => {
  const { mentor } = await createTestBooking(app);

  assert.deepEqual((await getOverview(mentor)).roles.mentor, {
    isBookable: true,
    moderationStatus: 'visible',
    upcomingSessionCount: 1,
  });
});

test('summarizes the founder role', async () => {
  const { founder } = await createTestPitch(app);
  await createTestDraftPitch(app, { founder });

  assert.deepEqual((await getOverview(founder)).roles.founder, {
    openPitchCount: 1,
    draftCount: 1,
  });
});

test('summarizes the provider role', async () => {
  const { programme, provider } = await createTestProgramme(app);
  await applyToTestProgramme(app, await createTestUser(app), programme);

  assert.deepEqual((await getOverview(provider)).roles.provider, {
    openProgrammeCount: 1,
    newApplicantCount: 1,
  });
});

test('counts the open withdrawals for a moderator', async () => {
  const moderator = await createTestModerator(app);

  await createTestWithdrawal(app);

  assert.equal(
    (await getOverview(moderator)).roles.moderator.financeCaseCount,
    1,
  );
});
