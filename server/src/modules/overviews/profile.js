import { z } from 'zod';
import { compileQuery } from '../../lib/compiledQueries.js';
import { NotFoundError } from '../../lib/errors.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { badgeListSchema, selectBadges } from '../assessments/badges.js';
import { jobSummarySchema } from '../jobs/serializers.js';
import { listJobs } from '../jobs/service.js';
import { getProfilePosts, profilePostsShape } from '../posts/profilePosts.js';
import { listLatestReviews } from '../reviews/queries.js';
import { reviewResponseSchema } from '../reviews/serializers.js';
import { selectContactableTalent } from '../talent/service.js';
import { authorSchema, joinAuthor, serializeAuthor } from '../users/authors.js';
import {
  applyVisibilityFilter,
  moderationStatusSchema,
} from '../visibility/filter.js';
import {
  getPublicTrackRecord,
  publicTrackRecordSchema,
} from './trackRecord.js';

const profileSchema = authorSchema.extend({
  bio: z.string(),
  skills: z.array(z.string()),
  createdAt: z.date(),
  moderationStatus: moderationStatusSchema,
  badges: badgeListSchema,
  trackRecord: publicTrackRecordSchema,
  latestReviews: z.array(reviewResponseSchema),
  canMessage: z.boolean(),
  openJobs: z.array(jobSummarySchema),
  ...profilePostsShape,
});

const fetchVisibleUsers = compileQuery((db, { viewerId, userId }) =>
  db('users')
    .select('users.bio', 'users.skills', 'users.createdAt')
    .select('users.talentVisible', 'users.moderationStatus')
    .select('users.roles', {
      canMessage: db.raw('EXISTS ?', [
        selectContactableTalent(db, { viewerId, userId }),
      ]),
    })
    .modify(selectBadges, 'users.id')
    .modify(joinAuthor, 'users.id')
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'users',
      authorColumn: 'id',
    })
    .where({ 'users.id': userId, 'users.deletedAt': null })
    .whereNotNull('users.profileCompletedAt'),
);

async function getPublicProfile(context, { viewerId, userId }) {
  const [user] = await fetchVisibleUsers(context.db, { viewerId, userId });
  if (!user) {
    throw new NotFoundError(
      `User ${userId} not found for viewerId ${viewerId}`,
    );
  }
  const [jobPage, posts, trackRecord] = await Promise.all([
    user.roles.includes('employer')
      ? listJobs(context, { viewerId, employerId: userId })
      : { items: [] },
    getProfilePosts(context, { viewerId, userId }),
    getPublicTrackRecord(context, { userId }),
  ]);
  const latestReviews = trackRecord.rating
    ? await listLatestReviews(context.db, {
        viewerId,
        subjectType: 'member',
        subjectId: userId,
      })
    : [];
  return {
    ...user,
    ...serializeAuthor(user.author),
    ...posts,
    badges: user.talentVisible || userId === viewerId ? user.badges : [],
    trackRecord,
    latestReviews,
    openJobs: jobPage.items,
  };
}

export function registerProfileRoutes(app) {
  app.get(
    '/users/:id',
    { schema: { params: idParamsSchema, response: { 200: profileSchema } } },
    request =>
      getPublicProfile(app.context, {
        viewerId: request.user.id,
        userId: request.params.id,
      }),
  );
}
