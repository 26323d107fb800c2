import { isDeepStrictEqual } from 'node:util';
import {
  getEventReminderTime,
  getEventStatus,
} from '@dandali/common/content.js';
import { fetchColumnValues } from '../../lib/database.js';
import { ValidationError } from '../../lib/errors.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.js';
import { sendNotifications } from '../notifications/service.js';
import { emitRemindersChanged } from '../reminders/service.js';
import { selectBlockedUserIds } from '../visibility/blocks.js';
import { selectRsvpContentIds, selectVisibleContents } from './queries.js';

export function buildEventColumns({
  startsAt,
  durationMin,
  location,
  onlineUrl,
}) {
  const startTime = new Date(startsAt);
  return {
    startsAt: startTime,
    endsAt: addMilliseconds(startTime, durationMin * MINUTE_MS),
    location,
    onlineUrl,
  };
}

export function assertFutureStart(clock, { startsAt }) {
  if (startsAt <= clock.getCurrentTime()) {
    throw new ValidationError([
      { path: 'startsAt', code: 'EVENT_START_IN_PAST' },
    ]);
  }
}

export function hasEventEnded(clock, event) {
  return getEventStatus(event, clock.getCurrentTime()) === 'ended';
}

/** Returns the attendees of `event`, except those who have a block with its host. */
function listRecipientIds(trx, { id, authorId }) {
  const query = trx('rsvps')
    .where({ contentId: id })
    .whereRaw('user_id <> ALL(?)', [selectBlockedUserIds(trx, authorId)]);
  return fetchColumnValues(query, 'userId');
}

/** Sends attendees one notification of each of `types`, and refreshes their reminders and the host's. */
async function notifyAttendees(context, trx, { event, types }) {
  const userIds = await listRecipientIds(trx, event);
  emitRemindersChanged(context, trx, [event.authorId, ...userIds]);
  for (const type of types) {
    await sendNotifications(context, trx, {
      userIds,
      actorId: event.authorId,
      type,
      params: { contentId: event.id, title: event.title },
    });
  }
}

export async function notifyEventUpdate(context, trx, { previous, updated }) {
  if (
    updated.moderationStatus === 'hidden' ||
    hasEventEnded(context.clock, updated)
  ) {
    return;
  }
  const hasChanged = column =>
    !isDeepStrictEqual(previous[column], updated[column]);
  const types = [];
  if (hasChanged('startsAt') || hasChanged('endsAt')) {
    types.push('event_rescheduled');
  }
  if (hasChanged('location') || hasChanged('onlineUrl')) {
    types.push('event_relocated');
  }
  await notifyAttendees(context, trx, { event: updated, types });
}

export async function notifyEventCancellation(context, trx, event) {
  if (!hasEventEnded(context.clock, event)) {
    await notifyAttendees(context, trx, { event, types: ['event_cancelled'] });
  }
}

/** The `onStatusChange` hook of the report target. Hiding or restoring an event only refreshes reminders. */
export async function notifyEventModeration(context, trx, content) {
  if (content.kind !== 'event' || hasEventEnded(context.clock, content)) {
    return;
  }
  const types = content.moderationStatus === 'removed' ? ['event_removed'] : [];
  await notifyAttendees(context, trx, { event: content, types });
}

/** The reminder source for the events that `userId` hosts or attends. */
export async function listEventReminders({ db, clock }, { userId, limit }) {
  const hostedEventIds = db('contents')
    .select('id')
    .where({ authorId: userId, kind: 'event' });
  const events = await selectVisibleContents(db, userId)
    .select('id', 'title', 'startsAt')
    .whereIn('id', selectRsvpContentIds(db, userId).unionAll(hostedEventIds))
    .where('startsAt', '>', clock.getCurrentTime())
    .orderBy('startsAt')
    .limit(limit);
  return events.map(({ id, title, startsAt }) => ({
    id,
    startsAt,
    remindAt: getEventReminderTime({ startsAt }),
    params: { contentId: id, title },
  }));
}
