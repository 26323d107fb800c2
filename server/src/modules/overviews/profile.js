import { z } from 'zod';
import { NotFoundError } from '../../lib/errors.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { jobSummarySchema } from '../jobs/serializers.js';
import { listJobs } from '../jobs/service.js';
import { authorSchema, joinAuthor, serializeAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

const profileSchema = authorSchema.extend({
  bio: z.string(),
  skills: z.array(z.string()),
  createdAt: z.date(),
  openJobs: z.array(jobSummarySchema),
});

async function getPublicProfile(context, { viewerId, userId }) {
  const user = await context
    .db('users')
    .select('users.bio', 'users.skills', 'users.createdAt')
    .modify(joinAuthor, 'users.id')
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'users',
      authorColumn: 'id',
    })
    .where({ 'users.id': userId, 'users.deletedAt': null })
    .whereNotNull('users.profileCompletedAt')
    .first();
  if (!user) {
    throw new NotFoundError(
      `User ${userId} not found for viewerId ${viewerId}`,
    );
  }
  const jobPage = await listJobs(context, { viewerId, employerId: userId });
  return { ...user, ...serializeAuthor(user.author), openJobs: jobPage.items };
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
