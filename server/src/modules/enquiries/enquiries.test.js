import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildBusiness,
  createTestBusiness,
  createTestEnquiry,
} from '@dandali/dev/testing/fixtures/businesses.js';
import { createTestListing } from '@dandali/dev/testing/fixtures/listings.js';
import { sendTestMessage } from '@dandali/dev/testing/fixtures/messaging.js';
import { listInboxTypes } from '@dandali/dev/testing/fixtures/notifications.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const visitor = await createTestUser(app);
const INBOX_PATH = '/me/business/enquiries';

function postEnquiry(user, business, values) {
  return user.client.post(`/businesses/${business.id}/enquiries`, {
    message: 'Do you deliver to Accra?',
    ...values,
  });
}

async function getEnquiry(user, enquiry) {
  return (await user.client.get(`/enquiries/${enquiry.id}`)).json();
}

test('acceptance 9: the inbox shows a new enquiry as open and unread', async () => {
  const { business, owner } = await createTestBusiness(app);

  await postEnquiry(visitor, business);

  const [item] = (await owner.client.get(INBOX_PATH)).json().items;
  assert.deepEqual(
    [item.status, item.unreadCount, item.lastMessage.excerpt],
    ['open', 1, 'Do you deliver to Accra?'],
  );
});

test('acceptance 9: a reply by the owner sets the enquiry to answered', async () => {
  const { enquiry, owner, sender } = await createTestEnquiry(app);

  await sendTestMessage(app, owner, enquiry.threadId);

  assert.equal((await getEnquiry(sender, enquiry)).status, 'answered');
});

test('a further message by the sender leaves the enquiry open', async () => {
  const { enquiry, sender } = await createTestEnquiry(app);

  await sendTestMessage(app, sender, enquiry.threadId);

  assert.equal((await getEnquiry(sender, enquiry)).status, 'open');
});

test('a message by the sender reopens a closed enquiry', async () => {
  const { enquiry, owner, sender } = await createTestEnquiry(app);
  await owner.client.post(`/enquiries/${enquiry.id}/close`);

  await sendTestMessage(app, sender, enquiry.threadId);

  assert.equal((await getEnquiry(owner, enquiry)).status, 'open');
});

test('notifies the owner of an enquiry', async () => {
  const { owner } = await createTestEnquiry(app);

  assert.deepEqual(await listInboxTypes(app, owner), ['enquiry_received']);
});

test('notifies the sender of a reply', async () => {
  const { enquiry, owner, sender } = await createTestEnquiry(app);

  await sendTestMessage(app, owner, enquiry.threadId);

  assert.deepEqual(await listInboxTypes(app, sender), ['enquiry_answered']);
});

const CONTACT_CASES = [
  ['chat', null],
  ['phone', '+2348030000042'],
  ['email', 'amina@example.com'],
];

for (const [contactPreference, expectedDetail] of CONTACT_CASES) {
  test(`shares ${expectedDetail} for the contact preference ${contactPreference}`, async () => {
    const { enquiry, owner } = await createTestEnquiry(app, {
      contactPreference,
      phone: '0803 000 0042',
      country: 'NG',
      email: ' Amina@Example.com',
    });

    const { contactDetail } = await getEnquiry(owner, enquiry);

    assert.equal(contactDetail, expectedDetail);
  });
}

test('rejects an invalid phone number at its field', async () => {
  const { business } = await createTestBusiness(app);

  const response = await postEnquiry(visitor, business, {
    contactPreference: 'phone',
    phone: '0803',
    country: 'NG',
  });

  assert.deepEqual(response.json().details.fields, [
    { path: 'phone', code: 'PHONE_INVALID' },
  ]);
});

test('withholds the contact detail of a deleted sender', async () => {
  const { enquiry, owner, sender } = await createTestEnquiry(app, {
    contactPreference: 'email',
    email: 'amina@example.com',
  });

  await app.context
    .db('users')
    .where({ id: sender.id })
    .update({ deletedAt: new Date() });

  assert.equal((await getEnquiry(owner, enquiry)).contactDetail, null);
});

test('links the listing that the enquiry is about', async () => {
  const { business, owner } = await createTestBusiness(app);
  const { listing } = await createTestListing(app, { seller: owner });

  const response = await postEnquiry(visitor, business, {
    listingId: listing.id,
  });

  assert.equal(response.json().listing.title, listing.title);
});

test('rejects a listing of another business', async () => {
  const { business } = await createTestBusiness(app);
  const { listing } = await createTestListing(app);

  const response = await postEnquiry(visitor, business, {
    listingId: listing.id,
  });

  assertApiError(response, 404, 'NOT_FOUND');
});

test('rejects an enquiry to a draft business', async () => {
  const { business } = await createTestBusiness(app, { published: false });

  assertApiError(await postEnquiry(visitor, business), 404, 'NOT_FOUND');
});

test('rejects an enquiry by the owner', async () => {
  const { business, owner } = await createTestBusiness(app);

  assertApiError(await postEnquiry(owner, business), 422, 'OWN_BUSINESS');
});

test('rejects an enquiry by a member whom the owner has blocked', async () => {
  const { business, owner } = await createTestBusiness(app);
  await owner.client.put(`/me/blocks/${visitor.id}`);

  assertApiError(await postEnquiry(visitor, business), 404, 'NOT_FOUND');
});

test('rejects the 31st enquiry in 24 hours', async () => {
  const { business } = await createTestBusiness(app);
  const sender = await createTestUser(app);
  for (let index = 0; index < 30; index += 1) {
    await postEnquiry(sender, business);
  }

  const response = await postEnquiry(sender, business);

  assertApiError(response, 429, 'ENQUIRY_LIMIT_REACHED');
});

test('creates one enquiry for concurrent requests with one idempotency key', async () => {
  const { business, owner } = await createTestBusiness(app);
  const values = { idempotencyKey: 'enquiry-1' };

  const responses = await Promise.all([
    postEnquiry(visitor, business, values),
    postEnquiry(visitor, business, values),
  ]);

  const [enquiryId, ...otherIds] = getItemIds(
    await owner.client.get(INBOX_PATH),
  );
  assert.deepEqual(otherIds, []);
  assert.deepEqual(
    responses.map(response => response.json().id),
    [enquiryId, enquiryId],
  );
});

for (const [name, changes] of Object.entries({
  message: { message: 'Do you deliver to Kumasi?' },
  'contact detail': { contactPreference: 'email', email: 'ama@example.com' },
})) {
  test(`rejects a repeated idempotency key with another ${name}`, async () => {
    const { business } = await createTestBusiness(app);
    const idempotencyKey = business.id;
    await postEnquiry(visitor, business, { idempotencyKey });

    const response = await postEnquiry(visitor, business, {
      ...changes,
      idempotencyKey,
    });

    assertApiError(response, 409, 'IDEMPOTENCY_KEY_REUSED');
  });
}

test('hides an enquiry from a third member', async () => {
  const { enquiry } = await createTestEnquiry(app);

  const response = await visitor.client.get(`/enquiries/${enquiry.id}`);

  assertApiError(response, 404, 'NOT_FOUND');
});

test('rejects closing by a third member', async () => {
  const { enquiry } = await createTestEnquiry(app);

  const response = await visitor.client.post(`/enquiries/${enquiry.id}/close`);

  assertApiError(response, 404, 'NOT_FOUND');
});

test('filters the inbox by status', async () => {
  const { enquiry, business, owner } = await createTestEnquiry(app);
  await postEnquiry(visitor, business);
  await owner.client.post(`/enquiries/${enquiry.id}/close`);

  const response = await owner.client.get(`${INBOX_PATH}?status=closed`);

  assert.deepEqual(getItemIds(response), [enquiry.id]);
});

test('counts every status while the inbox is filtered', async () => {
  const { enquiry, business, owner } = await createTestEnquiry(app);
  await postEnquiry(visitor, business);
  await owner.client.post(`/enquiries/${enquiry.id}/close`);

  const response = await owner.client.get(`${INBOX_PATH}?status=closed`);

  assert.deepEqual(response.json().counts, { open: 1, answered: 0, closed: 1 });
});

test('moves an enquiry with a new message to the top of the inbox', async () => {
  app.context.clock.setTime('2027-03-01T09:00:00Z');
  const { enquiry, business, owner, sender } = await createTestEnquiry(app);
  await postEnquiry(visitor, business);
  app.context.clock.setTime('2027-03-01T10:00:00Z');

  await sendTestMessage(app, sender, enquiry.threadId);

  assert.equal(getItemIds(await owner.client.get(INBOX_PATH))[0], enquiry.id);
});

test('a block removes the enquiry from the lists of both members', async () => {
  const { owner, sender } = await createTestEnquiry(app);

  await owner.client.put(`/me/blocks/${sender.id}`);

  assert.deepEqual(getItemIds(await owner.client.get(INBOX_PATH)), []);
  assert.deepEqual(getItemIds(await sender.client.get('/me/enquiries')), []);
});

test('lists a sent enquiry under the name of the owner once the business is unpublished', async () => {
  const { owner, sender } = await createTestEnquiry(app);

  await owner.client.put('/me/business', buildBusiness({ published: false }));

  const [item] = (await sender.client.get('/me/enquiries')).json().items;
  assert.equal(item.business.name, 'Folake Adeyemi');
});

test('includes the latest messages of an enquiry on request', async () => {
  const { enquiry, owner } = await createTestEnquiry(app);

  const response = await owner.client.get(
    `/enquiries/${enquiry.id}?includeMessages=true`,
  );

  assert.deepEqual(
    response.json().messagePage.items.map(message => message.body),
    ['Can you dye 40 yards by March?'],
  );
});
