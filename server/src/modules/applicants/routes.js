import {
  MAX_SELECTION_COUNT,
  privateNoteSchema,
} from '@dandali/common/applicants.js';
import { idSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import {
  decideApplication,
  decideApplications,
  savePrivateNote,
} from './service.js';

/** Registers the routes under `path` that read one application, decide one or many, and save a private note. */
export function registerDecisionRoutes(
  app,
  { path, workflow, decisionStatuses, detailSchema, getApplication },
) {
  const { context } = app;
  const decisionSchema = z.object({ status: z.enum(decisionStatuses) });
  const detailRouteSchema = {
    params: idParamsSchema,
    response: { 200: detailSchema },
  };

  function getRequestedApplication(request) {
    return getApplication(context, {
      userId: request.user.id,
      applicationId: request.params.id,
    });
  }

  app.get(
    `${path}/:id`,
    { schema: detailRouteSchema },
    getRequestedApplication,
  );

  app.patch(
    `${path}/:id`,
    { schema: { ...detailRouteSchema, body: decisionSchema } },
    async request => {
      await decideApplication(context, workflow, {
        reviewerId: request.user.id,
        applicationId: request.params.id,
        status: request.body.status,
      });
      return getRequestedApplication(request);
    },
  );

  app.patch(
    path,
    {
      schema: {
        body: decisionSchema.extend({
          applicationIds: z.array(idSchema).min(1).max(MAX_SELECTION_COUNT),
        }),
        response: { 200: z.object({ updatedCount: z.int() }) },
      },
    },
    request =>
      decideApplications(context, workflow, {
        reviewerId: request.user.id,
        ...request.body,
      }),
  );

  app.put(
    `${path}/:id/private-note`,
    {
      schema: {
        params: idParamsSchema,
        body: privateNoteSchema,
        response: { 200: z.object({ privateNote: z.string() }) },
      },
    },
    request =>
      savePrivateNote(context, workflow, {
        reviewerId: request.user.id,
        applicationId: request.params.id,
        privateNote: request.body.privateNote,
      }),
  );
}
