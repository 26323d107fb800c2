import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';
import {
  createPaidStubPurchase,
  createStubPurchase,
  scheduleStubPayout,
} from '@dandali/dev/testing/stubPurchases.js';

const app = await createSharedTestApp();

test('names the referee in a referral entry', async () => {
  const referrer = await createTestUser(app);
  await createTestUser(app, {
    name: 'Tunde Bakare',
    referrerId: referrer.id,
    deviceId: 'referee-device',
  });

  const [entry] = (await referrer.client.get('/wallet')).json().items;

  assert.deepEqual(
    [entry.reason, entry.delta, entry.counterparty.name],
    ['referral', 100, 'Tunde Bakare'],
  );
});

test('counts a paid purchase as unreleased earnings, outside the balance', async () => {
  const { payee } = await createPaidStubPurchase(app);

  const { balance, unreleasedCoins } = (
    await payee.client.get('/wallet')
  ).json();

  assert.deepEqual([balance, unreleasedCoins], [0, 2000]);
});

test('lists only paid purchases as unreleased earnings', async () => {
  const { id, payee } = await createPaidStubPurchase(app);
  await createStubPurchase(app, { payee });

  assert.deepEqual(getItemIds(await payee.client.get('/wallet/earnings')), [
    id,
  ]);
});

test('totals the listed earnings', async () => {
  const { payee } = await createPaidStubPurchase(app);
  await createPaidStubPurchase(app, { payee });

  const response = await payee.client.get('/wallet/earnings');

  assert.equal(response.json().unreleasedCoins, 4000);
});

test('links a sale entry to its source', async () => {
  const { id, payee } = await createPaidStubPurchase(app);
  await scheduleStubPayout(app, id);

  const [entry] = (await payee.client.get('/wallet')).json().items;

  assert.deepEqual(entry.purchase, {
    type: 'order',
    sourceId: id,
    title: 'Bolga market basket',
  });
});

test('rejects an update of a ledger entry', async () => {
  const user = await createTestUser(app, { coinBalance: 100 });

  await assert.rejects(
    app.context
      .db('coinLedger')
      .where({ userId: user.id })
      .update({ delta: 999 }),
    /append-only/,
  );
});
