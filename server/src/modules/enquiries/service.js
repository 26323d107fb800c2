import { getStatusAfterMessage } from '@dandali/common/enquiries.js';
import { normalizePhoneNumber } from '@dandali/common/phone.js';
import { countRows } from '../../lib/database.js';
import { BusinessRuleError, RateLimitError } from '../../lib/errors.js';
import { assertSameRequest } from '../../lib/idempotency.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { fetchVisibleBusiness } from '../businesses/queries.js';
import { fetchListing, selectPublicListings } from '../listings/queries.js';
import { listMessages } from '../messaging/history.js';
import { notifyRecipient } from '../messaging/notifications.js';
import { appendMessage } from '../messaging/sending.js';
import { createThread } from '../messaging/threads.js';
import { lockUser } from '../users/queries.js';
import { fetchEnquiry } from './queries.js';
import { serializeEnquiry } from './serializers.js';

const MAX_DAILY_ENQUIRY_COUNT = 30;

export async function getEnquiry(
  context,
  { viewerId, enquiryId, includeMessages },
) {
  const enquiry = serializeEnquiry(
    await fetchEnquiry(context.db, { viewerId, enquiryId }),
  );
  if (!includeMessages) {
    return enquiry;
  }
  const messagePage = await listMessages(context, {
    threadId: enquiry.threadId,
    viewerId,
  });
  return { ...enquiry, messagePage };
}

async function assertEnquiryQuota({ clock }, trx, userId) {
  const enquiryCount = await countRows(
    trx('enquiries')
      .where({ fromUserId: userId })
      .where('createdAt', '>', getCutoffTime(clock, DAY_MS)),
  );
  if (enquiryCount >= MAX_DAILY_ENQUIRY_COUNT) {
    throw new RateLimitError(
      'ENQUIRY_LIMIT_REACHED',
      `User ${userId} reached the limit of ${MAX_DAILY_ENQUIRY_COUNT} enquiries in 24 hours`,
    );
  }
}

/** Returns the owner of the business, or throws unless `userId` may enquire about it and `listingId`. */
async function fetchRecipientId(trx, { userId, businessId, listingId }) {
  const { ownerId } = await fetchVisibleBusiness(trx, {
    viewerId: userId,
    businessId,
  });
  if (ownerId === userId) {
    throw new BusinessRuleError(
      'OWN_BUSINESS',
      `User ${userId} owns business ${businessId}`,
    );
  }
  if (listingId) {
    await fetchListing(
      selectPublicListings(trx, userId).where(
        'listings.businessId',
        businessId,
      ),
      listingId,
    );
  }
  return ownerId;
}

function getContactDetail({ phone, country, email }) {
  return phone ? normalizePhoneNumber(phone, country) : email;
}

async function insertEnquiry(context, trx, { userId, businessId, values }) {
  const { listingId, contactPreference, idempotencyKey } = values;
  const recipientId = await fetchRecipientId(trx, {
    userId,
    businessId,
    listingId,
  });
  await assertEnquiryQuota(context, trx, userId);

  const currentTime = context.clock.getCurrentTime();
  const threadId = await createThread(context, trx, {
    kind: 'enquiry',
    memberIds: [userId, recipientId],
  });
  const [enquiry] = await trx('enquiries')
    .insert({
      businessId,
      listingId,
      fromUserId: userId,
      threadId,
      contactPreference,
      contactDetail: getContactDetail(values),
      idempotencyKey,
      createdAt: currentTime,
      lastMessageAt: currentTime,
    })
    .returning('id');
  await appendMessage(context, trx, {
    threadId,
    authorId: userId,
    body: values.message,
  });
  await notifyRecipient(context, trx, {
    threadId,
    authorId: userId,
    recipientId,
    type: 'enquiry_received',
    params: { enquiryId: enquiry.id },
  });
  return enquiry;
}

async function assertSameEnquiry(trx, enquiry, values) {
  const { body } = await trx('messages')
    .where({ threadId: enquiry.threadId, sequence: 1 })
    .first('body');
  assertSameRequest(
    { ...enquiry, message: body },
    {
      message: values.message,
      contactDetail: getContactDetail(values) ?? null,
    },
  );
}

export async function createEnquiry(context, { userId, businessId, values }) {
  const { idempotencyKey } = values;
  const enquiry = await context.db.transaction(async trx => {
    // The lock makes concurrent requests see each other's idempotency key and count towards the quota.
    await lockUser(trx, userId);
    const existingEnquiry =
      idempotencyKey &&
      (await trx('enquiries')
        .where({ fromUserId: userId, idempotencyKey })
        .first());
    if (!existingEnquiry) {
      return insertEnquiry(context, trx, { userId, businessId, values });
    }
    await assertSameEnquiry(trx, existingEnquiry, values);
    return existingEnquiry;
  });
  return getEnquiry(context, { viewerId: userId, enquiryId: enquiry.id });
}

export async function closeEnquiry(context, { viewerId, enquiryId }) {
  const enquiry = await getEnquiry(context, { viewerId, enquiryId });
  await context
    .db('enquiries')
    .where({ id: enquiryId })
    .update({ status: 'closed' });
  return { ...enquiry, status: 'closed' };
}

/** The `onMessage` hook of enquiry threads. Returns the notification for the recipient. */
export async function recordEnquiryMessage(
  { clock },
  trx,
  { threadId, authorId },
) {
  const enquiry = await trx('enquiries')
    .where({ threadId })
    .forNoKeyUpdate()
    .first();
  const isFromOwner = authorId !== enquiry.fromUserId;
  await trx('enquiries')
    .where({ id: enquiry.id })
    .update({
      status: getStatusAfterMessage(enquiry.status, { isFromOwner }),
      lastMessageAt: clock.getCurrentTime(),
    });
  return {
    type: isFromOwner ? 'enquiry_answered' : 'enquiry_message',
    params: { enquiryId: enquiry.id },
  };
}
