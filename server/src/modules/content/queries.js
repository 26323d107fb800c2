import { NotFoundError } from '../../lib/errors.js';
import { joinAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

const SUMMARY_COLUMNS = [
  'id',
  'kind',
  'title',
  'excerpt',
  'readingMinutes',
  'coverId',
  'audioId',
  'startsAt',
  'endsAt',
  'location',
  'onlineUrl',
  'moderationStatus',
  'createdAt',
].map(column => `contents.${column}`);

export function selectVisibleContents(db, viewerId) {
  return db('contents').modify(applyVisibilityFilter, {
    viewerId,
    table: 'contents',
    authorColumn: 'authorId',
  });
}

/** A correlated subquery on the contents table of the enclosing query. */
function selectRsvps(db) {
  return db('rsvps').where('rsvps.contentId', db.ref('contents.id'));
}

export function selectRsvpContentIds(db, userId) {
  return db('rsvps').select('contentId').where({ userId });
}

/** Selects the input of `serializeContent`, without the body. */
export function selectContentSummaries(db, viewerId) {
  return selectVisibleContents(db, viewerId)
    .modify(joinAuthor, 'contents.authorId')
    .leftJoin('media', 'media.id', 'contents.audioId')
    .select(SUMMARY_COLUMNS)
    .select('media.durationSeconds', 'media.byteCount')
    .select({
      attendeeCount: selectRsvps(db).count(),
      isGoing: db.raw('EXISTS ?', [
        selectRsvps(db).where({ userId: viewerId }),
      ]),
    });
}

/** Returns the row of `query` with id `contentId`, or throws NotFoundError. */
export async function fetchContent(query, contentId) {
  const content = await query.where('contents.id', contentId).first();
  if (!content) {
    throw new NotFoundError(`Content ${contentId} not found`);
  }
  return content;
}

export function selectOwnContents(db, userId) {
  return selectVisibleContents(db, userId).where({ authorId: userId });
}
