// Rows with long names and large amounts, which are the hardest to lay out. Each creates its owner unless one is given.
import { createTestBusiness } from '../fixtures/businesses.js';
import {
  createTestArticle,
  createTestEvent,
  createTestPodcast,
} from '../fixtures/content.js';
import { applyToTestJob, createTestJob } from '../fixtures/jobs.js';
import { createTestListing } from '../fixtures/listings.js';
import { buildMentorProfile } from '../fixtures/mentors.js';
import { createTestOrder } from '../fixtures/orders.js';
import { createTestBacking, createTestPitch } from '../fixtures/pitches.js';
import { createTestPost } from '../fixtures/posts.js';
import { buildProgramme } from '../fixtures/programmes.js';
import { callApi } from '../fixtures/server.js';
import { createTestUser } from '../fixtures/users.js';
import { createTestWithdrawal } from '../fixtures/withdrawals.js';

export const VIEWER_NAME = 'Oluwadamilare Chukwuemeka Adebayo-Okonkwo';
export const MEMBER_NAME = 'Marie-Bénédicte Ngo Mbock Tchoumbou-Essomba';
export const ORGANISATION_NAME =
  'Upper East Basket Weavers and Exporters Cooperative';
export const JOB_TITLE =
  'Senior Telecommunications Infrastructure Programme Manager';
export const PROGRAMME_TITLE =
  'Women in Renewable Energy Entrepreneurship Scholarship';
export const LISTING_TITLE =
  'Hand-carved mahogany dining table with twelve chairs';
export const PITCH_TITLE =
  'Solar-powered cold rooms for the tomato markets of Kano State';
export const CONTENT_TITLE =
  'Understanding international shipping paperwork as a first-time exporter';
export const BODY_TEXT =
  'Forty baskets are packed for my first order from abroad, and the courier comes on Thursday.';

const LARGE_AMOUNT_MINOR = 987_654_300;
const MEMBER_ROLES = ['employer', 'mentor', 'seller', 'founder', 'provider'];

export function createSampleMember(app, options) {
  return createTestUser(app, {
    name: MEMBER_NAME,
    headline: 'Conference interpreter and certified legal translator',
    roles: MEMBER_ROLES,
    coinBalance: 9_876_543,
    ...options,
  });
}

export async function createSamplePost(app, author) {
  author ??= await createSampleMember(app);
  return (await createTestPost(app, { author, body: BODY_TEXT })).post;
}

export async function createSampleJob(app, employer) {
  const { job } = await createTestJob(app, {
    employer: employer ?? (await createSampleMember(app)),
    title: JOB_TITLE,
    country: 'CD',
    salaryText: '₦18,500,000 to ₦24,000,000 a year',
  });
  return job;
}

/** The application is shortlisted, because opening a submitted one would mark it as viewed. */
export async function createSampleApplication(app, { employer, applicant }) {
  employer ??= await createSampleMember(app);
  applicant ??= await createSampleMember(app);
  const job = await createSampleJob(app, employer);
  const { id } = await applyToTestJob(app, applicant, job);
  await callApi(app, employer, 'PATCH', `/applications/${id}`, {
    status: 'shortlisted',
  });
  return { applicationId: id, jobId: job.id };
}

export async function createSampleProgramme(app, provider) {
  provider ??= await createSampleMember(app);
  const values = buildProgramme(app, {
    title: PROGRAMME_TITLE,
    organisationName: ORGANISATION_NAME,
    award: 'Full fees and ₦12,500,000 for equipment',
  });
  return callApi(app, provider, 'POST', '/programmes', values);
}

export async function createSampleBusiness(app, owner) {
  const { business } = await createTestBusiness(app, {
    owner: owner ?? (await createSampleMember(app)),
    name: ORGANISATION_NAME,
  });
  return business;
}

export async function createSampleEnquiry(app, { owner, sender }) {
  sender ??= await createSampleMember(app);
  const business = await createSampleBusiness(app, owner);
  return callApi(app, sender, 'POST', `/businesses/${business.id}/enquiries`, {
    message: BODY_TEXT,
  });
}

export async function createSampleListing(app, seller) {
  const { listing } = await createTestListing(app, {
    seller: seller ?? (await createSampleMember(app)),
    title: LISTING_TITLE,
    priceMinor: LARGE_AMOUNT_MINOR,
    currency: 'NGN',
  });
  return listing;
}

export async function createSampleOrder(app, { seller, buyer, status }) {
  seller ??= await createSampleMember(app);
  buyer ??= await createSampleMember(app);
  const listing = await createSampleListing(app, seller);
  return (await createTestOrder(app, { listing, seller, buyer, status })).order;
}

export async function createSampleReview(app, { seller, buyer }) {
  buyer ??= await createSampleMember(app);
  const order = await createSampleOrder(app, {
    seller,
    buyer,
    status: 'delivered',
  });
  return callApi(app, buyer, 'POST', '/reviews', {
    purchaseId: order.id,
    stars: 4,
    body: BODY_TEXT,
  });
}

export async function createSampleMentor(app, mentor) {
  mentor ??= await createSampleMember(app);
  const values = buildMentorProfile({
    topics: ['International procurement', 'Simultaneous interpreting'],
    priceCoins: 987_600,
    priceMinor: LARGE_AMOUNT_MINOR,
    currency: 'NGN',
  });
  await callApi(app, mentor, 'PUT', '/me/mentor-profile', values);
  return mentor;
}

export async function createSamplePitch(app, founder) {
  const { pitch } = await createTestPitch(app, {
    founder: founder ?? (await createSampleMember(app)),
    title: PITCH_TITLE,
    goalMinor: 20 * LARGE_AMOUNT_MINOR,
    currency: 'NGN',
  });
  return pitch;
}

export async function createSampleBacking(app, pitch, backer) {
  const { backing } = await createTestBacking(app, pitch, {
    backer: backer ?? (await createSampleMember(app)),
    amountMinor: LARGE_AMOUNT_MINOR,
  });
  return backing;
}

export async function createSampleWithdrawal(app, user) {
  user ??= await createSampleMember(app);
  const { withdrawal } = await createTestWithdrawal(app, {
    user,
    coins: 1_234_500,
    accountName: user.name,
    bankName: 'Standard Chartered Bank of Nigeria',
  });
  return withdrawal;
}

export async function createSampleArticle(app, author) {
  author ??= await createSampleMember(app);
  return (await createTestArticle(app, { author, title: CONTENT_TITLE }))
    .article;
}

export async function createSamplePodcast(app, author) {
  author ??= await createSampleMember(app);
  return (await createTestPodcast(app, { author, title: CONTENT_TITLE }))
    .podcast;
}

export async function createSampleEvent(app, { host, attendee } = {}) {
  host ??= await createSampleMember(app);
  return (await createTestEvent(app, { host, attendee, title: CONTENT_TITLE }))
    .event;
}
