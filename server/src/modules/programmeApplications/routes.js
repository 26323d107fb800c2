import {
  PROGRAMME_APPLICATION_STATUSES,
  programmeApplicationSchema,
  PROVIDER_APPLICATION_STATUSES,
} from '@dandali/common/programmes.js';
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
import { createApplication, getApplication } from './service.js';
import { PROGRAMME_WORKFLOW } from './workflow.js';

const creationRouteSchema = {
  params: idParamsSchema,
  body: programmeApplicationSchema,
  response: { 201: applicationDetailSchema },
};

export function registerProgrammeApplicationRoutes(app) {
  const { context } = app;

  registerDecisionRoutes(app, {
    path: '/programme-applications',
    workflow: PROGRAMME_WORKFLOW,
    decisionStatuses: PROVIDER_APPLICATION_STATUSES,
    detailSchema: applicationDetailSchema,
    getApplication,
  });

  app.get(
    '/programme-applications',
    { schema: createTrackerRouteSchema(trackedApplicationSchema) },
    request =>
      listOwnApplications(context, {
        userId: request.user.id,
        ...request.query,
      }),
  );

  app.post(
    '/programmes/:id/applications',
    { schema: creationRouteSchema },
    (request, reply) => {
      reply.code(201);
      return createApplication(context, {
        userId: request.user.id,
        programmeId: request.params.id,
        ...request.body,
      });
    },
  );

  app.get(
    '/programmes/:id/applications',
    { schema: createApplicantListRouteSchema(PROGRAMME_APPLICATION_STATUSES) },
    request =>
      listApplicants(context, {
        providerId: request.user.id,
        programmeId: request.params.id,
        filters: request.query,
      }),
  );
}
