// Each function creates a resource and returns `{ id, owner }`, where `owner` is the member who may act on it.
import { startTestAttempt } from '../fixtures/assessments.js';
import {
  createTestBusiness,
  createTestEnquiry,
} from '../fixtures/businesses.js';
import { createTestArticle, createTestEvent } from '../fixtures/content.js';
import { createTestApplication, createTestJob } from '../fixtures/jobs.js';
import { createTestListing } from '../fixtures/listings.js';
import { uploadTestDocument, uploadTestImage } from '../fixtures/media.js';
import {
  createJoinableBooking,
  createTestBooking,
} from '../fixtures/mentors.js';
import { createTestDirectThread } from '../fixtures/messaging.js';
import { createTestOrder } from '../fixtures/orders.js';
import { openTestDispute } from '../fixtures/payments.js';
import {
  createTestBacking,
  createTestDraftPitch,
  createTestPitch,
} from '../fixtures/pitches.js';
import { createTestComment, createTestPost } from '../fixtures/posts.js';
import {
  applyToTestProgramme,
  createTestProgramme,
} from '../fixtures/programmes.js';
import { createTestReview } from '../fixtures/reviews.js';
import { createTestRoom } from '../fixtures/rooms.js';
import { callApi } from '../fixtures/server.js';
import { createTestUser } from '../fixtures/users.js';
import { createTestWithdrawal } from '../fixtures/withdrawals.js';

/** Adapts a fixture whose result holds the resource under `resourceKey` and its owner under `ownerKey`. */
function adaptFixture(createFixture, resourceKey, ownerKey, options) {
  return async app => {
    const result = await createFixture(app, options);
    return { id: result[resourceKey].id, owner: result[ownerKey] };
  };
}

function adaptUpload(uploadFile) {
  return async app => {
    const owner = await createTestUser(app);
    const { url } = await uploadFile(app, owner);
    return { id: url.split('/').at(-1), owner };
  };
}

function adaptOrder(ownerKey, status) {
  return adaptFixture(createTestOrder, 'order', ownerKey, { status });
}

export const RESOURCE_FACTORIES = {
  post: adaptFixture(createTestPost, 'post', 'author'),
  job: adaptFixture(createTestJob, 'job', 'employer'),
  sentApplication: adaptFixture(
    createTestApplication,
    'application',
    'applicant',
  ),
  receivedApplication: adaptFixture(
    createTestApplication,
    'application',
    'employer',
  ),
  booking: adaptFixture(createTestBooking, 'booking', 'mentee'),
  call: adaptFixture(createJoinableBooking, 'booking', 'mentee'),
  draftBusiness: adaptFixture(createTestBusiness, 'business', 'owner', {
    published: false,
  }),
  enquiry: adaptFixture(createTestEnquiry, 'enquiry', 'owner'),
  listing: adaptFixture(createTestListing, 'listing', 'seller'),
  unpaidOrder: adaptOrder('buyer'),
  paidSale: adaptOrder('seller', 'paid'),
  shippedOrder: adaptOrder('buyer', 'shipped'),
  deliveredOrder: adaptOrder('buyer', 'delivered'),
  writtenReview: adaptFixture(createTestReview, 'review', 'buyer'),
  receivedReview: adaptFixture(createTestReview, 'review', 'seller'),
  draftPitch: adaptFixture(createTestDraftPitch, 'pitch', 'founder'),
  livePitch: adaptFixture(createTestPitch, 'pitch', 'founder'),
  programme: adaptFixture(createTestProgramme, 'programme', 'provider'),
  article: adaptFixture(createTestArticle, 'article', 'author'),
  event: adaptFixture(createTestEvent, 'event', 'host'),
  withdrawal: adaptFixture(createTestWithdrawal, 'withdrawal', 'user'),
  document: adaptUpload(uploadTestDocument),
  image: adaptUpload(uploadTestImage),

  async comment(app) {
    const { post } = await createTestPost(app);
    const { comment, commenter } = await createTestComment(app, post);
    return { id: comment.id, owner: commenter };
  },

  async notification(app) {
    const { post, author } = await createTestPost(app);
    await createTestComment(app, post);
    const { items } = await callApi(app, author, 'GET', '/notifications');
    return { id: items[0].id, owner: author };
  },

  async thread(app) {
    const { threadId, sender } = await createTestDirectThread(app);
    return { id: threadId, owner: sender };
  },

  async joinedRoom(app) {
    const { room, members } = await createTestRoom(app, { memberCount: 1 });
    return { id: room.id, owner: members[0] };
  },

  async attempt(app) {
    const owner = await createTestUser(app);
    return { id: (await startTestAttempt(app, owner)).id, owner };
  },

  async disputedSale(app) {
    const { order, buyer, seller } = await createTestOrder(app, {
      status: 'shipped',
    });
    await openTestDispute(app, buyer, order.id);
    return { id: order.id, owner: seller };
  },

  async pitchUpdate(app) {
    const { pitch, founder } = await createTestPitch(app);
    const url = `/pitches/${pitch.id}/updates`;
    const { id } = await callApi(app, founder, 'POST', url, {
      body: 'The panels have arrived in Kano.',
    });
    return { id, owner: founder };
  },

  async backing(app) {
    const { pitch } = await createTestPitch(app);
    const { backing, backer } = await createTestBacking(app, pitch);
    return { id: backing.id, owner: backer };
  },

  async programmeApplication(app) {
    const { programme, provider } = await createTestProgramme(app);
    const applicant = await createTestUser(app);
    const { id } = await applyToTestProgramme(app, applicant, programme);
    return { id, owner: provider };
  },
};
