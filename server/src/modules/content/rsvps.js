import { BusinessRuleError } from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import { sendDeduplicatedNotification } from '../notifications/service.js';
import { emitRemindersChanged } from '../reminders/service.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';
import { getContent } from './browsing.js';
import { hasEventEnded } from './events.js';
import {
  fetchContent,
  selectOwnContents,
  selectVisibleContents,
} from './queries.js';

// The share lock makes a concurrent edit or deletion wait, so that it notifies this attendee too.
async function lockOpenEvent({ clock }, trx, { userId, contentId }) {
  const event = await fetchContent(
    selectVisibleContents(trx, userId).where({ kind: 'event' }).forShare(),
    contentId,
  );
  if (hasEventEnded(clock, event)) {
    throw new BusinessRuleError(
      'EVENT_ENDED',
      `Event ${contentId} ended at ${event.endsAt.toISOString()}`,
    );
  }
  return event;
}

export async function addRsvp(context, { userId, contentId }) {
  await context.db.transaction(async trx => {
    const event = await lockOpenEvent(context, trx, { userId, contentId });
    if (event.authorId === userId) {
      throw new BusinessRuleError(
        'RSVP_OWN_EVENT',
        `User ${userId} hosts event ${contentId}`,
      );
    }
    const insertedRows = await trx('rsvps')
      .insert({ userId, contentId, createdAt: context.clock.getCurrentTime() })
      .onConflict()
      .ignore()
      .returning('userId');
    if (insertedRows.length > 0) {
      await sendDeduplicatedNotification(context, trx, {
        userId: event.authorId,
        actorId: userId,
        type: 'rsvp_received',
        params: { contentId, title: event.title },
        sourceId: contentId,
      });
    }
    emitRemindersChanged(context, trx, [userId]);
  });
  return getContent(context, { viewerId: userId, contentId });
}

export async function removeRsvp(context, { userId, contentId }) {
  await context.db.transaction(async trx => {
    await lockOpenEvent(context, trx, { userId, contentId });
    await trx('rsvps').where({ userId, contentId }).delete();
    emitRemindersChanged(context, trx, [userId]);
  });
  return getContent(context, { viewerId: userId, contentId });
}

export async function listAttendees({ db }, { userId, contentId, cursor }) {
  await fetchContent(
    selectOwnContents(db, userId).where({ kind: 'event' }).select('id'),
    contentId,
  );
  const query = db('rsvps')
    .where({ contentId })
    .modify(joinAuthor, 'rsvps.userId', 'attendee')
    .modify(applyVisibilityFilter, {
      viewerId: userId,
      table: 'attendee',
      authorColumn: 'id',
    });
  return fetchPage(query, {
    cursor,
    sortColumn: 'rsvps.createdAt',
    idColumn: 'rsvps.userId',
    serializeRow: row => serializeAuthor(row.attendee),
  });
}
