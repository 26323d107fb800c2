import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestListing } from '@dandali/dev/testing/fixtures/listings.js';
import {
  buildOrder,
  getTestOrder,
} from '@dandali/dev/testing/fixtures/orders.js';
import {
  completeCardPayment,
  startCardPayment,
} from '@dandali/dev/testing/fixtures/payments.js';
import {
  createTestReports,
  decideTestCase,
} from '@dandali/dev/testing/fixtures/safety.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { waitUntilBlocked } from '@dandali/dev/testing/locks.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { lockListings } from '../listings/stock.js';

const app = await createSharedTestApp();
const { db } = app.context;

/** Creates an unpaid order of two listings. `removeListing` removes the one that `lockOrder` locks last. */
async function createOrderWithReportedListing() {
  const { listing, seller } = await createTestListing(app);
  const { listing: otherListing } = await createTestListing(app, { seller });
  const listingIds = [listing.id, otherListing.id].sort();
  const buyer = await createTestUser(app);
  const items = listingIds.map(listingId => ({ listingId, qty: 1 }));
  const order = await callApi(
    app,
    buyer,
    'POST',
    '/orders',
    buildOrder(listing, { items }),
  );
  const target = { targetType: 'listing', targetId: listingIds[1] };
  await createTestReports(app, { ...target, reporterCount: 1 });
  const removeListing = () =>
    decideTestCase(app, { ...target, outcome: 'removed' });
  return { order, buyer, listingIds, removeListing };
}

test('a removal that waits for the first listing of an order holds no lock on the second', async () => {
  const { order, buyer, listingIds, removeListing } =
    await createOrderWithReportedListing();
  let removal;

  // Interleaves the removal between the two row locks of lockOrder. NOWAIT fails where they would deadlock.
  await db.transaction(async trx => {
    await lockListings(trx, [listingIds[0]]);
    removal = removeListing();
    await waitUntilBlocked(db);
    await lockListings(trx, [listingIds[1]]).noWait();
  });
  await removal;

  assert.equal(
    (await getTestOrder(app, buyer, order)).cancellationReason,
    'listing_removed',
  );
});

test('refunds a payment that succeeds while its listing is being removed', async () => {
  const { order, buyer, removeListing } =
    await createOrderWithReportedListing();
  const payment = await startCardPayment(app, buyer, order.id);

  await Promise.all([removeListing(), completeCardPayment(app, payment)]);

  assert.equal((await db('refunds').where({ id: payment.id })).length, 1);
});
