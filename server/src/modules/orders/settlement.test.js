import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestListing,
  getListingStock,
} from '@dandali/dev/testing/fixtures/listings.js';
import {
  buildOrder,
  createTestOrder,
  getTestOrder,
} from '@dandali/dev/testing/fixtures/orders.js';
import {
  completeCardPayment,
  getWalletBalance,
  payByCard,
  sendPaymentWebhook,
  startCardPayment,
} from '@dandali/dev/testing/fixtures/payments.js';
import {
  callApi,
  runPeriodicTasks,
} from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { findMoneyInvariantViolations } from '../payments/invariants.js';

const app = await createSharedTestApp();

async function startOrderPayment(options) {
  const result = await createTestOrder(app, options);
  return {
    ...result,
    payment: await startCardPayment(app, result.buyer, result.order.id),
  };
}

async function getOutcome({ buyer, order }) {
  const { status, cancellationReason, purchase } = await getTestOrder(
    app,
    buyer,
    order,
  );
  return {
    status,
    cancellationReason,
    confirmedRefundCount: purchase.refunds.filter(refund => refund.isConfirmed)
      .length,
    coinBalance: await getWalletBalance(app, buyer),
  };
}

// At the sample rates (605 XOF and 0.79 GBP per USD), 7,500 XOF is 12.3966 USD.
async function startCrossCurrencyPayment() {
  const buyer = await createTestUser(app, { country: 'GB', coinBalance: 300 });
  return startOrderPayment({
    buyer,
    coins: 300,
    priceMinor: 7500,
    currency: 'XOF',
  });
}

test('50 buyers paying concurrently for one item give one paid order and 49 refunds, coins included', async () => {
  const { listing } = await createTestListing(app, { stock: 1 });
  const attempts = await Promise.all(
    Array.from({ length: 50 }, () =>
      startOrderPayment({ listing, coins: 400 }),
    ),
  );

  await Promise.all(
    attempts.map(({ payment }) => completeCardPayment(app, payment)),
  );
  await runPeriodicTasks(app);

  const outcomes = await Promise.all(attempts.map(getOutcome));
  assert.deepEqual(
    outcomes.filter(({ status }) => status === 'paid'),
    [
      {
        status: 'paid',
        cancellationReason: null,
        confirmedRefundCount: 0,
        coinBalance: 0,
      },
    ],
  );
  assert.deepEqual(
    outcomes.filter(({ status }) => status !== 'paid'),
    Array(49).fill({
      status: 'cancelled',
      cancellationReason: 'sold_out',
      confirmedRefundCount: 1,
      coinBalance: 400,
    }),
  );
  assert.equal(await getListingStock(app, listing), 0);
  assert.deepEqual(await findMoneyInvariantViolations(app.context.db), []);
});

test('charges a GBP buyer of an XOF item the remainder after coins, rounded up', async () => {
  const { payment } = await startCrossCurrencyPayment();

  assert.deepEqual([payment.amountMinor, payment.currency], [743, 'GBP']);
});

test('refunds a GBP buyer of an XOF item the original charge and coins', async () => {
  const { order, buyer, payment } = await startCrossCurrencyPayment();
  await completeCardPayment(app, payment);

  const response = await buyer.client.post(`/orders/${order.id}/cancel`);

  const [refund] = response.json().purchase.refunds;
  assert.deepEqual([refund.amountMinor, refund.currency], [743, 'GBP']);
  assert.equal(await getWalletBalance(app, buyer), 300);
});

test('pays the seller of an XOF item its value in coins, rounded down', async () => {
  const { order, buyer, seller, payment } = await startCrossCurrencyPayment();
  await completeCardPayment(app, payment);
  await seller.client.post(`/orders/${order.id}/ship`, {});

  await buyer.client.post(`/orders/${order.id}/confirm-receipt`);

  assert.equal(await getWalletBalance(app, seller), 1239);
});

test('takes stock once for a repeated webhook', async () => {
  const { listing, payment } = await startOrderPayment({ stock: 5, qty: 2 });
  await completeCardPayment(app, payment);

  await sendPaymentWebhook(app, payment);

  assert.equal(await getListingStock(app, listing), 3);
});

test('marks a listing as sold when its last item is paid for', async () => {
  const { listing, buyer } = await createTestOrder(app, {
    stock: 1,
    status: 'paid',
  });

  const response = await buyer.client.get(`/listings/${listing.id}`);

  assert.equal(response.json().status, 'sold');
});

test('takes no stock when one line of an order has sold out', async () => {
  const { listing, seller } = await createTestListing(app, { stock: 4 });
  const { listing: soldListing } = await createTestOrder(app, {
    seller,
    stock: 1,
    status: 'paid',
  });
  const buyer = await createTestUser(app);
  const items = [listing, soldListing].map(({ id }) => ({
    listingId: id,
    qty: 1,
  }));
  const order = await callApi(
    app,
    buyer,
    'POST',
    '/orders',
    buildOrder(listing, { items }),
  );

  await payByCard(app, buyer, order.id);

  assert.equal(await getListingStock(app, listing), 4);
});

test('leaves an order in pending_payment after a failed payment', async () => {
  const { order, buyer } = await createTestOrder(app);

  await payByCard(app, buyer, order.id, 'failed');

  assert.equal(
    (await getTestOrder(app, buyer, order)).status,
    'pending_payment',
  );
});

for (const [description, cancellationReason, changeState] of [
  [
    'the order has timed out',
    'payment_timeout',
    ({ order }) => app.context.clock.setTime(order.dueAt),
  ],
  [
    'the buyer has cancelled',
    'buyer_request',
    ({ order, buyer }) => buyer.client.post(`/orders/${order.id}/cancel`),
  ],
  [
    'the listing is deleted',
    'listing_unavailable',
    ({ listing, seller }) => seller.client.delete(`/listings/${listing.id}`),
  ],
]) {
  test(`refunds a payment that succeeds after ${description}`, async () => {
    const attempt = await startOrderPayment({ coins: 100 });
    await changeState(attempt);

    await completeCardPayment(app, attempt.payment);
    await runPeriodicTasks(app);

    assert.deepEqual(await getOutcome(attempt), {
      status: 'cancelled',
      cancellationReason,
      confirmedRefundCount: 1,
      coinBalance: 100,
    });
  });
}
