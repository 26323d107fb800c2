import { JOB_TYPES } from '@dandali/common/jobs.js';
import { countrySchema, searchSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { jobDetailSchema, jobSummarySchema } from './serializers.js';
import { addSavedJob, getJob, listJobs, removeSavedJob } from './service.js';

const jobQuerySchema = pageQuerySchema
  .extend({
    q: searchSchema,
    remote: z.stringbool(),
    country: countrySchema,
    type: z.enum(JOB_TYPES),
    saved: z.stringbool(),
  })
  .partial();

const savedJobRouteSchema = {
  params: idParamsSchema,
  response: { 200: z.object({ isSaved: z.boolean() }) },
};

export function registerJobRoutes(app) {
  const { context } = app;

  app.get(
    '/jobs',
    {
      schema: {
        querystring: jobQuerySchema,
        response: { 200: createPageSchema(jobSummarySchema) },
      },
    },
    request =>
      listJobs(context, { viewerId: request.user.id, ...request.query }),
  );

  app.get(
    '/jobs/:id',
    { schema: { params: idParamsSchema, response: { 200: jobDetailSchema } } },
    request =>
      getJob(context, { viewerId: request.user.id, jobId: request.params.id }),
  );

  app.put('/me/saved-jobs/:id', { schema: savedJobRouteSchema }, request =>
    addSavedJob(context, { userId: request.user.id, jobId: request.params.id }),
  );

  app.delete('/me/saved-jobs/:id', { schema: savedJobRouteSchema }, request =>
    removeSavedJob(context, {
      userId: request.user.id,
      jobId: request.params.id,
    }),
  );
}
