// Each scenario uses the API as members would. Together with the periodic tasks they cause every notification type.
import { DAY_MS, addMilliseconds } from '@dandali/server/src/lib/time.js';
import { io } from 'socket.io-client';
import { startTestAttempt } from './fixtures/assessments.js';
import { createTestEnquiry } from './fixtures/businesses.js';
import { buildEvent, createTestEvent } from './fixtures/content.js';
import { createTestApplication } from './fixtures/jobs.js';
import {
  createJoinableBooking,
  createTestBooking,
} from './fixtures/mentors.js';
import {
  createTestDirectThread,
  sendTestMessage,
} from './fixtures/messaging.js';
import { createTestOrder } from './fixtures/orders.js';
import {
  exhaustRefundAttempts,
  openTestDispute,
  payByCard,
  resolveTestDispute,
} from './fixtures/payments.js';
import { createTestBacking, createTestPitch } from './fixtures/pitches.js';
import { createTestComment, createTestPost } from './fixtures/posts.js';
import {
  applyToTestProgramme,
  createTestProgramme,
  verifyTestProgramme,
} from './fixtures/programmes.js';
import {
  createCompletedTestBooking,
  createTestReview,
} from './fixtures/reviews.js';
import {
  createTestModerator,
  createTestReports,
  decideTestCase,
  suspendTestMember,
} from './fixtures/safety.js';
import { callApi } from './fixtures/server.js';
import { createTestSession, createTestUser } from './fixtures/users.js';
import { createTestWithdrawal } from './fixtures/withdrawals.js';

const note = 'Checked by the team.';

async function createAttendedEvent(app) {
  return createTestEvent(app, { attendee: await createTestUser(app) });
}

async function runAccountScenario(app) {
  const user = await createTestUser(app);
  await createTestUser(app, {
    referrerId: user.id,
    deviceId: 'referee-device',
  });
  await createTestSession(app, {
    email: user.email,
    deviceId: 'second-device',
  });
  await startTestAttempt(app, user);
  const moderator = await createTestModerator(app);
  await suspendTestMember(app, user, { moderator });
  await moderator.client.post(`/staff/members/${user.id}/reinstate`, { note });
}

async function runPostScenario(app) {
  for (const type of ['post', 'question']) {
    const { post } = await createTestPost(app, { type });
    const { commenter } = await createTestComment(app, post);
    await commenter.client.put(`/posts/${post.id}/like`);
  }
}

async function runModerationScenario(app) {
  const { post } = await createTestPost(app);
  const { event } = await createAttendedEvent(app);
  for (const decision of [
    { targetType: 'post', targetId: post.id, outcome: 'dismissed' },
    { targetType: 'content', targetId: event.id, outcome: 'removed' },
  ]) {
    await createTestReports(app, decision);
    await decideTestCase(app, decision);
  }
}

async function runMessageScenario(app) {
  const thread = await createTestDirectThread(app);
  await sendTestMessage(app, thread.sender, thread.threadId);
  const { enquiry, sender, owner } = await createTestEnquiry(app);
  await owner.client.post('/notifications/read');
  await sendTestMessage(app, owner, enquiry.threadId);
  await sendTestMessage(app, sender, enquiry.threadId);
}

async function runJobScenario(app) {
  for (const status of ['viewed', 'shortlisted', 'hired', 'rejected']) {
    await createTestApplication(app, { status });
  }
  const { application, applicant } = await createTestApplication(app);
  await applicant.client.post(`/applications/${application.id}/withdraw`);
}

async function runProgrammeScenario(app) {
  const { programme, provider } = await createTestProgramme(app);
  await verifyTestProgramme(app, programme);
  for (const status of ['shortlisted', 'awarded', 'declined']) {
    const { id } = await applyToTestProgramme(
      app,
      await createTestUser(app),
      programme,
    );
    await provider.client.patch(`/programme-applications/${id}`, { status });
  }
  const { id, revision } = (await createTestProgramme(app)).programme;
  const moderator = await createTestModerator(app);
  await moderator.client.post(`/staff/programmes/${id}/verify`, {
    revision,
    verified: false,
    reason: note,
  });
}

async function runEventScenario(app) {
  const { event, host } = await createAttendedEvent(app);
  const url = `/contents/${event.id}`;
  const startsAt = addMilliseconds(new Date(event.startsAt), DAY_MS);
  await host.client.put(url, buildEvent(app, { startsAt }));
  await host.client.put(
    url,
    buildEvent(app, { startsAt, location: 'Yaba, Lagos' }),
  );
}

async function runEventCancellationScenario(app) {
  const { event, host } = await createAttendedEvent(app);
  await host.client.delete(`/contents/${event.id}`);
}

async function runOrderScenario(app) {
  await createTestOrder(app, { status: 'paid' });
  await createTestOrder(app, { status: 'shipped', fulfilment: 'pickup' });
  const { order, buyer, listing } = await createTestOrder(app, { stock: 1 });
  await createTestOrder(app, { listing, status: 'paid' });
  await payByCard(app, buyer, order.id, 'failed');
  await payByCard(app, buyer, order.id);
}

async function runReviewScenario(app) {
  const { review, seller } = await createTestReview(app);
  await seller.client.put(`/reviews/${review.id}/reply`, {
    body: 'Thank you!',
  });
  await createCompletedTestBooking(app);
}

async function runDisputeScenario(app) {
  for (const outcome of ['refunded', 'released']) {
    const { order, buyer, seller } = await createTestOrder(app, {
      status: 'shipped',
    });
    await openTestDispute(app, buyer, order.id);
    await seller.client.put(`/purchases/${order.id}/dispute/response`, {
      response: 'The courier has a signed receipt.',
    });
    await resolveTestDispute(app, order.id, outcome);
  }
}

async function runFailedRefundScenario(app) {
  const { order, buyer } = await createTestOrder(app);
  const payment = await payByCard(app, buyer, order.id);
  await buyer.client.post(`/orders/${order.id}/cancel`);
  await exhaustRefundAttempts(app, payment);
}

async function runWithdrawalScenario(app) {
  const moderator = await createTestModerator(app);
  for (const finalStatus of ['paid', 'rejected']) {
    const { withdrawal } = await createTestWithdrawal(app);
    const url = `/staff/withdrawals/${withdrawal.id}`;
    await moderator.client.patch(url, { status: 'approved' });
    await moderator.client.patch(url, { status: finalStatus, note });
  }
}

async function runPitchScenario(app) {
  for (const amountMinor of [10000, 100000]) {
    const { pitch, founder } = await createTestPitch(app);
    await createTestBacking(app, pitch, { amountMinor });
    await callApi(app, founder, 'POST', `/pitches/${pitch.id}/updates`, {
      body: 'The solar panels have arrived in Kano.',
    });
  }
}

async function runBookingScenario(app) {
  await createTestBooking(app, { payMethod: 'card' });
  const { booking, mentee } = await createTestBooking(app, {
    payMethod: 'card',
  });
  await payByCard(app, mentee, booking.id);
  await mentee.client.post(`/bookings/${booking.id}/cancel`, {});
}

async function runCallScenario(app) {
  const { booking, mentor } = await createJoinableBooking(app);
  const socket = io(app.listeningOrigin, {
    transports: ['websocket'],
    auth: { token: mentor.accessToken },
  });
  await socket.emitWithAck('call:join', { bookingId: booking.id });
  socket.close();
}

async function runRateScenario({ context }) {
  await context
    .db('exchangeRates')
    .where({ currency: 'EUR' })
    .update({ expiresAt: context.clock.getCurrentTime() });
}

// The first notification of each type is its sample, so a scenario that deletes an event runs after one that keeps it.
export const NOTIFICATION_SCENARIOS = [
  runAccountScenario,
  runPostScenario,
  runMessageScenario,
  runJobScenario,
  runProgrammeScenario,
  runEventScenario,
  runEventCancellationScenario,
  runModerationScenario,
  runOrderScenario,
  runReviewScenario,
  runDisputeScenario,
  runFailedRefundScenario,
  runWithdrawalScenario,
  runPitchScenario,
  runBookingScenario,
  runCallScenario,
  runRateScenario,
];
