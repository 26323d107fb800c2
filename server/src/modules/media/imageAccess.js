import { compileQuery } from '../../lib/compiledQueries.js';
import { STAFF_ROLE } from '../users/staff.js';

// The bytes of an image never change, but a shared cache would keep serving one whose item has been removed.
export const PUBLIC_IMAGE_CACHE_CONTROL =
  'public, max-age=31536000, s-maxage=3600, immutable';

// An order keeps the picture of a listing that its seller has changed or deleted.
const ORDERED_LISTING_STATUSES_SQL = `
  SELECT listings.moderation_status FROM orders, jsonb_array_elements(orders.items) AS item, listings
  WHERE orders.seller_id = media.owner_id AND item ->> 'imageId' = media.id::text
    AND listings.id = (item ->> 'listingId')::uuid`;

// The moderation status of each item that shows the image of the enclosing media row.
const ITEM_STATUSES_SQL = `
  SELECT moderation_status FROM users WHERE avatar_id = media.id
  UNION ALL SELECT moderation_status FROM employer_profiles WHERE logo_id = media.id
  UNION ALL SELECT moderation_status FROM businesses WHERE logo_id = media.id
  UNION ALL SELECT moderation_status FROM contents WHERE cover_id = media.id
  UNION ALL SELECT moderation_status FROM pitches WHERE cover_id = media.id
  UNION ALL SELECT moderation_status FROM programmes WHERE logo_id = media.id
  UNION ALL SELECT moderation_status FROM posts WHERE author_id = media.owner_id AND media.id = ANY(image_ids)
  UNION ALL SELECT moderation_status FROM listings
    WHERE seller_id = media.owner_id AND deleted_at IS NULL AND media.id = ANY(image_ids)
  UNION ALL ${ORDERED_LISTING_STATUSES_SQL}`;

const IS_PUBLIC_SQL = `(NOT was_detached OR EXISTS (
  SELECT FROM (${ITEM_STATUSES_SQL}) AS item WHERE moderation_status IN ('visible', 'approved')
))`;

function selectImage(db, mediaId) {
  return db('media').select('id').where({ id: mediaId, kind: 'image' });
}

const fetchPublicImages = compileQuery((db, { mediaId }) =>
  selectImage(db, mediaId).whereRaw(IS_PUBLIC_SQL),
);

/** Returns false for an unknown image, and for one whose items were all deleted, hidden, removed or given another. */
export async function isPublicImage({ db }, mediaId) {
  const images = await fetchPublicImages(db, { mediaId });
  return images.length > 0;
}

/** Returns true if a hidden item shows the image, and `user` is its author, a moderator or has ordered it. */
export async function canViewHiddenImage({ db }, { mediaId, user }) {
  const query = selectImage(db, mediaId).whereRaw(
    `'hidden' IN (${ITEM_STATUSES_SQL})`,
  );
  if (!user.roles.includes(STAFF_ROLE)) {
    query.whereRaw(
      `(owner_id = :userId OR EXISTS (${ORDERED_LISTING_STATUSES_SQL} AND orders.buyer_id = :userId))`,
      { userId: user.id },
    );
  }
  return (await query.first()) !== undefined;
}
