import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildListing,
  createTestListing,
  createTestSeller,
} from '@dandali/dev/testing/fixtures/listings.js';
import { uploadTestImage } from '@dandali/dev/testing/fixtures/media.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();

async function postListing(overrides) {
  const seller = await createTestSeller(app);
  return seller.client.post('/listings', buildListing(overrides));
}

function getFieldErrors(response) {
  return response.json().details.fields.map(({ path, code }) => [path, code]);
}

test('requires the seller role to create a listing', async () => {
  const user = await createTestUser(app);

  const response = await user.client.post('/listings', buildListing());

  assertApiError(response, 403, 'ROLE_REQUIRED');
});

test("locates a listing in the seller's country by default", async () => {
  const response = await postListing();

  assert.equal(response.json().country, 'GH');
});

test('stores a property price of NGN 85,000,000 exactly', async () => {
  const response = await postListing({
    kind: 'property',
    priceMinor: 8500000000,
    currency: 'NGN',
  });

  assert.equal(response.json().priceMinor, 8500000000);
});

test('accepts a free Declutter item', async () => {
  const response = await postListing({ kind: 'declutter', priceMinor: 0 });

  assert.equal(response.statusCode, 201);
});

for (const [description, overrides, expectedError] of [
  [
    'a free Marketplace product',
    { priceMinor: 0 },
    ['priceMinor', 'PRODUCT_PRICE_ZERO'],
  ],
  ['a negative stock', { stock: -1 }, ['stock', 'VALUE_TOO_SMALL']],
  [
    'a Declutter item with a stock of 2',
    { kind: 'declutter', stock: 2 },
    ['stock', 'VALUE_TOO_LARGE'],
  ],
  [
    'a product priced per month',
    { priceUnit: 'month' },
    ['priceUnit', 'REQUIRED'],
  ],
  [
    'a product with neither delivery nor pickup',
    { offersDelivery: false, offersPickup: false },
    ['offersPickup', 'FULFILMENT_REQUIRED'],
  ],
]) {
  test(`rejects ${description}`, async () => {
    const response = await postListing(overrides);

    assert.deepEqual(getFieldErrors(response), [expectedError]);
  });
}

test('rejects a product in a currency without an exchange rate', async () => {
  const response = await postListing({ currency: 'JPY' });

  assertApiError(response, 422, 'CURRENCY_NOT_PAYABLE');
});

test('accepts a service in a currency without an exchange rate', async () => {
  const response = await postListing({ kind: 'service', currency: 'JPY' });

  assert.equal(response.statusCode, 201);
});

test("rejects another member's upload as a photo", async () => {
  const { url } = await uploadTestImage(app, await createTestUser(app));

  const response = await postListing({ images: [url] });

  assertApiError(response, 422, 'MEDIA_INVALID');
});

test('creates one listing for a repeated idempotency key', async () => {
  const { listing, seller } = await createTestListing(app, {
    idempotencyKey: 'key-1',
  });

  const response = await seller.client.post(
    '/listings',
    buildListing({ idempotencyKey: 'key-1' }),
  );

  assert.equal(response.json().id, listing.id);
});

test('keeps the fields that an edit omits', async () => {
  const { listing, seller } = await createTestListing(app, {
    stock: 7,
    deliveryFeeMinor: 300,
  });

  const response = await seller.client.patch(`/listings/${listing.id}`, {
    title: 'Large basket',
  });

  assert.deepEqual(response.json(), { ...listing, title: 'Large basket' });
});

test('validates an edit together with the stored fields', async () => {
  const { listing, seller } = await createTestListing(app, {
    kind: 'declutter',
  });

  const response = await seller.client.patch(`/listings/${listing.id}`, {
    stock: 2,
  });

  assert.deepEqual(getFieldErrors(response), [['stock', 'VALUE_TOO_LARGE']]);
});

test('reactivates a sold listing when it is restocked', async () => {
  const { listing, seller } = await createTestListing(app, { stock: 0 });

  const response = await seller.client.patch(`/listings/${listing.id}`, {
    stock: 3,
  });

  assert.deepEqual(
    [listing.status, response.json().status],
    ['sold', 'active'],
  );
});

for (const method of ['patch', 'delete']) {
  test(`rejects ${method.toUpperCase()} on another seller's listing`, async () => {
    const { listing } = await createTestListing(app);
    const otherSeller = await createTestSeller(app);

    const response = await otherSeller.client[method](
      `/listings/${listing.id}`,
      {},
    );

    assertApiError(response, 404, 'NOT_FOUND');
  });
}

test("omits a deleted listing from the seller's list", async () => {
  const { listing, seller } = await createTestListing(app);

  await seller.client.delete(`/listings/${listing.id}`);

  assert.deepEqual(getItemIds(await seller.client.get('/me/listings')), []);
});

test("counts the seller's listings by status", async () => {
  const { seller } = await createTestListing(app);
  await createTestListing(app, { seller, stock: 0 });

  const response = await seller.client.get('/me/listings');

  assert.deepEqual(response.json().counts, { active: 1, sold: 1 });
});
