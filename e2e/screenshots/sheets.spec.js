// The sheets that no feature's spec opens.
import { createTestListing } from '@dandali/dev/testing/fixtures/listings.js';
import { uploadTestPhoto } from '@dandali/dev/testing/fixtures/media.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { openScreen } from '../support/actions.js';
import { captureSheet } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ workerName: 'screens' });

test('language and currency sheets', async ({ app, openApp }) => {
  const page = await openApp(await createTestUser(app));
  await openScreen(page, 'Settings');
  await captureSheet(page, /^Language/, 'sheets/language');
  await captureSheet(page, /^Currency/, 'sheets/currency');
});

test('profile photo sheet', async ({ app, openApp }) => {
  const page = await openApp(await createTestUser(app));
  await openScreen(page, 'ProfileEditor');
  await captureSheet(page, /^Add a photo/, 'sheets/profile-photo');
});

test('listing photo sheets', async ({ app, openApp }) => {
  const seller = await createTestUser(app, { roles: ['seller'] });
  const { url } = await uploadTestPhoto(app, seller);
  const { listing } = await createTestListing(app, { seller, images: [url] });
  const page = await openApp(seller);
  await openScreen(page, 'ListingEditor', { listingId: listing.id });
  await captureSheet(page, 'Add photos', 'sheets/listing-photo-source');
  await captureSheet(page, 'Edit photo 1', 'sheets/listing-photo');
});

test('dispute sheet', async ({ app, openApp }) => {
  const { order, buyer } = await createTestOrder(app, { status: 'shipped' });
  const page = await openApp(buyer);
  await openScreen(page, 'Order', { orderId: order.id });
  await captureSheet(page, /^Report a problem/, 'sheets/dispute');
});
