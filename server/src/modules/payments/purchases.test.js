import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '@dandali/dev/testing/client.js';
import {
  getPurchase,
  getWalletBalance,
  startCardPayment,
} from '@dandali/dev/testing/fixtures/payments.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createIsolatedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import {
  createMoneyTestApp,
  createStubPurchase,
} from '@dandali/dev/testing/stubPurchases.js';

const app = await createMoneyTestApp();

const XOF_PRICE = { amountMinor: 45000, currency: 'XOF' };

test('charges a buyer in the currency of their country', async () => {
  const buyer = await createTestUser(app, { country: 'GB' });
  const { id } = await createStubPurchase(app, { buyer, price: XOF_PRICE });

  const payment = await startCardPayment(app, buyer, id);

  assert.deepEqual(await app.context.paymentGateway.getPayment(payment.id), {
    status: 'pending',
    amountMinor: 5877,
    currency: 'GBP',
  });
});

for (const [description, profile, expectedCharge] of [
  [
    'the currency that the buyer chose',
    { currency: 'EUR' },
    { amountMinor: 1840, currency: 'EUR' },
  ],
  [
    'USD if the gateway lacks the currency',
    { country: 'ET' },
    { amountMinor: 2000, currency: 'USD' },
  ],
  [
    'USD if the currency has no rate',
    { country: 'MW' },
    { amountMinor: 2000, currency: 'USD' },
  ],
]) {
  test(`charges in ${description}`, async () => {
    const buyer = await createTestUser(app, profile);

    const { id } = await createStubPurchase(app, { buyer });

    assert.deepEqual(
      (await getPurchase(app, buyer, id)).charge,
      expectedCharge,
    );
  });
}

test('keeps the charge when a rate changes after the purchase is created', async () => {
  const buyer = await createTestUser(app, { country: 'ZM' });
  const { id } = await createStubPurchase(app, { buyer });
  await app.context
    .db('exchangeRates')
    .where({ currency: 'ZMW' })
    .update({ rateMicros: 99000000 });

  const payment = await startCardPayment(app, buyer, id);

  assert.equal(payment.amountMinor, 54000);
});

test('confirms a purchase that coins cover without the gateway', async () => {
  const price = { amountMinor: 400, currency: 'USD' };

  const { buyer, target } = await createStubPurchase(app, {
    price,
    coins: 400,
  });

  assert.equal(target.confirmationCount, 1);
  assert.equal(await getWalletBalance(app, buyer), 100);
});

test('confirms a free purchase in a currency without a rate', async () => {
  const { target } = await createStubPurchase(app, {
    price: { amountMinor: 0, currency: 'MWK' },
  });

  assert.equal(target.confirmationCount, 1);
});

test('rejects a price in a currency without a rate', async () => {
  await assert.rejects(
    createStubPurchase(app, { price: { amountMinor: 100, currency: 'MWK' } }),
    { code: 'CURRENCY_NOT_PAYABLE' },
  );
});

test('rejects a purchase from oneself', async () => {
  const user = await createTestUser(app);

  await assert.rejects(createStubPurchase(app, { buyer: user, payee: user }), {
    code: 'SELF_PURCHASE',
  });
});

test('never overdraws under 50 concurrent spends', async () => {
  const buyer = await createTestUser(app, { coinBalance: 1000 });
  const payee = await createTestUser(app);

  await Promise.allSettled(
    Array.from({ length: 50 }, () =>
      createStubPurchase(app, { buyer, payee, coins: 300 }),
    ),
  );

  assert.equal(await getWalletBalance(app, buyer), 100);
});

test('hides a purchase from other members', async () => {
  const { id } = await createStubPurchase(app);
  const otherUser = await createTestUser(app);

  assertApiError(
    await otherUser.client.get(`/purchases/${id}`),
    404,
    'NOT_FOUND',
  );
});

test('without a gateway', async testContext => {
  const bareApp = await createIsolatedTestApp(testContext, {
    dependencies: { paymentGateway: null },
  });

  await testContext.test('reports card payment as unavailable', async () => {
    const response = await createClient(bareApp).get('/config');

    assert.equal(response.json().isCardPaymentAvailable, false);
  });

  await testContext.test('rejects a purchase that needs a card', async () => {
    await assert.rejects(createStubPurchase(bareApp), {
      code: 'CARD_PAYMENT_UNAVAILABLE',
    });
  });
});
