// Lets the money modules be tested apart from the rules of any feature.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach } from 'node:test';
import { findMoneyInvariantViolations } from '@dandali/server/src/modules/payments/invariants.js';
import { schedulePayout } from '@dandali/server/src/modules/payments/payouts.js';
import {
  cancelPurchase,
  createPurchase,
} from '@dandali/server/src/modules/payments/purchases.js';
import { payByCard } from './fixtures/payments.js';
import { createTestUser } from './fixtures/users.js';
import { createSharedTestApp } from './serverTest.js';

const targets = new Map();

const STUB_HOOKS = {
  lockTarget: (trx, id) => targets.get(id),
  confirmTarget(context, trx, target) {
    target.confirmationCount += 1;
    return !target.isSoldOut;
  },
  isItemHidden: (db, id) => targets.get(id).isHidden,
  canDispute: (context, target) => target.isDisputable,
  onDisputeResolved(context, trx, target, outcome) {
    target.disputeOutcome = outcome;
  },
};

/** Creates the shared app of a test file, and checks the money invariants after each test. */
export async function createMoneyTestApp() {
  const app = await createSharedTestApp();
  afterEach(async () =>
    assert.deepEqual(await findMoneyInvariantViolations(app.context.db), []),
  );
  return app;
}

/** Returns `{ id, buyer, payee, target }` for an unpaid purchase, by default of USD 20. `target` controls the hooks. */
export async function createStubPurchase(
  app,
  { buyer, payee, ...options } = {},
) {
  const { context } = app;
  const id = randomUUID();
  buyer ??= await createTestUser(app, { coinBalance: 500 });
  payee ??= await createTestUser(app);
  const target = { confirmationCount: 0, isHidden: false, isDisputable: true };
  targets.set(id, target);
  context.purchaseTypes.set('order', STUB_HOOKS);
  await context.db.transaction(trx =>
    createPurchase(context, trx, {
      id,
      type: 'order',
      buyerId: buyer.id,
      payeeId: payee.id,
      title: 'Bolga market basket',
      price: { amountMinor: 2000, currency: 'USD' },
      ...options,
    }),
  );
  return { id, buyer, payee, target };
}

/** Like `createStubPurchase`, and also returns the successful `payment`. */
export async function createPaidStubPurchase(app, options) {
  const purchase = await createStubPurchase(app, options);
  const payment = await payByCard(app, purchase.buyer, purchase.id);
  return { ...purchase, payment };
}

export function cancelStubPurchase({ context }, purchaseId) {
  return context.db.transaction(trx =>
    cancelPurchase(context, trx, purchaseId),
  );
}

export function scheduleStubPayout({ context }, purchaseId, dueAt) {
  return context.db.transaction(trx =>
    schedulePayout(context, trx, { purchaseId, dueAt }),
  );
}
