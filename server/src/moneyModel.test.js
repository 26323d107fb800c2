import assert from 'node:assert/strict';
import { test } from 'node:test';
import { forbidQueriesInsideTransactions } from '@dandali/dev/testing/poolGuard.js';
import { findFinalViolations } from '@dandali/dev/testing/simulation/checks.js';
import {
  createSimulation,
  runStep,
  stepArbitrary,
} from '@dandali/dev/testing/simulation/index.js';
import { settleSimulation } from '@dandali/dev/testing/simulation/timeOperations.js';
import { createTestApp } from '@dandali/dev/testing/testApp.js';
import fc from 'fast-check';
import { findMoneyInvariantViolations } from './modules/payments/invariants.js';

const SEED = Number(process.env.TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.TEST_RUN_COUNT ?? 3);
const MAX_STEP_COUNT = 200;
const SNAPSHOT_TABLES = [
  'backings',
  'bookings',
  'coin_ledger',
  'disputes',
  'listings',
  'notifications',
  'orders',
  'payments',
  'pitches',
  'purchases',
  'refunds',
  'withdrawals',
];

/** Returns a hash of the rows of each of SNAPSHOT_TABLES. */
function takeSnapshot(db) {
  return db.first(
    SNAPSHOT_TABLES.map(table =>
      db.raw(
        `(SELECT sum(hashtext(${table}::text)) FROM ${table}) AS ${table}`,
      ),
    ),
  );
}

/** Runs `action` twice, asserts that the second run changes nothing, and returns the first result. */
async function assertIdempotent(db, description, action) {
  const result = await action();
  const snapshot = await takeSnapshot(db);
  await action();
  assert.deepEqual(
    await takeSnapshot(db),
    snapshot,
    `Repeating ${description} changed the database`,
  );
  return result;
}

/** Retries once after 503, as a client would when the gateway has lost a reply. */
async function injectWithRetry(app, request) {
  const response = await app.inject(request);
  return response.statusCode === 503 ? app.inject(request) : response;
}

async function checkSteps(app, steps) {
  const { context } = app;
  const { db } = context;
  forbidQueriesInsideTransactions(db);
  const simulation = await createSimulation(app, {
    memberCount: 6,
    sendRequest: request =>
      assertIdempotent(db, request.url, () => injectWithRetry(app, request)),
    runTask: task => assertIdempotent(db, task.name, () => task(context)),
  });

  for (const step of steps) {
    await runStep(simulation, step);
    assert.deepEqual(await findMoneyInvariantViolations(db), []);
  }

  await settleSimulation({ ...simulation, runTask: task => task(context) });
  assert.deepEqual(await findFinalViolations(simulation), []);
}

async function checkStepsOnNewDatabase(steps) {
  const errorLogLines = [];
  const logStream = { write: line => errorLogLines.push(line) };
  const app = await createTestApp({ dependencies: { logStream } });
  try {
    await checkSteps(app, steps);
    // A periodic task logs a failing row instead of throwing.
    assert.deepEqual(errorLogLines, []);
  } finally {
    await app.destroy();
  }
}

test('keeps the money invariants through any sequence of operations', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: MAX_STEP_COUNT,
    size: 'max',
  });

  await fc.assert(fc.asyncProperty(stepsArbitrary, checkStepsOnNewDatabase), {
    seed: SEED,
    numRuns: RUN_COUNT,
    unbiased: true,
    // Shrinking replays hundreds of sequences, so it runs only on request.
    endOnFailure: !process.env.TEST_SHRINK,
  });
});
