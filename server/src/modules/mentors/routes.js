import { mentorProfileSchema } from '@dandali/common/mentors.js';
import { searchSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { getOwnMentorProfile, updateMentorProfile } from './profiles.js';
import {
  mentorDetailSchema,
  mentorSummarySchema,
  ownMentorProfileSchema,
} from './serializers.js';
import { getMentor, listMentors } from './service.js';
import { listTimeZones } from './timeZones.js';

const mentorListRouteSchema = {
  querystring: pageQuerySchema
    .extend({
      q: searchSchema,
      topic: searchSchema,
      beginnerFriendly: z.stringbool(),
      maxPriceCoins: z.coerce.number().pipe(z.int32().min(0)),
    })
    .partial(),
  response: {
    200: createPageSchema(mentorSummarySchema).extend({
      topics: z.array(z.string()).optional(),
    }),
  },
};

const timeZoneListSchema = z.object({
  items: z.array(z.object({ name: z.string(), utcOffset: z.string() })),
});

export function registerMentorRoutes(app) {
  const { context } = app;
  const config = { role: 'mentor' };
  const profileResponse = { 200: ownMentorProfileSchema };

  app.get('/mentors', { schema: mentorListRouteSchema }, request =>
    listMentors(context, { viewerId: request.user.id, ...request.query }),
  );

  app.get(
    '/mentors/:id',
    {
      schema: { params: idParamsSchema, response: { 200: mentorDetailSchema } },
    },
    request =>
      getMentor(context, {
        viewerId: request.user.id,
        mentorId: request.params.id,
      }),
  );

  app.get(
    '/me/mentor-profile',
    { config, schema: { response: profileResponse } },
    request => getOwnMentorProfile(context, { userId: request.user.id }),
  );

  app.put(
    '/me/mentor-profile',
    {
      config,
      schema: { body: mentorProfileSchema, response: profileResponse },
    },
    request =>
      updateMentorProfile(context, {
        userId: request.user.id,
        values: request.body,
      }),
  );

  app.get(
    '/time-zones',
    { schema: { response: { 200: timeZoneListSchema } } },
    async () => listTimeZones(context),
  );
}
