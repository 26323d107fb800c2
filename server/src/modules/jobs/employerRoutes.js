import {
  companySchema,
  jobSchema,
  jobUpdateSchema,
} from '@dandali/common/jobs.js';
import { idempotencyKeySchema } from '@dandali/common/schemas.js';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import {
  createJob,
  getCompany,
  listOwnJobs,
  updateCompany,
  updateJob,
} from './employers.js';
import {
  companyResponseSchema,
  jobDetailSchema,
  ownJobSchema,
} from './serializers.js';

const jobCreationSchema = jobSchema.extend({
  idempotencyKey: idempotencyKeySchema.optional(),
});
const ownJobPageSchema = createPageSchema(ownJobSchema).extend({
  company: companyResponseSchema,
});

export function registerEmployerRoutes(app) {
  const { context } = app;
  const config = { role: 'employer' };

  app.get(
    '/me/company',
    { config, schema: { response: { 200: companyResponseSchema } } },
    request => getCompany(context, { userId: request.user.id }),
  );

  app.put(
    '/me/company',
    {
      config,
      schema: { body: companySchema, response: { 200: companyResponseSchema } },
    },
    request =>
      updateCompany(context, { userId: request.user.id, ...request.body }),
  );

  app.get(
    '/me/jobs',
    {
      config,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: ownJobPageSchema },
      },
    },
    request =>
      listOwnJobs(context, { userId: request.user.id, ...request.query }),
  );

  app.post(
    '/jobs',
    {
      config,
      schema: { body: jobCreationSchema, response: { 201: jobDetailSchema } },
    },
    (request, reply) => {
      reply.code(201);
      return createJob(context, {
        userId: request.user.id,
        values: request.body,
      });
    },
  );

  app.patch(
    '/jobs/:id',
    {
      config,
      schema: {
        params: idParamsSchema,
        body: jobUpdateSchema,
        response: { 200: jobDetailSchema },
      },
    },
    request =>
      updateJob(context, {
        userId: request.user.id,
        jobId: request.params.id,
        changes: request.body,
      }),
  );
}
