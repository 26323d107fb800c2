import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';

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
