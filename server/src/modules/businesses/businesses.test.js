import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildBusiness,
  createTestBusiness,
} from '@dandali/dev/testing/fixtures/businesses.js';
import { createTestListing } from '@dandali/dev/testing/fixtures/listings.js';
import { uploadTestImage } from '@dandali/dev/testing/fixtures/media.js';
import { createTestReports } from '@dandali/dev/testing/fixtures/safety.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const viewer = await createTestUser(app);

function searchBusinesses(query, user = viewer) {
  return user.client.get(`/businesses?${new URLSearchParams(query)}`);
}

test('enabling the seller role creates an unnamed draft in the country of the member', async () => {
  const owner = await createTestUser(app, { country: 'GH', roles: ['seller'] });

  const response = await owner.client.get('/me/business');

  const { name, country, published } = response.json();
  assert.deepEqual([name, country, published], ['', 'GH', false]);
});

test('enabling the seller role again keeps the business', async () => {
  const { business, owner } = await createTestBusiness(app);

  await owner.client.put('/me/roles/seller');

  assert.deepEqual((await owner.client.get('/me/business')).json(), business);
});

test('requires the seller role to edit a business', async () => {
  const response = await viewer.client.put('/me/business', buildBusiness());

  assertApiError(response, 403, 'ROLE_REQUIRED');
});

test('saves a draft without a category or description', async () => {
  const owner = await createTestUser(app, { roles: ['seller'] });

  const response = await owner.client.put('/me/business', {
    name: 'Kente House',
    country: 'GH',
    published: false,
  });

  assert.equal(response.json().name, 'Kente House');
});

test('rejects publishing without a category and description', async () => {
  const owner = await createTestUser(app, { roles: ['seller'] });

  const response = await owner.client.put(
    '/me/business',
    buildBusiness({ category: null, description: ' ' }),
  );

  assert.deepEqual(response.json().details.fields, [
    { path: 'category', code: 'REQUIRED' },
    { path: 'description', code: 'REQUIRED' },
  ]);
});

test('rejects a logo that another member uploaded', async () => {
  const { owner } = await createTestBusiness(app);
  const image = await uploadTestImage(app, viewer);

  const response = await owner.client.put(
    '/me/business',
    buildBusiness({ logoUrl: image.url }),
  );

  assertApiError(response, 422, 'MEDIA_INVALID');
});

test('omits a draft from the directory, also for its owner', async () => {
  const { owner } = await createTestBusiness(app, {
    country: 'TG',
    published: false,
  });

  const response = await searchBusinesses({ country: 'TG' }, owner);

  assert.deepEqual(getItemIds(response), []);
});

test('finds a business by a transliterated name and a city prefix', async () => {
  const { business } = await createTestBusiness(app, {
    name: 'Ɗanƙoli Traders',
    city: 'Kano',
  });

  const response = await searchBusinesses({ q: 'dankoli kan' });

  assert.deepEqual(getItemIds(response), [business.id]);
});

test('combines the category and country filters', async () => {
  const filters = { category: 'food', country: 'RW' };
  const { business } = await createTestBusiness(app, filters);
  await createTestBusiness(app, { ...filters, category: 'crafts' });
  await createTestBusiness(app, { ...filters, country: 'UG' });

  assert.deepEqual(getItemIds(await searchBusinesses(filters)), [business.id]);
});

test('hides the profile of a draft from other members', async () => {
  const { business } = await createTestBusiness(app, { published: false });

  const response = await viewer.client.get(`/businesses/${business.id}`);

  assertApiError(response, 404, 'NOT_FOUND');
});

test('hides a business after three reports', async () => {
  const { business } = await createTestBusiness(app, { country: 'BJ' });

  await createTestReports(app, {
    targetType: 'business',
    targetId: business.id,
  });

  assert.deepEqual(getItemIds(await searchBusinesses({ country: 'BJ' })), []);
});

test('groups the listings of a profile by kind, four to a section', async () => {
  const { business, owner } = await createTestBusiness(app);
  await createTestListing(app, { seller: owner, kind: 'service' });
  for (let index = 0; index < 5; index += 1) {
    await createTestListing(app, { seller: owner, kind: 'product' });
  }

  const response = await viewer.client.get(`/businesses/${business.id}`);

  assert.deepEqual(
    response
      .json()
      .sections.map(({ kind, listings, hasMore }) => [
        kind,
        listings.length,
        hasMore,
      ]),
    [
      ['service', 1, false],
      ['product', 4, true],
    ],
  );
});
