import {
  APPLICATION_STATUSES,
  applicationSchema,
  EMPLOYER_APPLICATION_STATUSES,
} from '@dandali/common/applications.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { registerDecisionRoutes } from '../applicants/routes.js';
import {
  createApplicantListRouteSchema,
  createTrackerRouteSchema,
} from '../applicants/schemas.js';
import { listApplicants, listOwnApplications } from './lists.js';
import {
  applicationDetailSchema,
  trackedApplicationSchema,
} from './serializers.js';
import {
  createApplication,
  getApplication,
  withdrawApplication,
} from './service.js';
import { JOB_WORKFLOW } from './workflow.js';

export function registerApplicationRoutes(app) {
  const { context } = app;

  registerDecisionRoutes(app, {
    path: '/applications',
    workflow: JOB_WORKFLOW,
    decisionStatuses: EMPLOYER_APPLICATION_STATUSES,
    detailSchema: applicationDetailSchema,
    getApplication,
  });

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
    { schema: createApplicantListRouteSchema(APPLICATION_STATUSES) },
    request =>
      listApplicants(context, {
        employerId: request.user.id,
        jobId: request.params.id,
        filters: request.query,
      }),
  );

  app.get(
    '/applications',
    { schema: createTrackerRouteSchema(trackedApplicationSchema) },
    request =>
      listOwnApplications(context, {
        userId: request.user.id,
        ...request.query,
      }),
  );

  app.post(
    '/applications/:id/withdraw',
    {
      schema: {
        params: idParamsSchema,
        response: { 200: applicationDetailSchema },
      },
    },
    request =>
      withdrawApplication(context, {
        userId: request.user.id,
        applicationId: request.params.id,
      }),
  );
}
