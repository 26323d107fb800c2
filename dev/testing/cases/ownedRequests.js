// The requests of access.test.js that only the owner of a resource may make. The first key names a factory of
// ownedResources.js. A payload is null, an object, or a function of the id of the resource.
import { QUESTION_COUNT } from '@dandali/common/assessments.js';
import { buildArticle } from '../fixtures/content.js';

const TEXT = 'A sentence that is long enough for every text field.';
const ANSWERS = { answers: Array(QUESTION_COUNT).fill(0) };
const SHORTLISTING = { status: 'shortlisted' };

function createThreadPayloadBuilder(reason) {
  return sourceId => ({ reason, sourceId });
}

function createSignalPayloadBuilder(values) {
  return bookingId => ({ bookingId, connectionId: '1', ...values });
}

export const OWNED_ROUTES = {
  post: {
    'PATCH /posts/:id': { body: TEXT },
    'DELETE /posts/:id': null,
    'GET /me/moderation/:targetType/:targetId': null,
  },
  comment: {
    'PATCH /comments/:id': { body: TEXT },
    'DELETE /comments/:id': null,
  },
  notification: { 'POST /notifications/:id/read': null },
  document: { 'GET /media/document/:id': null },
  image: { 'PATCH /me': id => ({ avatarUrl: `/media/image/${id}` }) },
  thread: {
    'GET /threads/:id/messages': null,
    'POST /threads/:id/messages': { body: TEXT },
    'POST /threads/:id/read': { sequence: 0 },
    'PATCH /threads/:id/membership': { isMuted: true },
  },
  joinedRoom: {
    'GET /threads/:id/messages': null,
    'POST /posts': roomId => ({ type: 'post', body: TEXT, roomId }),
  },
  job: {
    'PATCH /jobs/:id': { status: 'closed' },
    'GET /jobs/:id/applications': null,
  },
  sentApplication: {
    'GET /applications/:id': null,
    'POST /applications/:id/withdraw': null,
  },
  receivedApplication: {
    'PATCH /applications/:id': SHORTLISTING,
    'PUT /applications/:id/private-note': { privateNote: TEXT },
    'POST /direct-threads': createThreadPayloadBuilder('application'),
  },
  attempt: {
    'GET /assessment-attempts/:id': null,
    'PATCH /assessment-attempts/:id': ANSWERS,
    'POST /assessment-attempts/:id/submit': ANSWERS,
  },
  booking: {
    'GET /bookings/:id': null,
    'POST /bookings/:id/cancel': {},
    'POST /direct-threads': createThreadPayloadBuilder('booking'),
  },
  draftBusiness: { 'GET /businesses/:id': null },
  enquiry: { 'GET /enquiries/:id': null, 'POST /enquiries/:id/close': null },
  listing: {
    'PATCH /listings/:id': { priceMinor: 100 },
    'DELETE /listings/:id': null,
  },
  unpaidOrder: {
    'GET /orders/:id': null,
    'POST /orders/:id/cancel': null,
    'GET /purchases/:id': null,
    'POST /purchases/:id/payments': {},
    'POST /purchases/:id/verify': null,
  },
  paidSale: {
    'POST /orders/:id/ship': {},
    'POST /direct-threads': createThreadPayloadBuilder('order'),
  },
  shippedOrder: {
    'POST /orders/:id/confirm-receipt': null,
    'POST /purchases/:id/dispute': { reason: TEXT },
  },
  disputedSale: { 'PUT /purchases/:id/dispute/response': { response: TEXT } },
  deliveredOrder: { 'POST /reviews': purchaseId => ({ purchaseId, stars: 1 }) },
  writtenReview: { 'PUT /reviews/:id': { stars: 1, body: TEXT } },
  receivedReview: { 'PUT /reviews/:id/reply': { body: TEXT } },
  draftPitch: {
    'GET /pitches/:id': null,
    'PATCH /pitches/:id': { summary: TEXT },
    'DELETE /pitches/:id': null,
    'POST /pitches/:id/publish': null,
  },
  livePitch: {
    'POST /pitches/:id/cancel': null,
    'GET /pitches/:id/backings': null,
    'POST /pitches/:id/updates': { body: TEXT },
  },
  pitchUpdate: { 'DELETE /pitch-updates/:id': null },
  backing: { 'GET /backings/:id': null },
  programme: {
    'PATCH /programmes/:id': { eligibility: TEXT },
    'GET /programmes/:id/applications': null,
  },
  programmeApplication: {
    'GET /programme-applications/:id': null,
    'PATCH /programme-applications/:id': SHORTLISTING,
    'PUT /programme-applications/:id/private-note': { privateNote: TEXT },
    'POST /direct-threads': createThreadPayloadBuilder('programmeApplication'),
  },
  article: {
    'PUT /contents/:id': buildArticle(),
    'DELETE /contents/:id': null,
  },
  event: { 'GET /contents/:id/attendees': null },
  withdrawal: { 'GET /withdrawals/:id': null },
};

export const OWNED_EVENTS = {
  thread: {
    'room:join': threadId => ({ threadId }),
    'message:send': threadId => ({ threadId, body: TEXT }),
  },
  call: {
    'call:join': bookingId => ({ bookingId }),
    'call:connected': bookingId => ({ bookingId }),
    'call:leave': bookingId => ({ bookingId }),
    'call:offer': createSignalPayloadBuilder({ sdp: 'v=0' }),
    'call:answer': createSignalPayloadBuilder({ sdp: 'v=0' }),
    'call:ice': createSignalPayloadBuilder({ candidate: { candidate: '' } }),
    'call:media': createSignalPayloadBuilder({
      media: { isMuted: false, isCameraOn: true, isAudioOnly: false },
    }),
  },
};
