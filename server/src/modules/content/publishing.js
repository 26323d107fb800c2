import { insertIdempotently } from '../../lib/database.js';
import { buildSearchVector } from '../../lib/search.js';
import { resolveOwnImageId, resolveOwnMediaId } from '../media/service.js';
import { emitRemindersChanged } from '../reminders/service.js';
import { buildEditedModerationStatus } from '../visibility/filter.js';
import { dismissOpenReports } from '../visibility/reports.js';
import { buildArticleColumns } from './articles.js';
import { getContent } from './browsing.js';
import {
  assertFutureStart,
  buildEventColumns,
  notifyEventCancellation,
  notifyEventUpdate,
} from './events.js';
import { fetchContent, selectOwnContents } from './queries.js';

async function buildKindColumns(db, { ownerId, values }) {
  if (values.kind === 'article') {
    return buildArticleColumns(values);
  }
  if (values.kind === 'event') {
    return buildEventColumns(values);
  }
  return {
    audioId: await resolveOwnMediaId(db, {
      ownerId,
      kind: 'audio',
      url: values.mediaUrl,
    }),
  };
}

async function buildColumns(db, { ownerId, values }) {
  const { kind, title, body, coverUrl } = values;
  const columns = {
    kind,
    title,
    body,
    plainText: body,
    coverId: await resolveOwnImageId(db, ownerId, coverUrl),
    ...(await buildKindColumns(db, { ownerId, values })),
  };
  return {
    ...columns,
    searchVector: buildSearchVector([
      title,
      columns.location,
      columns.plainText,
    ]),
  };
}

export async function createContent(context, { userId, values }) {
  const { db, clock } = context;
  const columns = await buildColumns(db, { ownerId: userId, values });
  const content = await db.transaction(async trx => {
    const { row, isNew } = await insertIdempotently(trx, {
      table: 'contents',
      ownerColumn: 'authorId',
      values: {
        ...columns,
        authorId: userId,
        idempotencyKey: values.idempotencyKey,
        createdAt: clock.getCurrentTime(),
      },
    });
    if (isNew && row.kind === 'event') {
      assertFutureStart(clock, row);
      emitRemindersChanged(context, trx, [userId]);
    }
    return row;
  });
  return getContent(context, { viewerId: userId, contentId: content.id });
}

export async function updateContent(context, { userId, contentId, values }) {
  const { db, clock } = context;
  await db.transaction(async trx => {
    const previous = await fetchContent(
      selectOwnContents(trx, userId).where({ kind: values.kind }).forUpdate(),
      contentId,
    );
    const columns = await buildColumns(trx, { ownerId: userId, values });
    const [updated] = await trx('contents')
      .where({ id: contentId })
      .update({
        ...columns,
        moderationStatus: buildEditedModerationStatus(trx),
      })
      .returning('*');
    if (updated.kind === 'event') {
      if (updated.startsAt.getTime() !== previous.startsAt.getTime()) {
        assertFutureStart(clock, updated);
      }
      await notifyEventUpdate(context, trx, { previous, updated });
    }
  });
  return getContent(context, { viewerId: userId, contentId });
}

export async function deleteContent(context, { userId, contentId }) {
  await context.db.transaction(async trx => {
    const content = await fetchContent(
      selectOwnContents(trx, userId).forUpdate(),
      contentId,
    );
    if (content.kind === 'event') {
      await notifyEventCancellation(context, trx, content);
    }
    await dismissOpenReports(trx, 'content', [contentId]);
    await trx('contents').where({ id: contentId }).delete();
  });
}
