import { TRACK_RECORD_PARTS } from '@dandali/common/reviews.js';
import { z } from 'zod';
import { compileQuery } from '../../lib/compiledQueries.js';
import { ratingSchema, selectRating } from '../reviews/ratings.js';

const partSchema = z.enum(TRACK_RECORD_PARTS);

export const ownTrackRecordSchema = z.object({
  rating: ratingSchema,
  orderCount: z.int(),
  sessionCount: z.int(),
  hireCount: z.int(),
  fundedPitchCount: z.int(),
  badgeCount: z.int(),
  publicParts: z.array(partSchema),
});

export const publicTrackRecordSchema = ownTrackRecordSchema
  .omit({ badgeCount: true, publicParts: true })
  .partial();

const fetchTrackRecords = compileQuery((db, { userId }) =>
  db('users')
    .where({ id: userId })
    .modify(selectRating, 'member', 'users.id')
    .select({
      orderCount: db('orders')
        .where({ sellerId: userId })
        // Literals, unlike parameters, let a reused plan use the partial index.
        .whereRaw("status = 'delivered' AND total_minor > 0")
        .count(),
      sessionCount: db('bookings')
        .where({ mentorId: userId, status: 'completed' })
        .count(),
      hireCount: db('applications').where({ userId, status: 'hired' }).count(),
      fundedPitchCount: db('pitches')
        .where({ founderId: userId, status: 'funded' })
        .whereIn('moderationStatus', ['visible', 'approved'])
        .count(),
      badgeCount: db('badges').where({ userId }).count(),
      publicParts: 'publicRecordParts',
    }),
);

export async function getOwnTrackRecord({ db }, { userId }) {
  const [trackRecord] = await fetchTrackRecords(db, { userId });
  return trackRecord;
}

/** Returns only the parts that the member has made public. */
export async function getPublicTrackRecord(context, { userId }) {
  const trackRecord = await getOwnTrackRecord(context, { userId });
  return Object.fromEntries(
    trackRecord.publicParts.map(part => [part, trackRecord[part]]),
  );
}

async function setPartVisibility(context, { userId, part, isPublic }) {
  const { db } = context;
  const otherParts = db.raw('array_remove(public_record_parts, ?)', [part]);
  await db('users')
    .where({ id: userId })
    .update({
      publicRecordParts: isPublic
        ? db.raw('array_append(?, ?)', [otherParts, part])
        : otherParts,
    });
  return getOwnTrackRecord(context, { userId });
}

export function registerTrackRecordRoutes(app) {
  const response = { 200: ownTrackRecordSchema };

  app.get('/me/track-record', { schema: { response } }, request =>
    getOwnTrackRecord(app.context, { userId: request.user.id }),
  );

  app.put(
    '/me/track-record/:part',
    {
      schema: {
        params: z.object({ part: partSchema }),
        body: z.object({ isPublic: z.boolean() }),
        response,
      },
    },
    ({ user, params, body }) =>
      setPartVisibility(app.context, { userId: user.id, ...params, ...body }),
  );
}
