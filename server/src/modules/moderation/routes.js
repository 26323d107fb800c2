import { staffNoteSchema } from '@dandali/common/staff.js';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentResponse } from '../../lib/schemas.js';
import { STAFF_ROLE } from '../users/staff.js';
import { targetKeySchema } from '../visibility/targets.js';
import { listStaffActions } from './actionLog.js';
import { getCase } from './cases.js';
import { decideCase } from './decisions.js';
import {
  getMemberRecord,
  listSuspendedMembers,
  reinstateMember,
  suspendMember,
} from './members.js';
import { listOpenCases } from './queue.js';
import {
  actionPageSchema,
  casePageSchema,
  caseSchema,
  decisionSchema,
  memberStatusSchema,
} from './schemas.js';
import { getModerationSummary, moderationSummarySchema } from './summary.js';

const config = { role: STAFF_ROLE };

export function registerOverviewRoutes(app) {
  app.get(
    '/staff/moderation/summary',
    { config, schema: { response: { 200: moderationSummarySchema } } },
    request => getModerationSummary(app.context, { staffId: request.user.id }),
  );

  app.get(
    '/staff/actions',
    {
      config,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: actionPageSchema },
      },
    },
    request => listStaffActions(app.context, request.query),
  );
}

export function registerCaseRoutes(app) {
  app.get(
    '/staff/reports',
    {
      config,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: casePageSchema },
      },
    },
    ({ user, query }) =>
      listOpenCases(app.context, { staffId: user.id, ...query }),
  );

  app.get(
    '/staff/reports/:targetType/:targetId',
    {
      config,
      schema: { params: targetKeySchema, response: { 200: caseSchema } },
    },
    ({ user, params }) => getCase(app.context, { staffId: user.id, ...params }),
  );

  app.post(
    '/staff/reports/:targetType/:targetId/decide',
    {
      config,
      schema: {
        params: targetKeySchema,
        body: decisionSchema,
        response: noContentResponse,
      },
    },
    async ({ user, params, body }, reply) => {
      await decideCase(app.context, { staffId: user.id, ...params, ...body });
      return reply.code(204).send();
    },
  );
}

export function registerMemberRoutes(app) {
  const schema = {
    params: idParamsSchema,
    body: staffNoteSchema,
    response: noContentResponse,
  };

  app.get(
    '/staff/suspended-members',
    {
      config,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(memberStatusSchema) },
      },
    },
    request => listSuspendedMembers(app.context, request.query),
  );

  app.get(
    '/staff/members/:id',
    {
      config,
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: {
          200: actionPageSchema.extend({ member: memberStatusSchema }),
        },
      },
    },
    ({ params, query }) =>
      getMemberRecord(app.context, { userId: params.id, ...query }),
  );

  app.post(
    '/staff/members/:id/suspend',
    { config, schema },
    async ({ user, params, body }, reply) => {
      await suspendMember(app.context, {
        staffId: user.id,
        userId: params.id,
        ...body,
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/staff/members/:id/reinstate',
    { config, schema },
    async ({ user, params, body }, reply) => {
      await reinstateMember(app.context, {
        staffId: user.id,
        userId: params.id,
        ...body,
      });
      return reply.code(204).send();
    },
  );
}
