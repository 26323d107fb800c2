import { STAFF_ROLE } from '../users/staff.js';
import { selectVisibleContents } from './queries.js';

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
