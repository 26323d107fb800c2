import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { createTestBooking } from '@dandali/dev/testing/fixtures/mentors.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { startCardPayment } from '@dandali/dev/testing/fixtures/payments.js';
import { startTestAttempt } from '@dandali/dev/testing/fixtures/assessments.js';
import { uploadTestAudio } from '@dandali/dev/testing/fixtures/content.js';
import {
  createTestPitch,
  createUnpaidTestBacking,
} from '@dandali/dev/testing/fixtures/pitches.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { terminateBlockedConnection } from '@dandali/dev/testing/locks.js';
import { forbidQueriesInsideTransactions } from '@dandali/dev/testing/poolGuard.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { DAY_MS } from './lib/time.js';
import { pollPendingPayments } from './modules/payments/settlement.js';
import { startWorker } from './worker.js';

const app = await createSharedTestApp({ environment: { LOG_LEVEL: 'silent' } });
const { db, clock, paymentGateway } = app.context;
forbidQueriesInsideTransactions(db);

// Each function creates a row of its table that a periodic task changes or deletes within 32 days.
const DUE_ROW_FACTORIES = {
  orders: async () => (await createTestOrder(app)).order,
  purchases: async () =>
    (await createTestOrder(app, { status: 'shipped' })).order,
  bookings: async () => (await createTestBooking(app)).booking,
  pitches: async () => (await createTestPitch(app)).pitch,
  backings: async () => {
    const { pitch } = await createTestPitch(app);
    return (await createUnpaidTestBacking(app, pitch)).backing;
  },
  assessmentAttempts: async () =>
    startTestAttempt(app, await createTestUser(app)),
  media: async () => uploadTestAudio(app, await createTestUser(app)),
};

function rejectChangesToRow(table, id) {
  return db.raw(
    `CREATE TRIGGER failing_row BEFORE UPDATE OR DELETE ON ?? FOR EACH ROW
     WHEN (OLD.id = '${id}') EXECUTE FUNCTION reject_modification()`,
    [table],
  );
}

for (const [table, createDueRow] of Object.entries(DUE_ROW_FACTORIES)) {
  test(`processes later ${table} when an earlier row fails`, async () => {
    const failingRow = await createDueRow();
    const { id } = await createDueRow();
    const initialRow = await db(table).where({ id }).first();
    await rejectChangesToRow(table, failingRow.id);
    clock.advanceTime(32 * DAY_MS);

    await runPeriodicTasks(app);

    assert.notDeepEqual(await db(table).where({ id }).first(), initialRow);
  });
}

test('stops polling after one batch while the gateway is down', async testContext => {
  for (let index = 0; index < 11; index++) {
    const { order, buyer } = await createTestOrder(app);
    await startCardPayment(app, buyer, order.id);
  }
  const getPayment = testContext.mock.method(paymentGateway, 'getPayment', () =>
    Promise.reject(new Error('Connection refused')),
  );

  await pollPendingPayments(app.context);

  assert.equal(getPayment.mock.callCount(), 10);
});

test('runs further jobs after losing its connection while completing one', async testContext => {
  const trx = await db.transaction();
  async function lockOwnJob() {
    await trx.raw(
      'SELECT FROM graphile_worker._private_jobs WHERE locked_at IS NOT NULL FOR UPDATE',
    );
  }
  async function runNoopTask() {}
  const worker = await startWorker({
    context: app.context,
    log: app.log,
    periodicTasks: [lockOwnJob, runNoopTask],
  });
  testContext.after(() => worker.stopWorker());
  await worker.addJob('lockOwnJob');
  await terminateBlockedConnection(db);
  await trx.commit();

  const [[{ job }]] = await Promise.all([
    once(worker.events, 'job:success'),
    db.raw("SELECT graphile_worker.add_job('runNoopTask')"),
  ]);

  assert.equal(job.task_identifier, 'runNoopTask');
});
