// The cases of moderation/reportTargets.test.js. Each function creates an item that contains `text` and returns:
//   targetId    the id to report
//   urls        requests that show `text` to a reporter while the item is visible
//   relatedIds  the ids of its author and parents, which the test tries on every GET route
//   reporters   the members who can see the item, unless everyone can
import { createTestBusiness } from '../fixtures/businesses.js';
import {
  createTestArticle,
  createTestEvent,
  createTestPodcast,
} from '../fixtures/content.js';
import { createTestJob, TEST_COVER_NOTE } from '../fixtures/jobs.js';
import { createTestListing } from '../fixtures/listings.js';
import { createTestBooking, createTestMentor } from '../fixtures/mentors.js';
import { sendTestMessage } from '../fixtures/messaging.js';
import { addToCart, createTestOrder } from '../fixtures/orders.js';
import { createTestPitch } from '../fixtures/pitches.js';
import { createTestComment, createTestPost } from '../fixtures/posts.js';
import { createTestProgramme, TEST_STATEMENT } from '../fixtures/programmes.js';
import { createTestReview } from '../fixtures/reviews.js';
import { createTestRoom } from '../fixtures/rooms.js';
import { callApi } from '../fixtures/server.js';
import { createTestUser } from '../fixtures/users.js';

export function createReporters(app) {
  return Promise.all(
    Array.from({ length: 3 }, () =>
      createTestUser(app, { roles: ['employer'] }),
    ),
  );
}

/** Describes an item that is served at `<path>/<id>` and can be searched at `path`. */
function describeSearchableItem({ path, id, author, text }) {
  return {
    targetId: id,
    relatedIds: [author.id],
    urls: [path, `${path}?q=${text}`, `${path}/${id}`],
  };
}

function describeContent({ id, kind, author }, text) {
  const listUrl = `/contents?kind=${kind}`;
  return {
    targetId: id,
    relatedIds: [author.id],
    urls: [listUrl, `${listUrl}&q=${text}`, `/contents/${id}`],
  };
}

function listReviewUrls({ review, listing }) {
  return [
    `/reviews/${review.id}`,
    `/reviews?subjectType=listing&subjectId=${listing.id}`,
  ];
}

async function createProfile(app, text) {
  const author = await createTestUser(app, {
    headline: text,
    talentVisible: true,
  });
  const { post } = await createTestPost(app, { author });
  return {
    targetId: author.id,
    urls: [`/users/${author.id}`, `/posts/${post.id}`],
  };
}

async function createPost(app, text) {
  const { post, author } = await createTestPost(app, { body: text });
  return {
    targetId: post.id,
    urls: ['/posts', `/posts/${post.id}`, `/users/${author.id}`],
  };
}

async function createComment(app, text) {
  const { post } = await createTestPost(app);
  const { comment } = await createTestComment(app, post, { body: text });
  return {
    targetId: comment.id,
    relatedIds: [post.id],
    urls: [`/posts/${post.id}/comments`],
  };
}

async function createRoomMessage(app, text) {
  const { room, members } = await createTestRoom(app, { memberCount: 4 });
  const [author, ...reporters] = members;
  const { id } = await sendTestMessage(app, author, room.id, text);
  return {
    targetId: id,
    relatedIds: [room.id],
    reporters,
    urls: ['/rooms', `/threads/${room.id}/messages`],
  };
}

async function createJob(app, text) {
  const { job, employer: author } = await createTestJob(app, { title: text });
  return describeSearchableItem({ path: '/jobs', id: job.id, author, text });
}

async function createCompany(app, text) {
  const { job, employer } = await createTestJob(app);
  await callApi(app, employer, 'PUT', '/me/company', {
    name: text,
    logoUrl: null,
  });
  return {
    targetId: employer.id,
    relatedIds: [job.id],
    urls: ['/jobs', `/jobs?q=${text}`, `/jobs/${job.id}`],
  };
}

async function createBusiness(app, text) {
  const {
    business: { id },
    owner: author,
  } = await createTestBusiness(app, { name: text });
  const { listing } = await createTestListing(app, { seller: author });
  return {
    ...describeSearchableItem({ path: '/businesses', id, author, text }),
    relatedIds: [author.id, listing.id],
  };
}

async function createListing(app, text) {
  const { business, owner: seller } = await createTestBusiness(app);
  const { listing } = await createTestListing(app, { seller, title: text });
  const reporters = await createReporters(app);
  await addToCart(app, reporters[0], listing);
  return {
    targetId: listing.id,
    relatedIds: [seller.id, business.id],
    reporters,
    urls: [`/listings?q=${text}`, `/listings/${listing.id}`, '/cart'],
  };
}

async function createMentor(app, text) {
  const author = await createTestMentor(app, { topics: [text] });
  return describeSearchableItem({
    path: '/mentors',
    id: author.id,
    author,
    text,
  });
}

async function createPitch(app, text) {
  const { pitch, founder: author } = await createTestPitch(app, {
    title: text,
  });
  return describeSearchableItem({
    path: '/pitches',
    id: pitch.id,
    author,
    text,
  });
}

async function createPitchUpdate(app, text) {
  const { pitch, founder } = await createTestPitch(app);
  const url = `/pitches/${pitch.id}/updates`;
  const { id } = await callApi(app, founder, 'POST', url, { body: text });
  return { targetId: id, relatedIds: [pitch.id], urls: [url] };
}

async function createProgramme(app, text) {
  const { programme, provider: author } = await createTestProgramme(app, {
    title: text,
  });
  return describeSearchableItem({
    path: '/programmes',
    id: programme.id,
    author,
    text,
  });
}

async function createArticle(app, text) {
  const { article } = await createTestArticle(app, { title: text });
  return describeContent(article, text);
}

async function createPodcast(app, text) {
  const { podcast } = await createTestPodcast(app, { title: text });
  return describeContent(podcast, text);
}

async function createEvent(app, text) {
  const { event } = await createTestEvent(app, { title: text });
  return describeContent(event, text);
}

async function createReview(app, text) {
  const sale = await createTestReview(app, { body: text });
  return {
    targetId: sale.review.id,
    relatedIds: [sale.listing.id, sale.seller.id],
    urls: listReviewUrls(sale),
  };
}

async function createReviewReply(app, text) {
  const sale = await createTestReview(app);
  const url = `/reviews/${sale.review.id}/reply`;
  const { reply } = await callApi(app, sale.seller, 'PUT', url, { body: text });
  return {
    targetId: reply.id,
    relatedIds: [sale.listing.id, sale.seller.id],
    urls: listReviewUrls(sale),
  };
}

async function createApplication(app, text) {
  const { job, employer } = await createTestJob(app);
  const applicant = await createTestUser(app);
  const url = `/jobs/${job.id}/applications`;
  const coverNote = `${text} ${TEST_COVER_NOTE}`;
  const { id } = await callApi(app, applicant, 'POST', url, { coverNote });
  return {
    targetId: id,
    relatedIds: [job.id],
    reporters: [employer],
    urls: [`/applications/${id}`],
  };
}

async function createProgrammeApplication(app, text) {
  const { programme, provider } = await createTestProgramme(app);
  const applicant = await createTestUser(app);
  const url = `/programmes/${programme.id}/applications`;
  const statement = `${text} ${TEST_STATEMENT}`;
  const { id } = await callApi(app, applicant, 'POST', url, { statement });
  return {
    targetId: id,
    relatedIds: [programme.id],
    reporters: [provider],
    urls: [`/programme-applications/${id}`],
  };
}

async function createBookingNote(app, text) {
  const { booking, mentor } = await createTestBooking(app, { note: text });
  return {
    targetId: booking.id,
    reporters: [mentor],
    urls: [`/bookings/${booking.id}`],
  };
}

async function createTrackingNote(app, text) {
  const { order, buyer, seller } = await createTestOrder(app, {
    status: 'paid',
  });
  const url = `/orders/${order.id}`;
  await callApi(app, seller, 'POST', `${url}/ship`, { trackingNote: text });
  return { targetId: order.id, reporters: [buyer], urls: [url] };
}

/** Items that many members can see, as `[name, targetType, createItem]`. */
export const SHARED_ITEM_CASES = [
  ['profile', 'profile', createProfile],
  ['post', 'post', createPost],
  ['comment', 'comment', createComment],
  ['room message', 'message', createRoomMessage],
  ['job', 'job', createJob],
  ['company', 'company', createCompany],
  ['business', 'business', createBusiness],
  ['listing', 'listing', createListing],
  ['mentor', 'mentor', createMentor],
  ['pitch', 'pitch', createPitch],
  ['pitch update', 'pitchUpdate', createPitchUpdate],
  ['programme', 'programme', createProgramme],
  ['article', 'content', createArticle],
  ['podcast', 'content', createPodcast],
  ['event', 'content', createEvent],
  ['review', 'review', createReview],
  ['review reply', 'reviewReply', createReviewReply],
];

/** Items with one recipient, which therefore cannot have three reporters. */
export const PRIVATE_ITEM_CASES = [
  ['job application', 'application', createApplication],
  ['programme application', 'programmeApplication', createProgrammeApplication],
  ['booking note', 'booking', createBookingNote],
  ['tracking note', 'trackingNote', createTrackingNote],
];
