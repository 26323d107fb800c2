import {
  CONTACT_PREFERENCES,
  ENQUIRY_STATUSES,
} from '@dandali/common/enquiries.js';
import { z } from 'zod';
import { getImageUrl } from '../media/urls.js';
import { threadSummaryShape } from '../messaging/serializers.js';
import { authorSchema, serializeAuthor } from '../users/authors.js';

const enquiryBaseSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  status: z.enum(ENQUIRY_STATUSES),
  sender: authorSchema,
  business: z.object({
    id: z.string(),
    name: z.string(),
    logoUrl: z.string().nullable(),
  }),
  listing: z
    .object({
      id: z.string(),
      kind: z.string(),
      title: z.string(),
      imageUrl: z.string().nullable(),
    })
    .nullable(),
  lastMessageAt: z.date(),
});

export const enquirySummarySchema =
  enquiryBaseSchema.extend(threadSummaryShape);

export const enquiryDetailSchema = enquiryBaseSchema.extend({
  owner: authorSchema,
  message: z.string().nullable(),
  contactPreference: z.enum(CONTACT_PREFERENCES),
  contactDetail: z.string().nullable(),
});

/** Falls back to the owner when the business of the enquiry is no longer visible. */
function serializeEnquiryBusiness(row, owner) {
  if (!row.isBusinessVisible || owner.isDeleted) {
    return { id: row.businessId, name: owner.name, logoUrl: owner.avatarUrl };
  }
  return {
    id: row.businessId,
    name: row.businessName,
    logoUrl: getImageUrl(row.businessLogoId),
  };
}

export function serializeEnquiry(row) {
  const sender = serializeAuthor(row.sender);
  const owner = serializeAuthor(row.owner);
  return {
    ...row,
    sender,
    owner,
    business: serializeEnquiryBusiness(row, owner),
    listing: row.listing && {
      ...row.listing,
      imageUrl: getImageUrl(row.listing.imageId),
    },
    contactPreference: sender.isDeleted ? 'chat' : row.contactPreference,
    contactDetail: sender.isDeleted ? null : row.contactDetail,
  };
}
