import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getListingStock } from '@dandali/dev/testing/fixtures/listings.js';
import { listInboxTypes } from '@dandali/dev/testing/fixtures/notifications.js';
import {
  createTestOrder,
  getTestOrder,
} from '@dandali/dev/testing/fixtures/orders.js';
import { getWalletBalance } from '@dandali/dev/testing/fixtures/payments.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();

test('hides an order from a third member', async () => {
  const { order } = await createTestOrder(app, { status: 'paid' });
  const otherUser = await createTestUser(app);

  const response = await otherUser.client.get(`/orders/${order.id}`);

  assertApiError(response, 404, 'NOT_FOUND');
});

test('hides an unpaid order from the seller', async () => {
  const { order, seller } = await createTestOrder(app);

  const response = await seller.client.get(`/orders/${order.id}`);

  assertApiError(response, 404, 'NOT_FOUND');
});

test("lists only paid orders in the seller's list", async () => {
  const { order, seller } = await createTestOrder(app, { status: 'paid' });
  await createTestOrder(app, { seller });

  const response = await seller.client.get('/orders?role=seller');

  assert.deepEqual(getItemIds(response), [order.id]);
});

test("filters the buyer's orders by group", async () => {
  const { order, buyer } = await createTestOrder(app, { status: 'delivered' });
  await createTestOrder(app, { buyer });

  const response = await buyer.client.get('/orders?group=closed');

  assert.deepEqual(getItemIds(response), [order.id]);
});

test('keeps an order visible after a block', async () => {
  const { order, buyer, seller } = await createTestOrder(app, {
    status: 'paid',
  });
  await seller.client.put(`/me/blocks/${buyer.id}`);

  const response = await buyer.client.get('/orders');

  assert.deepEqual(getItemIds(response), [order.id]);
});

test('keeps the ordered price after the listing is edited', async () => {
  const { order, buyer, seller, listing } = await createTestOrder(app, {
    priceMinor: 2000,
  });

  await seller.client.patch(`/listings/${listing.id}`, { priceMinor: 9000 });

  assert.equal(
    (await getTestOrder(app, buyer, order)).items[0].priceMinor,
    2000,
  );
});

test('notifies the seller of a paid order', async () => {
  const { seller } = await createTestOrder(app, { status: 'paid' });

  assert.deepEqual(await listInboxTypes(app, seller), ['order_received']);
});

for (const [fulfilment, expectedType] of [
  ['delivery', 'order_shipped'],
  ['pickup', 'order_handed_over'],
]) {
  test(`notifies the buyer when a ${fulfilment} order is shipped`, async () => {
    const { buyer } = await createTestOrder(app, {
      fulfilment,
      status: 'shipped',
    });

    assert.deepEqual(await listInboxTypes(app, buyer), [expectedType]);
  });
}

test('changes only the tracking note when an order is shipped again', async () => {
  const { order, buyer, seller } = await createTestOrder(app, {
    status: 'shipped',
  });

  await seller.client.post(`/orders/${order.id}/ship`, {
    trackingNote: 'Waybill 4471',
  });

  assert.deepEqual(await getTestOrder(app, buyer, order), {
    ...order,
    trackingNote: 'Waybill 4471',
  });
});

for (const [role, action] of [
  ['buyer', 'ship'],
  ['seller', 'confirm-receipt'],
]) {
  test(`rejects ${action} from the ${role}`, async () => {
    const { order, [role]: user } = await createTestOrder(app, {
      status: 'shipped',
    });

    const response = await user.client.post(
      `/orders/${order.id}/${action}`,
      {},
    );

    assertApiError(response, 403, 'ROLE_REQUIRED');
  });
}

for (const role of ['buyer', 'seller']) {
  test(`refunds a paid order that the ${role} cancels`, async () => {
    const { order, [role]: user } = await createTestOrder(app, {
      status: 'paid',
    });

    const { status, purchase } = (
      await user.client.post(`/orders/${order.id}/cancel`)
    ).json();

    assert.deepEqual([status, purchase.status], ['refunded', 'refunded']);
  });

  test(`rejects the ${role}'s cancellation after shipping`, async () => {
    const { order, [role]: user } = await createTestOrder(app, {
      status: 'shipped',
    });

    const response = await user.client.post(`/orders/${order.id}/cancel`);

    assertApiError(response, 409, 'INVALID_TRANSITION');
  });
}

test('returns the coins of a cancelled unpaid order', async () => {
  const { order, buyer } = await createTestOrder(app, { coins: 300 });

  await buyer.client.post(`/orders/${order.id}/cancel`);

  assert.equal(await getWalletBalance(app, buyer), 300);
});

test('restocks once when both sides cancel at the same time', async () => {
  const { order, buyer, seller, listing } = await createTestOrder(app, {
    stock: 5,
    qty: 2,
    status: 'paid',
  });

  await Promise.all(
    [buyer, seller].map(user => user.client.post(`/orders/${order.id}/cancel`)),
  );

  assert.equal(await getListingStock(app, listing), 5);
});

test('refunds a Declutter order whose item was relisted', async () => {
  const { order, seller, listing } = await createTestOrder(app, {
    kind: 'declutter',
    status: 'paid',
  });
  await seller.client.patch(`/listings/${listing.id}`, { stock: 1 });

  const response = await seller.client.post(`/orders/${order.id}/cancel`);

  assert.equal(response.json().status, 'refunded');
});

test('accepts only one of a concurrent shipment and cancellation', async () => {
  const { order, buyer, seller } = await createTestOrder(app, {
    status: 'paid',
  });

  const responses = await Promise.all([
    seller.client.post(`/orders/${order.id}/ship`, {}),
    buyer.client.post(`/orders/${order.id}/cancel`),
  ]);

  assert.deepEqual(
    responses.map(response => response.statusCode).sort(),
    [200, 409],
  );
});

test('withholds the address of a refunded order from the seller', async () => {
  const { order, buyer, seller } = await createTestOrder(app, {
    status: 'paid',
  });

  await buyer.client.post(`/orders/${order.id}/cancel`);

  assert.equal((await getTestOrder(app, seller, order)).address, null);
});

test('rejects a receipt confirmation before shipping', async () => {
  const { order, buyer } = await createTestOrder(app, { status: 'paid' });

  const response = await buyer.client.post(
    `/orders/${order.id}/confirm-receipt`,
  );

  assertApiError(response, 409, 'INVALID_TRANSITION');
});

test('pays the seller once for a repeated receipt confirmation', async () => {
  const { order, buyer, seller } = await createTestOrder(app, {
    priceMinor: 2000,
    deliveryFeeMinor: 500,
    status: 'delivered',
  });

  await buyer.client.post(`/orders/${order.id}/confirm-receipt`);

  assert.equal(await getWalletBalance(app, seller), 2500);
});

test('opens one direct thread for both sides of an order', async () => {
  const { order, buyer, seller } = await createTestOrder(app, {
    status: 'paid',
  });
  const body = { reason: 'order', sourceId: order.id };

  const buyerThread = await callApi(
    app,
    buyer,
    'POST',
    '/direct-threads',
    body,
  );
  const sellerThread = await callApi(
    app,
    seller,
    'POST',
    '/direct-threads',
    body,
  );

  assert.equal(buyerThread.id, sellerThread.id);
});
