import { grantDocumentAccess, resolveOwnMediaId } from '../media/service.js';
import { getMediaUrl } from '../media/urls.js';

/** Attaches the applicant's uploads at `urls` to `application` and lets the provider read them. */
export async function attachDocuments(trx, { application, programme, urls }) {
  for (const [position, url] of urls.entries()) {
    const mediaId = await resolveOwnMediaId(trx, {
      ownerId: application.userId,
      kind: 'document',
      url,
    });
    await trx('programmeDocuments').insert({
      applicationId: application.id,
      position,
      label: programme.requiredDocuments[position] ?? '',
      mediaId,
    });
    await grantDocumentAccess(trx, {
      mediaId,
      userId: programme.providerId,
      sourceId: application.id,
    });
  }
}

export async function listDocuments(db, applicationId) {
  const rows = await db('programmeDocuments')
    .join('media', 'media.id', 'programmeDocuments.mediaId')
    .where({ applicationId })
    .orderBy('position')
    .select('label', 'mediaId', 'fileName', 'byteCount');
  return rows.map(row => ({
    ...row,
    url: getMediaUrl('document', row.mediaId),
  }));
}
