import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestListing,
  getListingStock,
} from '@dandali/dev/testing/fixtures/listings.js';
import {
  buildOrder,
  createListingAndBuyer,
  createTestOrder,
  TEST_ADDRESS,
} from '@dandali/dev/testing/fixtures/orders.js';
import { getWalletBalance } from '@dandali/dev/testing/fixtures/payments.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();

async function postOrder(overrides, listingOptions) {
  const { listing, buyer } = await createListingAndBuyer(app, listingOptions);
  return buyer.client.post('/orders', buildOrder(listing, overrides));
}

async function postOrderOfListings(listings) {
  const buyer = await createTestUser(app);
  const items = listings.map(({ id }) => ({ listingId: id, qty: 1 }));
  return buyer.client.post('/orders', buildOrder(listings[0], { items }));
}

test('prices an order from its listing, with one delivery fee', async () => {
  const response = await postOrder(
    { qty: 3 },
    { priceMinor: 2000, deliveryFeeMinor: 500, stock: 3 },
  );

  assert.equal(response.json().totalMinor, 6500);
});

test('charges the highest delivery fee of several items', async () => {
  const { listing, seller } = await createTestListing(app, {
    deliveryFeeMinor: 300,
  });
  const { listing: otherListing } = await createTestListing(app, {
    seller,
    deliveryFeeMinor: 800,
  });

  const response = await postOrderOfListings([listing, otherListing]);

  assert.equal(response.json().deliveryFeeMinor, 800);
});

test('charges no delivery fee for pickup', async () => {
  const response = await postOrder(
    { fulfilment: 'pickup', address: undefined },
    { priceMinor: 2000, deliveryFeeMinor: 500 },
  );

  assert.equal(response.json().totalMinor, 2000);
});

test('rejects delivery of a pickup-only item', async () => {
  const response = await postOrder({}, { offersDelivery: false });

  assertApiError(response, 422, 'FULFILMENT_UNAVAILABLE');
});

test('rejects an order from two sellers', async () => {
  const { listing } = await createTestListing(app);
  const { listing: otherListing } = await createTestListing(app);

  const response = await postOrderOfListings([listing, otherListing]);

  assertApiError(response, 422, 'ORDER_ITEMS_MIXED');
});

test('rejects an order in two currencies', async () => {
  const { listing, seller } = await createTestListing(app);
  const { listing: otherListing } = await createTestListing(app, {
    seller,
    currency: 'GHS',
  });

  const response = await postOrderOfListings([listing, otherListing]);

  assertApiError(response, 422, 'ORDER_ITEMS_MIXED');
});

test('rejects an order that repeats a listing', async () => {
  const { listing } = await createTestListing(app);

  const response = await postOrderOfListings([listing, listing]);

  assertApiError(response, 400, 'VALIDATION_FAILED');
});

test("rejects an order of the buyer's own listing", async () => {
  const { listing, seller } = await createTestListing(app);

  const response = await seller.client.post('/orders', buildOrder(listing));

  assertApiError(response, 422, 'SELF_PURCHASE');
});

test('rejects an order whose total differs from the one that the buyer saw', async () => {
  const response = await postOrder(
    { expectedTotal: { amountMinor: 1500, currency: 'USD' } },
    { priceMinor: 2000 },
  );

  assertApiError(response, 409, 'ORDER_TOTAL_CHANGED');
});

test('accepts an address with directions and no postcode', async () => {
  const response = await postOrder({ address: TEST_ADDRESS });

  assert.deepEqual(response.json().address, {
    name: 'Ama Mensah',
    phone: '+233244000042',
    country: 'GH',
    city: 'Accra',
    directions: 'Green gate behind the timber market',
    postcode: '',
  });
});

test('reports an invalid phone number at its field', async () => {
  const response = await postOrder({
    address: { ...TEST_ADDRESS, phone: '12' },
  });

  assert.deepEqual(response.json().details.fields, [
    { path: 'address.phone', code: 'ADDRESS_PHONE_INVALID' },
  ]);
});

test('remembers the address of the latest delivery order', async () => {
  const { buyer } = await createTestOrder(app);
  await createTestOrder(app, { buyer, fulfilment: 'pickup' });

  const response = await buyer.client.get('/cart');

  assert.equal(response.json().lastAddress.city, 'Accra');
});

test('debits coins for half of the order when it is created', async () => {
  const { listing, buyer } = await createListingAndBuyer(app, {
    priceMinor: 2000,
  });

  await createTestOrder(app, { listing, buyer, coins: 1000 });

  assert.equal(await getWalletBalance(app, buyer), 4000);
});

test('rejects coins for more than half of the order', async () => {
  const response = await postOrder({ coins: 1001 }, { priceMinor: 2001 });

  assertApiError(response, 422, 'COINS_OVER_LIMIT');
});

test('debits coins once for concurrent requests with one idempotency key', async () => {
  const { listing, buyer } = await createListingAndBuyer(app);
  const body = buildOrder(listing, { coins: 500, idempotencyKey: 'key-1' });

  const responses = await Promise.all([
    buyer.client.post('/orders', body),
    buyer.client.post('/orders', body),
  ]);

  assert.deepEqual(
    responses.map(response => response.statusCode),
    [201, 201],
  );
  assert.equal(await getWalletBalance(app, buyer), 4500);
});

test('reserves no stock for an unpaid order', async () => {
  const { listing } = await createTestOrder(app, { stock: 1 });

  assert.equal(await getListingStock(app, listing), 1);
});

test('confirms a free order without a payment', async () => {
  const { order } = await createTestOrder(app, {
    kind: 'declutter',
    priceMinor: 0,
  });

  assert.deepEqual([order.status, order.paymentRef], ['paid', null]);
});

test('rejects a repeated idempotency key with other coins', async () => {
  const { listing, buyer } = await createListingAndBuyer(app);
  const body = buildOrder(listing, { coins: 500, idempotencyKey: 'edited' });
  await buyer.client.post('/orders', body);

  const response = await buyer.client.post('/orders', { ...body, coins: 100 });

  assertApiError(response, 409, 'IDEMPOTENCY_KEY_REUSED');
});
