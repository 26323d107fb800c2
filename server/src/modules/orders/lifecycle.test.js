import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestOrder,
  getTestOrder,
} from '@dandali/dev/testing/fixtures/orders.js';
import {
  getWalletBalance,
  openTestDispute,
  resolveTestDispute,
} from '@dandali/dev/testing/fixtures/payments.js';
import {
  createTestReports,
  setTestModerationStatus,
} from '@dandali/dev/testing/fixtures/safety.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import { DAY_MS } from '../../lib/time.js';

const app = await createSharedTestApp();

/** Creates an order worth 2,000 coins, of which the buyer paid 300 in coins. */
function createSale(status) {
  return createTestOrder(app, { priceMinor: 2000, coins: 300, status });
}

async function getSaleState({ order, buyer, seller }) {
  return {
    status: (await getTestOrder(app, buyer, order)).status,
    buyerCoins: await getWalletBalance(app, buyer),
    sellerCoins: await getWalletBalance(app, seller),
  };
}

/** Runs the periodic tasks `durationMs` after `order` reached its status. */
function runTasksAfter({ order }, durationMs) {
  app.context.clock.setTime(
    Date.parse(order.statusDates[order.status]) + durationMs,
  );
  return runPeriodicTasks(app);
}

function hideListing({ id: targetId }) {
  return createTestReports(app, { targetType: 'listing', targetId });
}

function removeListing({ id: targetId }) {
  return setTestModerationStatus(app, {
    targetType: 'listing',
    targetId,
    moderationStatus: 'removed',
  });
}

test('cancels an order that stays unpaid for 24 hours', async () => {
  const sale = await createSale();

  await runTasksAfter(sale, DAY_MS);

  assert.deepEqual(await getSaleState(sale), {
    status: 'cancelled',
    buyerCoins: 300,
    sellerCoins: 0,
  });
});

test('refunds an order that stays unshipped for 14 days', async () => {
  const sale = await createSale('paid');

  await runTasksAfter(sale, 14 * DAY_MS);

  assert.deepEqual(await getSaleState(sale), {
    status: 'refunded',
    buyerCoins: 300,
    sellerCoins: 0,
  });
});

test('pays the seller 14 days after shipping', async () => {
  const sale = await createSale('shipped');

  await runTasksAfter(sale, 14 * DAY_MS);

  assert.deepEqual(await getSaleState(sale), {
    status: 'delivered',
    buyerCoins: 0,
    sellerCoins: 2000,
  });
});

for (const status of ['paid', 'shipped']) {
  test(`keeps a ${status} order until its 14 days have passed`, async () => {
    const sale = await createSale(status);

    await runTasksAfter(sale, 14 * DAY_MS - 1);

    assert.deepEqual(await getSaleState(sale), {
      status,
      buyerCoins: 0,
      sellerCoins: 0,
    });
  });
}

test('holds a disputed order beyond its timeout', async () => {
  const sale = await createSale('shipped');
  await openTestDispute(app, sale.buyer, sale.order.id);

  await runTasksAfter(sale, 15 * DAY_MS);

  assert.deepEqual(await getSaleState(sale), {
    status: 'shipped',
    buyerCoins: 0,
    sellerCoins: 0,
  });
});

test('rejects a receipt confirmation during a dispute', async () => {
  const { order, buyer } = await createSale('shipped');
  await openTestDispute(app, buyer, order.id);

  const response = await buyer.client.post(
    `/orders/${order.id}/confirm-receipt`,
  );

  assertApiError(response, 409, 'ORDER_DISPUTED');
});

test('rejects a dispute after delivery', async () => {
  const { order, buyer } = await createSale('delivered');

  await assert.rejects(
    openTestDispute(app, buyer, order.id),
    /DISPUTE_NOT_ALLOWED/,
  );
});

for (const [outcome, expectedState] of [
  ['refunded', { status: 'refunded', buyerCoins: 300, sellerCoins: 0 }],
  ['released', { status: 'delivered', buyerCoins: 0, sellerCoins: 2000 }],
]) {
  test(`closes an order whose dispute is ${outcome}`, async () => {
    const sale = await createSale('shipped');
    await openTestDispute(app, sale.buyer, sale.order.id);

    await resolveTestDispute(app, sale.order.id, outcome);

    assert.deepEqual(await getSaleState(sale), expectedState);
  });
}

test('holds the payout for a listing that reports have hidden', async () => {
  const sale = await createSale('shipped');
  await hideListing(sale.listing);

  await runTasksAfter(sale, 14 * DAY_MS);

  assert.deepEqual(await getSaleState(sale), {
    status: 'delivered',
    buyerCoins: 0,
    sellerCoins: 0,
  });
});

test('refunds a held payout when staff remove the listing', async () => {
  const sale = await createSale('shipped');
  await hideListing(sale.listing);
  await runTasksAfter(sale, 14 * DAY_MS);

  await removeListing(sale.listing);

  assert.deepEqual(await getSaleState(sale), {
    status: 'refunded',
    buyerCoins: 300,
    sellerCoins: 0,
  });
});

for (const [status, expectedState] of [
  [undefined, { status: 'cancelled', buyerCoins: 300, sellerCoins: 0 }],
  ['paid', { status: 'refunded', buyerCoins: 300, sellerCoins: 0 }],
  ['shipped', { status: 'refunded', buyerCoins: 300, sellerCoins: 0 }],
  ['delivered', { status: 'delivered', buyerCoins: 0, sellerCoins: 2000 }],
]) {
  test(`leaves an order that was ${status ?? 'unpaid'} ${expectedState.status} when staff remove its listing`, async () => {
    const sale = await createSale(status);

    await removeListing(sale.listing);

    assert.deepEqual(await getSaleState(sale), expectedState);
  });
}
