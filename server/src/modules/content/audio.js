import { fetchColumnValues } from '../../lib/database.js';
import { processEachIdInTransaction } from '../../lib/tasks.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { deleteMediaDirectory } from '../media/storage.js';
import { STAFF_ROLE } from '../users/staff.js';
import { selectVisibleContents } from './queries.js';

const UNUSED_AUDIO_RETENTION_MS = 7 * DAY_MS;
const DELETION_BATCH_SIZE = 100;

// The visibility filter hides the podcast of a suspended author from staff too, who must still review it.
function selectReviewableContents(db, viewerId) {
  return db('contents')
    .whereExists(db('reports').where('targetId', db.ref('contents.id')))
    .whereExists(
      db('users')
        .where({ id: viewerId })
        .whereRaw('? = ANY(roles)', [STAFF_ROLE]),
    );
}

/** Returns the audio upload if `viewerId` (null without a session) owns it, or can see or review its podcast. */
export function findPlayableAudio({ db }, { viewerId, mediaId }) {
  return db('media')
    .where({ id: mediaId, kind: 'audio' })
    .where(condition =>
      condition
        .where({ ownerId: viewerId })
        .orWhereExists(
          selectVisibleContents(db, viewerId).where({ audioId: mediaId }),
        )
        .orWhereExists(
          selectReviewableContents(db, viewerId).where({ audioId: mediaId }),
        ),
    )
    .first('id', 'fileExtension');
}

function selectUnusedAudio({ clock }, db) {
  return db('media')
    .where({ kind: 'audio' })
    .where('createdAt', '<=', getCutoffTime(clock, UNUSED_AUDIO_RETENTION_MS))
    .whereNotExists(db('contents').where('audioId', db.ref('media.id')));
}

/** Deletes audio that was never published, was replaced, or belonged to a deleted podcast. */
export async function deleteUnusedAudio(context) {
  const mediaIds = await fetchColumnValues(
    selectUnusedAudio(context, context.db).limit(DELETION_BATCH_SIZE),
    'id',
  );
  await processEachIdInTransaction(context, mediaIds, async (trx, id) => {
    const rowCount = await selectUnusedAudio(context, trx)
      .where({ id })
      .delete();
    if (rowCount > 0) {
      await deleteMediaDirectory(context.config, id);
    }
  });
}
