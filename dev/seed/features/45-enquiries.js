import { sendTestMessage } from '../../testing/fixtures/messaging.js';
import { ENQUIRIES } from '../data/enquiries.js';

const REPLY_INTERVAL_HOURS = 0.4;

async function seedEnquiry(
  { app, callApi, members, setHoursAgo },
  {
    senderKey,
    ownerKey,
    listingKind,
    hoursAgo,
    contact,
    message,
    replies = [],
    isClosed,
  },
) {
  const sender = members[senderKey];
  const owner = members[ownerKey];
  const business = await callApi(owner, 'GET', '/me/business');
  const section = business.sections.find(({ kind }) => kind === listingKind);
  setHoursAgo(hoursAgo);
  const enquiry = await callApi(
    sender,
    'POST',
    `/businesses/${business.id}/enquiries`,
    {
      ...contact,
      message,
      listingId: section?.listings[0].id,
    },
  );
  for (const [index, body] of replies.entries()) {
    setHoursAgo(hoursAgo - (index + 1) * REPLY_INTERVAL_HOURS);
    const author = index % 2 === 0 ? owner : sender;
    await sendTestMessage(app, author, enquiry.threadId, body);
  }
  if (isClosed) {
    await callApi(owner, 'POST', `/enquiries/${enquiry.id}/close`);
  }
}

export default async function seedEnquiries(seed) {
  for (const enquiry of ENQUIRIES) {
    await seedEnquiry(seed, enquiry);
  }
}
