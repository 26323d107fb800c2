import { timingSafeEqual } from 'node:crypto';
import { getUtcDate } from '@dandali/common/deadlines.js';
import { z } from 'zod';
import { compileQuery } from '../../lib/compiledQueries.js';
import { NotFoundError } from '../../lib/errors.js';
import { computeHmac } from '../../lib/hmac.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { parseMediaId } from './urls.js';

export const imageSignatureSchema = z.base64url().length(43);

// An order keeps the picture of a listing that its seller has changed or deleted, but not of one that staff removed.
const ACTIVE_REFERENCES_SQL = `
  SELECT FROM (
    SELECT moderation_status FROM users WHERE avatar_id = media.id
    UNION ALL SELECT moderation_status FROM employer_profiles WHERE logo_id = media.id
    UNION ALL SELECT moderation_status FROM businesses WHERE logo_id = media.id
    UNION ALL SELECT moderation_status FROM contents WHERE cover_id = media.id
    UNION ALL SELECT moderation_status FROM pitches WHERE cover_id = media.id
    UNION ALL SELECT moderation_status FROM programmes WHERE logo_id = media.id
    UNION ALL SELECT moderation_status FROM posts WHERE author_id = media.owner_id AND media.id = ANY(image_ids)
    UNION ALL SELECT moderation_status FROM listings
      WHERE seller_id = media.owner_id AND deleted_at IS NULL AND media.id = ANY(image_ids)
    UNION ALL SELECT listings.moderation_status FROM orders, jsonb_array_elements(orders.items) AS item, listings
      WHERE orders.seller_id = media.owner_id AND item ->> 'imageId' = media.id::text
        AND listings.id = (item ->> 'listingId')::uuid
  ) AS reference
  WHERE moderation_status <> 'removed'`;

const fetchPublicImages = compileQuery((db, { mediaId }) =>
  db('media')
    .select('id')
    .where({ id: mediaId, kind: 'image' })
    .whereRaw(`(NOT was_detached OR EXISTS (${ACTIVE_REFERENCES_SQL}))`),
);

function computeSignature(config, mediaId, time) {
  return computeHmac(config, 'image', `${mediaId}:${getUtcDate(time)}`);
}

/** Returns a URL that serves the image of a removed item too, until the end of the next UTC day. */
export function signImageUrl({ config, clock }, imageUrl) {
  const mediaId = parseMediaId(imageUrl);
  const signature = computeSignature(config, mediaId, clock.getCurrentTime());
  return `${imageUrl}?signature=${signature}`;
}

function isValidSignature({ config, clock }, { mediaId, signature }) {
  return [clock.getCurrentTime(), getCutoffTime(clock, DAY_MS)].some(time =>
    timingSafeEqual(
      Buffer.from(signature),
      Buffer.from(computeSignature(config, mediaId, time)),
    ),
  );
}

/** Throws NotFoundError for an image whose items were all deleted, removed or given another, unless `signature` is valid. */
export async function assertImageAccess(context, { mediaId, signature }) {
  if (signature && isValidSignature(context, { mediaId, signature })) {
    return;
  }
  const [image] = await fetchPublicImages(context.db, { mediaId });
  if (!image) {
    throw new NotFoundError(`Image ${mediaId} not found`);
  }
}
