import { signPageToken } from '@dandali/server/src/modules/account/deletion/pageTokens.js';
import { buildTestAnswers, startTestAttempt } from '../fixtures/assessments.js';
import { createTestBusiness } from '../fixtures/businesses.js';
import {
  buildEvent,
  createTestArticle,
  createTestEvent,
  createTestPodcast,
  uploadTestAudio,
} from '../fixtures/content.js';
import { createTestApplication } from '../fixtures/jobs.js';
import { uploadTestDocument, uploadTestImage } from '../fixtures/media.js';
import {
  buildBooking,
  buildMentorProfile,
  createTestBooking,
} from '../fixtures/mentors.js';
import { createTestOrder, TEST_ADDRESS } from '../fixtures/orders.js';
import { openTestDispute } from '../fixtures/payments.js';
import {
  buildPitch,
  createTestBacking,
  createTestDraftPitch,
  createTestPitch,
} from '../fixtures/pitches.js';
import { createTestComment, createTestPost } from '../fixtures/posts.js';
import {
  applyToTestProgramme,
  buildProgramme,
} from '../fixtures/programmes.js';
import { createTestRoom } from '../fixtures/rooms.js';
import { createTestModerator } from '../fixtures/safety.js';
import { callApi } from '../fixtures/server.js';
import { createTestUser, TEST_PROFILE } from '../fixtures/users.js';
import { createTestWithdrawal } from '../fixtures/withdrawals.js';

export const SCENARIO_TIME = '2031-03-03T08:00:00Z';

async function createContentRows(app, { owner, customer }) {
  const { job, application } = await createTestApplication(app, {
    employer: owner,
    applicant: customer,
  });
  const programme = await callApi(
    app,
    owner,
    'POST',
    '/programmes',
    buildProgramme(app),
  );
  const { business } = await createTestBusiness(app, { owner });
  const enquiry = await callApi(
    app,
    customer,
    'POST',
    `/businesses/${business.id}/enquiries`,
    { message: 'Can you dye 40 yards?' },
  );
  const { post } = await createTestPost(app, { author: owner });
  const { comment } = await createTestComment(app, post, { commenter: owner });
  const { event } = await createTestEvent(app, { host: owner });
  const { article } = await createTestArticle(app, { author: owner });
  const { podcast } = await createTestPodcast(app, { author: owner });
  const { room } = await createTestRoom(app, { memberCount: 0 });
  await callApi(app, owner, 'PUT', `/rooms/${room.id}/membership`);
  await callApi(app, customer, 'POST', '/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'spam',
  });
  return {
    jobs: [job],
    'saved-jobs': [job],
    applications: [application],
    programmes: [programme],
    'programme-applications': [
      await applyToTestProgramme(app, customer, programme),
    ],
    'assessment-attempts': [await startTestAttempt(app, owner)],
    businesses: [business],
    enquiries: [enquiry],
    posts: [post],
    comments: [comment],
    contents: [event, article, podcast],
    rooms: [room],
    threads: [room, { id: enquiry.threadId }],
    image: [await uploadTestImage(app, owner)],
    audio: [await uploadTestAudio(app, owner)],
    document: [await uploadTestDocument(app, owner)],
  };
}

async function createOrderRows(app, { owner, customer }) {
  const orders = [];
  for (const status of [
    undefined,
    'paid',
    'shipped',
    'delivered',
    'shipped',
    'paid',
  ]) {
    const { order } = await createTestOrder(app, {
      seller: owner,
      buyer: customer,
      stock: 5,
      status,
    });
    orders.push(order);
  }
  const [deliveredOrder, disputedOrder, refundedOrder] = orders.slice(-3);
  await openTestDispute(app, customer, disputedOrder.id);
  await callApi(app, customer, 'POST', `/orders/${refundedOrder.id}/cancel`);
  const { order: reviewedOrder, listing } = await createTestOrder(app, {
    seller: owner,
    buyer: customer,
    stock: 5,
    status: 'delivered',
  });
  return {
    orders: orders.slice(0, 3),
    purchases: [deliveredOrder, ...orders],
    disputes: [disputedOrder],
    refunds: await app.context
      .db('refunds')
      .update({ status: 'failed' })
      .returning('id'),
    listings: [listing],
    items: [listing],
    reviews: [
      await callApi(app, customer, 'POST', '/reviews', {
        purchaseId: reviewedOrder.id,
        stars: 5,
      }),
    ],
  };
}

async function createOtherMoneyRows(app, { owner, customer }) {
  await callApi(app, owner, 'PUT', '/me/mentor-profile', buildMentorProfile());
  const { booking } = await createTestBooking(app, {
    mentor: owner,
    mentee: customer,
  });
  const { pitch } = await createTestPitch(app, { founder: owner });
  const { pitch: draft } = await createTestDraftPitch(app, { founder: owner });
  const { backing } = await createTestBacking(app, pitch, { backer: customer });
  const { withdrawal } = await createTestWithdrawal(app, { user: customer });
  return {
    bookings: [booking],
    pitches: [draft, pitch],
    'pitch-updates': [
      await callApi(app, owner, 'POST', `/pitches/${pitch.id}/updates`, {
        body: 'The panels have arrived.',
      }),
    ],
    backings: [backing],
    withdrawals: [withdrawal],
  };
}

/** Valid values, by field name, where the schema alone does not yield one. */
async function buildFieldValues(app, { owner, moderator }, rows) {
  const [post] = rows.posts;
  const { timeZone, slots, topics } = buildMentorProfile();
  const { deadline } = buildPitch(app);
  const { contentHash } = await callApi(
    app,
    moderator,
    'GET',
    `/staff/reports/post/${post.id}`,
  );
  await callApi(app, null, 'POST', '/auth/request-code', {
    email: owner.email,
  });
  return {
    ...TEST_PROFILE,
    accountNumber: '0040000017',
    address: TEST_ADDRESS,
    amountMinor: 2000,
    answers: (await buildTestAnswers(app, owner, 100)).answers,
    applicationIds: [rows.applications[0].id],
    body: '<p>Start from what the work is worth.</p>',
    bookingId: rows.bookings[0].id,
    code: app.inbox.getLatestCode(owner.email),
    coins: 1000,
    contact: owner.email,
    contentHash,
    currency: 'NGN',
    datesOff: [deadline],
    deadline,
    description: 'Hand-dyed indigo cloth.',
    email: owner.email,
    expectedTotal: { amountMinor: 2000, currency: 'USD' },
    fetchedAt: post.createdAt,
    goalMinor: 100000000,
    images: [rows.image[0].url],
    items: [{ listingId: rows.listings[0].id, qty: 1 }],
    logoUrl: rows.image[0].url,
    mediaUrl: rows.audio[0].url,
    mentorId: owner.id,
    offersPickup: true,
    onlineUrl: 'https://meet.example.com/portfolio',
    purchaseId: rows.purchases[0].id,
    refreshToken: owner.refreshToken,
    skills: topics,
    slots: slots.slice(0, 1),
    sourceId: rows.purchases[0].id,
    startAt: buildBooking(app, owner).startAt.replace('T09', 'T10'),
    startsAt: buildEvent(app).startsAt.toISOString(),
    subjectId: rows.listings[0].id,
    targetId: post.id,
    targetType: 'post',
    threadId: rows.rooms[0].id,
    timeZone,
    token: signPageToken(app.context, owner.id),
    topics,
  };
}

/** Values for routes that give a field name another meaning. */
export const FIELD_VALUES_BY_URL = {
  '/businesses/:id/enquiries': { phone: '+2348030000042' },
  '/direct-threads': { reason: 'order' },
  '/me/business': { category: 'fashion' },
  '/me/notification-preferences/:category': { email: true },
  '/me/roles/:role': { role: 'mentor' },
};

/** Creates one row of each kind. `rowsBySegment` maps the path segment before an `:id` to the rows that fit it. */
export async function createScenario(app) {
  app.context.clock.setTime(SCENARIO_TIME);
  const users = {
    owner: await createTestUser(app, {
      roles: ['employer', 'seller', 'mentor', 'founder', 'provider'],
    }),
    customer: await createTestUser(app, { coinBalance: 10000 }),
    moderator: await createTestModerator(app),
  };
  const rowsBySegment = {
    users: [users.owner],
    ...(await createContentRows(app, users)),
    ...(await createOrderRows(app, users)),
    ...(await createOtherMoneyRows(app, users)),
    notifications: await app.context
      .db('notifications')
      .where({ userId: users.owner.id })
      .limit(1),
  };
  return {
    users: Object.values(users),
    rowsBySegment,
    fieldValues: await buildFieldValues(app, users, rowsBySegment),
  };
}
