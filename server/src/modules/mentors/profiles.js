import { buildSearchVector, getTagKey } from '../../lib/search.js';
import { assertPayableCurrency } from '../payments/rates.js';
import { buildEditedModerationStatus } from '../visibility/filter.js';
import { fetchMentor, selectVisibleMentors } from './queries.js';
import { assertKnownTimeZone } from './timeZones.js';

export async function createMentorProfile({ clock }, trx, user) {
  await trx('mentorProfiles')
    .insert({ id: user.id, createdAt: clock.getCurrentTime() })
    .onConflict()
    .ignore();
}

export function getOwnMentorProfile({ db }, { userId }) {
  return fetchMentor(selectVisibleMentors(db, userId), userId);
}

/** Existing bookings keep their time and price. */
export async function updateMentorProfile(context, { userId, values }) {
  const { db } = context;
  assertKnownTimeZone(values.timeZone);
  if (values.priceMinor > 0) {
    await assertPayableCurrency(context, db, values.currency);
  }
  await db('mentorProfiles')
    .where({ id: userId })
    .whereNot({ moderationStatus: 'removed' })
    .update({
      ...values,
      slots: JSON.stringify(values.slots),
      topicKeys: values.topics.map(getTagKey),
      searchVector: buildSearchVector([...values.topics, values.about]),
      moderationStatus: buildEditedModerationStatus(db),
    });
  return getOwnMentorProfile(context, { userId });
}
