import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '@dandali/dev/testing/fixtures/businesses.js';
import {
  addToCart,
  createListingAndBuyer,
  createTestOrder,
} from '@dandali/dev/testing/fixtures/orders.js';
import { createTestListing } from '@dandali/dev/testing/fixtures/listings.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();

async function createCartWithDeletedListing() {
  const { listing, seller, buyer } = await createListingAndBuyer(app);
  await addToCart(app, buyer, listing);
  await seller.client.delete(`/listings/${listing.id}`);
  return buyer;
}

test('replaces the quantity of an item that is already in the cart', async () => {
  const { listing, buyer } = await createListingAndBuyer(app, { stock: 5 });
  await addToCart(app, buyer, listing, 2);

  const cart = await addToCart(app, buyer, listing, 3);

  assert.deepEqual(
    cart.items.map(item => item.qty),
    [3],
  );
});

for (const [qty, expectedStatus, expectedCode] of [
  [0, 400, 'VALIDATION_FAILED'],
  [1.5, 400, 'VALIDATION_FAILED'],
  [3, 422, 'INSUFFICIENT_STOCK'],
]) {
  test(`rejects a cart quantity of ${qty} for a stock of 2`, async () => {
    const { listing, buyer } = await createListingAndBuyer(app, { stock: 2 });

    const response = await buyer.client.put(`/cart/items/${listing.id}`, {
      qty,
    });

    assertApiError(response, expectedStatus, expectedCode);
  });
}

test('rejects a service in the cart', async () => {
  const { owner } = await createTestBusiness(app);
  const { listing, buyer } = await createListingAndBuyer(app, {
    kind: 'service',
    seller: owner,
  });

  const response = await buyer.client.put(`/cart/items/${listing.id}`, {
    qty: 1,
  });

  assertApiError(response, 422, 'LISTING_UNAVAILABLE');
});

test('keeps a sold-out item in the cart with its stock', async () => {
  const { listing, buyer } = await createListingAndBuyer(app);
  await addToCart(app, buyer, listing);
  await createTestOrder(app, { listing, status: 'paid' });

  const response = await buyer.client.get('/cart');

  assert.deepEqual(
    response.json().items.map(item => item.stock),
    [0],
  );
});

test('counts a deleted listing in the cart without showing it', async () => {
  const buyer = await createCartWithDeletedListing();

  const cart = (await buyer.client.get('/cart')).json();

  assert.deepEqual([cart.items, cart.unavailableCount], [[], 1]);
});

test('removes only the unavailable items from the cart', async () => {
  const buyer = await createCartWithDeletedListing();
  await addToCart(app, buyer, (await createTestListing(app)).listing);

  const cart = (await buyer.client.delete('/cart/unavailable-items')).json();

  assert.deepEqual([cart.items.length, cart.unavailableCount], [1, 0]);
});

test('removes the ordered items from the cart', async () => {
  const { listing, buyer } = await createListingAndBuyer(app);
  const { listing: otherListing } = await createTestListing(app);
  await addToCart(app, buyer, listing);
  await addToCart(app, buyer, otherListing);

  await createTestOrder(app, { listing, buyer });

  assert.deepEqual(getItemIds(await buyer.client.get('/cart')), [
    otherListing.id,
  ]);
});

test('the account lists the available items of the cart', async () => {
  const buyer = await createCartWithDeletedListing();
  const { listing } = await createTestListing(app);
  await addToCart(app, buyer, listing);

  const response = await buyer.client.get('/me');

  assert.deepEqual(response.json().cartListingIds, [listing.id]);
});
