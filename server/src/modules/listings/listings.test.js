import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTestBusiness } from '@dandali/dev/testing/fixtures/businesses.js';
import {
  createTestListing,
  createTestSeller,
} from '@dandali/dev/testing/fixtures/listings.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';
import { saveExchangeRates } from '../payments/rates.js';
import { refreshListingSortPrices } from './sortPrices.js';

const app = await createSharedTestApp();
const viewer = await createTestUser(app);

/** Returns a word that only the calling test's listings contain. */
function generateSearchTerm() {
  return randomUUID().replaceAll('-', '');
}

async function createListingId(overrides) {
  return (await createTestListing(app, overrides)).listing.id;
}

for (const [column, value] of [
  ['kind', 'declutter'],
  ['category', 'music'],
  ['country', 'SN'],
]) {
  test(`filters listings by ${column}`, async () => {
    const title = generateSearchTerm();
    await createTestListing(app, { title });
    const matchingId = await createListingId({ title, [column]: value });

    const response = await viewer.client.get(
      `/listings?q=${title}&${column}=${value}`,
    );

    assert.deepEqual(getItemIds(response), [matchingId]);
  });
}

test('sorts prices by their value across currencies', async () => {
  const title = generateSearchTerm();
  const twentyDollarId = await createListingId({
    title,
    priceMinor: 2000,
    currency: 'USD',
  });
  const tenDollarId = await createListingId({
    title,
    priceMinor: 1550000,
    currency: 'NGN',
  });

  const response = await viewer.client.get(
    `/listings?q=${title}&sort=price_asc`,
  );

  assert.deepEqual(getItemIds(response), [tenDollarId, twentyDollarId]);
});

test('sorts by the new value after an exchange rate changes', async () => {
  const { context } = app;
  const title = generateSearchTerm();
  await saveExchangeRates(context, context.db, { CHF: 1000000 });
  const francId = await createListingId({
    title,
    priceMinor: 3000,
    currency: 'CHF',
  });
  const dollarId = await createListingId({
    title,
    priceMinor: 2000,
    currency: 'USD',
  });
  await saveExchangeRates(context, context.db, { CHF: 2000000 });

  await refreshListingSortPrices(context);

  const response = await viewer.client.get(
    `/listings?q=${title}&sort=price_asc`,
  );
  assert.deepEqual(getItemIds(response), [francId, dollarId]);
});

test('pages through equal prices without a gap or a repeat', async () => {
  const title = generateSearchTerm();
  const seller = await createTestSeller(app);
  const listingIds = await Promise.all(
    Array.from({ length: 21 }, () => createListingId({ title, seller })),
  );
  const path = `/listings?q=${title}&sort=price_asc`;

  const firstPage = await viewer.client.get(path);
  const secondPage = await viewer.client.get(
    `${path}&cursor=${firstPage.json().nextCursor}`,
  );

  assert.deepEqual(
    [...getItemIds(firstPage), ...getItemIds(secondPage)],
    listingIds.sort(),
  );
});

test('offers matching businesses with a search', async () => {
  const name = generateSearchTerm();
  const { business } = await createTestBusiness(app, { name });

  const response = await viewer.client.get(`/listings?q=${name}`);

  assert.deepEqual(
    response.json().businesses.map(({ id }) => id),
    [business.id],
  );
});

test('relates a product to the others of its category', async () => {
  const relatedId = await createListingId({ category: 'beauty' });
  const listingId = await createListingId({ category: 'beauty' });

  const response = await viewer.client.get(`/listings/${listingId}`);

  assert.deepEqual(
    response.json().relatedListings.map(({ id }) => id),
    [relatedId],
  );
});

test('shows a service with its published business', async () => {
  const { business, owner } = await createTestBusiness(app);
  const listingId = await createListingId({ kind: 'service', seller: owner });

  const response = await viewer.client.get(`/listings/${listingId}`);

  assert.equal(response.json().business.id, business.id);
});

test('hides the service of a draft business', async () => {
  const listingId = await createListingId({ kind: 'service' });

  const response = await viewer.client.get(`/listings/${listingId}`);

  assertApiError(response, 404, 'NOT_FOUND');
});

test('hides a listing that its seller has hidden', async () => {
  const { listing, seller } = await createTestListing(app);
  await seller.client.patch(`/listings/${listing.id}`, { status: 'hidden' });

  const response = await viewer.client.get(`/listings/${listing.id}`);

  assertApiError(response, 404, 'NOT_FOUND');
});

test('hides a listing from a member whom its seller has blocked', async () => {
  const { listing, seller } = await createTestListing(app);
  await seller.client.put(`/me/blocks/${viewer.id}`);

  const response = await viewer.client.get(`/listings/${listing.id}`);

  assertApiError(response, 404, 'NOT_FOUND');
});
