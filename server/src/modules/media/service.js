import { BusinessRuleError, NotFoundError } from '../../lib/errors.js';
import { parseMediaId } from './urls.js';

/**
 * Returns the id of the upload at `url`, which must be of `kind` and belong to `ownerId`.
 * A null or undefined `url` is returned unchanged, so that an update can clear or skip the column.
 */
export async function resolveOwnMediaId(db, { ownerId, kind, url }) {
  if (!url) {
    return url;
  }
  // An array column has no foreign key, so only this lock stops a concurrent deletion of the unused upload.
  const media = await db('media')
    .where({ id: parseMediaId(url), ownerId, kind })
    .forKeyShare()
    .first('id');
  if (!media) {
    throw new BusinessRuleError(
      'MEDIA_INVALID',
      `${url} is not an upload of kind ${kind} by user ${ownerId}`,
    );
  }
  return media.id;
}

export function resolveOwnImageId(db, ownerId, url) {
  return resolveOwnMediaId(db, { ownerId, kind: 'image', url });
}

export async function grantDocumentAccess(trx, { mediaId, userId, sourceId }) {
  await trx('mediaGrants')
    .insert({ mediaId, userId, sourceId })
    .onConflict()
    .ignore();
}

export async function revokeDocumentAccess(trx, sourceId) {
  await trx('mediaGrants').where({ sourceId }).delete();
}

export async function assertDocumentAccess({ db }, { userId, mediaId }) {
  const document = await db('media')
    .where({ id: mediaId, kind: 'document' })
    .where(condition =>
      condition
        .where({ ownerId: userId })
        .orWhereExists(db('mediaGrants').where({ mediaId, userId })),
    )
    .first('id');
  if (!document) {
    throw new NotFoundError(
      `Document ${mediaId} not found for userId ${userId}`,
    );
  }
}
