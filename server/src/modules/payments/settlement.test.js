import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '@dandali/dev/testing/client.js';
import {
  completeCardPayment,
  getPurchase,
  getWalletBalance,
  loseNextGatewayReply,
  payByCard,
  sendPaymentWebhook,
  startCardPayment,
  updateGatewayPayment,
} from '@dandali/dev/testing/fixtures/payments.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import { assertApiError } from '@dandali/dev/testing/serverTest.js';
import {
  cancelStubPurchase,
  createMoneyTestApp,
  createPaidStubPurchase,
  createStubPurchase,
} from '@dandali/dev/testing/stubPurchases.js';
import { DAY_MS } from '../../lib/time.js';

const app = await createMoneyTestApp();

test('confirms once under repeated concurrent webhooks', async () => {
  const { id, buyer, target } = await createStubPurchase(app);
  const payment = await startCardPayment(app, buyer, id);

  await Promise.all(
    Array.from({ length: 10 }, () => completeCardPayment(app, payment)),
  );

  assert.equal(target.confirmationCount, 1);
  assert.deepEqual((await getPurchase(app, buyer, id)).refunds, []);
});

test('ignores a webhook for a payment that the gateway reports as pending', async () => {
  const { id, buyer } = await createStubPurchase(app);

  await sendPaymentWebhook(app, await startCardPayment(app, buyer, id));

  assert.equal((await getPurchase(app, buyer, id)).status, 'unpaid');
});

test('acknowledges a webhook for an unknown reference', async () => {
  await assert.doesNotReject(sendPaymentWebhook(app, { id: 'other-shop-17' }));
});

test('rejects an unsigned webhook', async () => {
  const response = await createClient(app).post('/payments/webhook', {});

  assertApiError(response, 401, 'UNAUTHORIZED');
});

test('settles on the return from checkout without a webhook', async () => {
  const { id, buyer } = await createStubPurchase(app);
  const payment = await startCardPayment(app, buyer, id);
  updateGatewayPayment(app, payment, { status: 'succeeded' });

  const response = await buyer.client.post(`/purchases/${id}/verify`);

  assert.equal(response.json().status, 'paid');
});

test('serves the return URL without a session', async () => {
  const { id, buyer } = await createStubPurchase(app);
  const { returnUrl } = await startCardPayment(app, buyer, id);

  const response = await createClient(app).get(returnUrl);

  assert.equal(response.body, 'You can now go back to Dandali.');
});

test('settles by polling without a webhook', async () => {
  const { id, buyer } = await createStubPurchase(app);
  const payment = await startCardPayment(app, buyer, id);
  updateGatewayPayment(app, payment, { status: 'succeeded' });

  await runPeriodicTasks(app);

  assert.equal((await getPurchase(app, buyer, id)).status, 'paid');
});

test('stops polling a payment after seven days', async () => {
  const { id, buyer } = await createStubPurchase(app);
  await startCardPayment(app, buyer, id);
  app.context.clock.advanceTime(8 * DAY_MS);

  await runPeriodicTasks(app);

  assert.equal((await getPurchase(app, buyer, id)).paymentStatus, 'abandoned');
});

test('leaves a payment pending when the reply of the gateway is lost', async () => {
  const { id, buyer } = await createStubPurchase(app);
  await startCardPayment(app, buyer, id);
  loseNextGatewayReply(app, 'getPayment');

  const response = await buyer.client.post(`/purchases/${id}/verify`);

  assertApiError(response, 503, 'GATEWAY_UNAVAILABLE');
  assert.equal((await getPurchase(app, buyer, id)).paymentStatus, 'pending');
});

test('reuses the payment whose checkout reply was lost', async () => {
  const { id, buyer } = await createStubPurchase(app);
  loseNextGatewayReply(app, 'createCheckout');
  await assert.rejects(startCardPayment(app, buyer, id), /GATEWAY_UNAVAILABLE/);

  await startCardPayment(app, buyer, id);

  const payments = await app.context.db('payments').where({ purchaseId: id });
  assert.equal(payments.length, 1);
});

test('opens one checkout for concurrent requests', async () => {
  const { id, buyer } = await createStubPurchase(app);

  const payments = await Promise.all(
    Array.from({ length: 5 }, () => startCardPayment(app, buyer, id)),
  );

  assert.equal(new Set(payments.map(payment => payment.id)).size, 1);
});

test('accepts a new payment after a failure', async () => {
  const { id, buyer } = await createStubPurchase(app);
  await payByCard(app, buyer, id, 'failed');

  const payment = await payByCard(app, buyer, id);

  assert.equal((await getPurchase(app, buyer, id)).paymentId, payment.id);
});

test('refunds a failed payment that succeeds after the purchase was paid', async () => {
  const { id, buyer } = await createStubPurchase(app);
  const latePayment = await payByCard(app, buyer, id, 'failed');
  await payByCard(app, buyer, id);

  await completeCardPayment(app, latePayment);

  const { status, refunds } = await getPurchase(app, buyer, id);
  assert.equal(status, 'paid');
  assert.deepEqual(refunds, [
    {
      id: latePayment.id,
      amountMinor: 3100000,
      currency: 'NGN',
      isConfirmed: true,
    },
  ]);
});

test('refunds a payment that succeeds after cancellation', async () => {
  const { id, buyer } = await createStubPurchase(app);
  const payment = await startCardPayment(app, buyer, id);
  await cancelStubPurchase(app, id);

  await completeCardPayment(app, payment);

  const { status, refunds } = await getPurchase(app, buyer, id);
  assert.deepEqual([status, refunds.length], ['cancelled', 1]);
});

test('refunds card and coins when the feature rejects confirmation', async () => {
  const { id, buyer, target } = await createStubPurchase(app, { coins: 300 });
  target.isSoldOut = true;

  await payByCard(app, buyer, id);

  assert.equal((await getPurchase(app, buyer, id)).refunds.length, 1);
  assert.equal(await getWalletBalance(app, buyer), 500);
});

for (const changes of [{ amountMinor: 100 }, { currency: 'UGX' }]) {
  test(`refunds a payment with a different ${Object.keys(changes)}`, async () => {
    const { id, buyer } = await createStubPurchase(app);
    const payment = await startCardPayment(app, buyer, id);
    updateGatewayPayment(app, payment, changes);

    await completeCardPayment(app, payment);

    const { status, refunds } = await getPurchase(app, buyer, id);
    assert.deepEqual([status, refunds.length], ['unpaid', 1]);
  });
}

test('rejects a checkout for a paid purchase', async () => {
  const { id, buyer } = await createPaidStubPurchase(app);

  const response = await buyer.client.post(`/purchases/${id}/payments`);

  assertApiError(response, 409, 'PURCHASE_NOT_PAYABLE');
});

test('rejects a checkout for an expired purchase', async () => {
  const { id, buyer } = await createStubPurchase(app);
  app.context.clock.advanceTime(DAY_MS);

  const response = await buyer.client.post(`/purchases/${id}/payments`);

  assertApiError(response, 409, 'PURCHASE_NOT_PAYABLE');
});

test('rejects a checkout by anyone but the buyer', async () => {
  const { id, payee } = await createStubPurchase(app);

  const response = await payee.client.post(`/purchases/${id}/payments`);

  assertApiError(response, 404, 'NOT_FOUND');
});
