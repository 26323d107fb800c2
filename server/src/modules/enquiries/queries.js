import { NotFoundError } from '../../lib/errors.js';
import { selectVisibleListings } from '../listings/queries.js';
import { applyMessageVisibility } from '../messaging/queries.js';
import { joinAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

function selectListingPreview(db, viewerId) {
  return selectVisibleListings(db, viewerId)
    .select(
      db.raw(
        "json_build_object('id', id, 'kind', kind, 'title', title, 'imageId', image_ids[1])",
      ),
    )
    .where('listings.id', db.ref('enquiries.listingId'));
}

function selectIsBusinessVisible(db, viewerId) {
  return db.select('businesses.published').modify(applyVisibilityFilter, {
    viewerId,
    table: 'businesses',
    authorColumn: 'ownerId',
  });
}

/** Selects the input of `serializeEnquiry`. The caller restricts the rows to those of `viewerId`. */
export function selectEnquiries(db, viewerId) {
  return db('enquiries')
    .join('businesses', 'businesses.id', 'enquiries.businessId')
    .select('enquiries.*', {
      businessName: 'businesses.name',
      businessLogoId: 'businesses.logoId',
      isBusinessVisible: selectIsBusinessVisible(db, viewerId),
      listing: selectListingPreview(db, viewerId),
    })
    .modify(joinAuthor, 'enquiries.fromUserId', 'sender')
    .modify(joinAuthor, 'businesses.ownerId', 'owner');
}

/** Returns the enquiry with its `message`, or throws NotFoundError unless `viewerId` sent or received it. */
export async function fetchEnquiry(db, { viewerId, enquiryId }) {
  const firstMessage = db('messages')
    .select('body')
    .where({ threadId: db.ref('enquiries.threadId'), sequence: 1 })
    .modify(applyMessageVisibility, viewerId);
  const enquiry = await selectEnquiries(db, viewerId)
    .select({ message: firstMessage })
    .where('enquiries.id', enquiryId)
    .whereRaw('? IN (enquiries.from_user_id, businesses.owner_id)', [viewerId])
    .first();
  if (!enquiry) {
    throw new NotFoundError(
      `Enquiry ${enquiryId} not found for viewerId ${viewerId}`,
    );
  }
  return enquiry;
}
