import {
  APPLICATION_STATUSES,
  applicationSchema,
  EMPLOYER_APPLICATION_STATUSES,
} from '@dandali/common/applications.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { listApplicants, reviewApplication } from './review.js';
import {
  applicantSchema,
  applicationDetailSchema,
  trackedApplicationSchema,
} from './serializers.js';
import {
  createApplication,
  getApplication,
  listOwnApplications,
  withdrawApplication,
} from './service.js';

const countsSchema = z.record(z.string(), z.int());
const detailRouteSchema = {
  params: idParamsSchema,
  response: { 200: applicationDetailSchema },
};

export function registerApplicationRoutes(app) {
  const { context } = app;

  app.post(
    '/jobs/:id/applications',
    {
      schema: {
        params: idParamsSchema,
        body: applicationSchema,
        response: { 201: applicationDetailSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return createApplication(context, {
        userId: request.user.id,
        jobId: request.params.id,
        ...request.body,
      });
    },
  );

  app.get(
    '/jobs/:id/applications',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema.extend({
          status: z.enum(APPLICATION_STATUSES).optional(),
        }),
        response: {
          200: createPageSchema(applicantSchema).extend({
            counts: countsSchema,
            jobTitle: z.string(),
          }),
        },
      },
    },
    request =>
      listApplicants(context, {
        employerId: request.user.id,
        jobId: request.params.id,
        ...request.query,
      }),
  );

  app.get(
    '/applications',
    {
      schema: {
        querystring: pageQuerySchema.extend({
          group: z.enum(['all', 'active', 'closed']).default('all'),
        }),
        response: {
          200: createPageSchema(trackedApplicationSchema).extend({
            counts: countsSchema,
          }),
        },
      },
    },
    request =>
      listOwnApplications(context, {
        userId: request.user.id,
        ...request.query,
      }),
  );

  app.get('/applications/:id', { schema: detailRouteSchema }, request =>
    getApplication(context, {
      userId: request.user.id,
      applicationId: request.params.id,
    }),
  );

  app.patch(
    '/applications/:id',
    {
      schema: {
        ...detailRouteSchema,
        body: z.object({ status: z.enum(EMPLOYER_APPLICATION_STATUSES) }),
      },
    },
    request =>
      reviewApplication(context, {
        employerId: request.user.id,
        applicationId: request.params.id,
        status: request.body.status,
      }),
  );

  app.post(
    '/applications/:id/withdraw',
    { schema: detailRouteSchema },
    request =>
      withdrawApplication(context, {
        userId: request.user.id,
        applicationId: request.params.id,
      }),
  );
}
