import { ENQUIRY_STATUSES, enquirySchema } from '@dandali/common/enquiries.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import {
  messagePageSchema,
  threadSubjectQuerySchema,
} from '../messaging/serializers.js';
import { listReceivedEnquiries, listSentEnquiries } from './lists.js';
import { enquiryDetailSchema, enquirySummarySchema } from './serializers.js';
import { closeEnquiry, createEnquiry, getEnquiry } from './service.js';

const statusSchema = z.enum(ENQUIRY_STATUSES);
const enquiryPageSchema = createPageSchema(enquirySummarySchema);
const inboxPageSchema = enquiryPageSchema.extend({
  counts: z.record(statusSchema, z.int()),
});
const enquiryRouteSchema = {
  params: idParamsSchema,
  response: { 200: enquiryDetailSchema },
};

export function registerEnquiryRoutes(app) {
  const { context } = app;

  app.post(
    '/businesses/:id/enquiries',
    {
      schema: {
        params: idParamsSchema,
        body: enquirySchema,
        response: { 201: enquiryDetailSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return createEnquiry(context, {
        userId: request.user.id,
        businessId: request.params.id,
        values: request.body,
      });
    },
  );

  app.get(
    '/me/business/enquiries',
    {
      config: { role: 'seller' },
      schema: {
        querystring: pageQuerySchema.extend({
          status: statusSchema.optional(),
        }),
        response: { 200: inboxPageSchema },
      },
    },
    request =>
      listReceivedEnquiries(context, {
        viewerId: request.user.id,
        ...request.query,
      }),
  );

  app.get(
    '/me/enquiries',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: enquiryPageSchema },
      },
    },
    request =>
      listSentEnquiries(context, {
        viewerId: request.user.id,
        ...request.query,
      }),
  );

  app.get(
    '/enquiries/:id',
    {
      schema: {
        params: idParamsSchema,
        querystring: threadSubjectQuerySchema,
        response: {
          200: enquiryDetailSchema.extend({
            messagePage: messagePageSchema.optional(),
          }),
        },
      },
    },
    request =>
      getEnquiry(context, {
        viewerId: request.user.id,
        enquiryId: request.params.id,
        ...request.query,
      }),
  );

  app.post('/enquiries/:id/close', { schema: enquiryRouteSchema }, request =>
    closeEnquiry(context, {
      viewerId: request.user.id,
      enquiryId: request.params.id,
    }),
  );
}
