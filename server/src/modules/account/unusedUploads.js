import { fetchColumnValues } from '../../lib/database.js';
import { processEachIdInTransaction } from '../../lib/tasks.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { deleteMediaDirectory } from '../media/storage.js';

// Drafts and queued posts on a phone refer to uploads, and the server cannot see them.
const UNUSED_UPLOAD_RETENTION_MS = 30 * DAY_MS;
const BATCH_SIZE = 500;

// Arrays and JSON have no index by upload. Members attach only their own uploads, so the owner narrows those lookups.
export const MEDIA_REFERENCES_SQL = `
  SELECT FROM users WHERE users.avatar_id = media.id
  UNION ALL SELECT FROM employer_profiles WHERE employer_profiles.logo_id = media.id
  UNION ALL SELECT FROM applications WHERE applications.cv_id = media.id
  UNION ALL SELECT FROM businesses WHERE businesses.logo_id = media.id
  UNION ALL SELECT FROM contents WHERE contents.cover_id = media.id
  UNION ALL SELECT FROM contents WHERE contents.audio_id = media.id
  UNION ALL SELECT FROM pitches WHERE pitches.cover_id = media.id
  UNION ALL SELECT FROM programmes WHERE programmes.logo_id = media.id
  UNION ALL SELECT FROM programme_documents WHERE programme_documents.media_id = media.id
  UNION ALL SELECT FROM posts WHERE author_id = media.owner_id AND media.id = ANY(posts.image_ids)
  UNION ALL SELECT FROM listings
    WHERE seller_id = media.owner_id AND deleted_at IS NULL AND media.id = ANY(listings.image_ids)
  UNION ALL SELECT FROM orders
    WHERE seller_id = media.owner_id AND orders.items @> jsonb_build_array(jsonb_build_object('imageId', media.id))`;

/**
 * Deletes those uploads of `lockingQuery` that nothing references. Locking in a statement of its own lets the
 * reference check see every attachment that committed before the lock. Returns the ids of all the locked uploads.
 */
async function deleteUnreferencedUploads(config, trx, lockingQuery) {
  const mediaIds = await fetchColumnValues(lockingQuery, 'id');
  const deletedRows = await trx('media')
    .whereRaw('id = ANY(?)', [mediaIds])
    .whereRaw(`NOT EXISTS (${MEDIA_REFERENCES_SQL})`)
    .delete()
    .returning('id');
  // Files are deleted before the commit: after a crash the rows remain and are retried, so no file is orphaned.
  for (const { id } of deletedRows) {
    await deleteMediaDirectory(config, id);
  }
  return mediaIds;
}

/** Deletes the uploads of `userId` that nothing references, whatever their age. */
export async function deleteUnusedUploadsOfUser({ config, db }, userId) {
  await db.transaction(trx =>
    deleteUnreferencedUploads(
      config,
      trx,
      trx('media').where({ ownerId: userId }).forUpdate(),
    ),
  );
}

/** Checks each upload once per retention period, and deletes it if nothing references it. */
export async function deleteUnusedUploads(context) {
  const { config, db, clock } = context;
  const dueUploads = db('media')
    .whereRaw('coalesce(checked_at, created_at) <= ?', [
      getCutoffTime(clock, UNUSED_UPLOAD_RETENTION_MS),
    ])
    .orderByRaw('coalesce(checked_at, created_at)')
    .limit(BATCH_SIZE);
  const mediaIds = await fetchColumnValues(dueUploads, 'id');
  await processEachIdInTransaction(context, mediaIds, async (trx, id) => {
    const lockingQuery = trx('media').where({ id }).forUpdate().skipLocked();
    const lockedIds = await deleteUnreferencedUploads(
      config,
      trx,
      lockingQuery,
    );
    await trx('media')
      .whereIn('id', lockedIds)
      .update({ checkedAt: clock.getCurrentTime() });
  });
}
