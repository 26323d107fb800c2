import { getUtcDate } from '@dandali/common/deadlines.js';
import { z } from 'zod';
import { compileQuery } from '../../lib/compiledQueries.js';
import { selectVisibleApplications } from '../applicants/queries.js';
import { applyInboxFilter } from '../enquiries/lists.js';
import { getFinanceSummary } from '../finance/summary.js';
import { getModerationSummary } from '../moderation/summary.js';
import { moderationStatusSchema } from '../visibility/filter.js';

/** Has a key for each role that the member has enabled. */
export const roleSummariesSchema = z
  .object({
    seller: z.object({
      businessName: z.string(),
      isPublished: z.boolean(),
      moderationStatus: moderationStatusSchema,
      activeListingCount: z.int(),
      openEnquiryCount: z.int(),
      latestEnquiryAt: z.date().nullable(),
      unshippedOrderCount: z.int(),
    }),
    employer: z.object({ openJobCount: z.int(), newApplicantCount: z.int() }),
    mentor: z.object({
      isBookable: z.boolean(),
      moderationStatus: moderationStatusSchema,
      upcomingSessionCount: z.int(),
    }),
    founder: z.object({ openPitchCount: z.int(), draftCount: z.int() }),
    provider: z.object({
      openProgrammeCount: z.int(),
      newApplicantCount: z.int(),
    }),
    moderator: z.object({
      moderationCaseCount: z.int(),
      financeCaseCount: z.int(),
    }),
  })
  .partial();

function selectSellerSummary(db, { userId }) {
  return db('businesses')
    .where({ ownerId: userId })
    .first('moderationStatus', {
      businessName: 'name',
      isPublished: 'published',
      activeListingCount: db('listings')
        .where({ sellerId: userId, status: 'active' })
        .whereNot({ moderationStatus: 'removed' })
        .count(),
      openEnquiryCount: db('enquiries')
        .modify(applyInboxFilter, db, userId)
        .where({ status: 'open' })
        .count(),
      latestEnquiryAt: db('enquiries')
        .where('businessId', db.ref('businesses.id'))
        .max('lastMessageAt'),
      unshippedOrderCount: db('orders')
        .where({ sellerId: userId, status: 'paid' })
        .count(),
    });
}

function selectNewApplications(db, { table, viewerId }) {
  return selectVisibleApplications(db, { table, viewerId }).whereRaw(
    "status = 'submitted'",
  );
}

function selectEmployerSummary(db, { userId }) {
  const ownJobs = db('jobs')
    .where({ employerId: userId })
    .whereNot({ moderationStatus: 'removed' });
  return db.first({
    openJobCount: ownJobs.clone().where({ status: 'open' }).count(),
    newApplicantCount: selectNewApplications(db, {
      table: 'applications',
      viewerId: userId,
    })
      .whereIn('jobId', ownJobs.clone().select('id'))
      .count(),
  });
}

function selectMentorSummary(db, { userId }) {
  return db('mentorProfiles')
    .where({ id: userId })
    .first('isBookable', 'moderationStatus', {
      upcomingSessionCount: db('bookings')
        .where({ mentorId: userId, status: 'confirmed' })
        .count(),
    });
}

function selectFounderSummary(db, { userId, currentDate }) {
  const ownPitches = db('pitches')
    .where({ founderId: userId })
    .whereNot({ moderationStatus: 'removed' });
  return db.first({
    openPitchCount: ownPitches
      .clone()
      .whereIn('status', ['live', 'funded'])
      .where('deadline', '>=', currentDate)
      .count(),
    draftCount: ownPitches.clone().where({ status: 'draft' }).count(),
  });
}

function selectProviderSummary(db, { userId, currentDate }) {
  const ownProgrammes = db('programmes')
    .where({ providerId: userId })
    .whereNot({ moderationStatus: 'removed' });
  return db.first({
    openProgrammeCount: ownProgrammes
      .clone()
      .where('deadline', '>=', currentDate)
      .count(),
    newApplicantCount: selectNewApplications(db, {
      table: 'programmeApplications',
      viewerId: userId,
    })
      .whereIn('programmeId', ownProgrammes.clone().select('id'))
      .count(),
  });
}

function sumCounts(counts) {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

async function getModeratorSummary(context, staffId) {
  const [moderationCounts, financeCounts] = await Promise.all([
    getModerationSummary(context, { staffId }),
    getFinanceSummary(context),
  ]);
  return {
    moderationCaseCount: sumCounts(moderationCounts),
    financeCaseCount: sumCounts(financeCounts),
  };
}

/** Returns `getSummary(context, userId)`, which fetches the row of `selectSummary`. */
function compileSummaryQuery(selectSummary) {
  const fetchSummaries = compileQuery(selectSummary);
  return async ({ db, clock }, userId) => {
    const currentDate = getUtcDate(clock.getCurrentTime());
    const [summary] = await fetchSummaries(db, { userId, currentDate });
    return summary;
  };
}

const SUMMARY_GETTERS = {
  seller: compileSummaryQuery(selectSellerSummary),
  employer: compileSummaryQuery(selectEmployerSummary),
  mentor: compileSummaryQuery(selectMentorSummary),
  founder: compileSummaryQuery(selectFounderSummary),
  provider: compileSummaryQuery(selectProviderSummary),
  moderator: getModeratorSummary,
};

export async function getRoleSummaries(context, { userId, roles }) {
  const entries = await Promise.all(
    roles.map(async role => [
      role,
      await SUMMARY_GETTERS[role](context, userId),
    ]),
  );
  return Object.fromEntries(entries);
}
