// Random money operations, shared by the model test and by `npm run bench:faults`.
import fc from 'fast-check';
import { buildListing } from '../fixtures/listings.js';
import { buildMentorProfile } from '../fixtures/mentors.js';
import { createTestModerator } from '../fixtures/safety.js';
import { callApi } from '../fixtures/server.js';
import { createTestUser } from '../fixtures/users.js';
import { MEMBER_OPERATIONS } from './memberOperations.js';
import { PAYMENT_OPERATIONS } from './paymentOperations.js';
import { STAFF_OPERATIONS } from './staffOperations.js';
import { TIME_OPERATIONS } from './timeOperations.js';

const START_TIME = '2031-03-03T08:00:00Z';
const MONEY_TASK_PATTERN =
  /(Backings|Bookings|Orders|Payments|Payouts|Pitches|Refunds)$/;
const COUNTRIES = ['NG', 'US', 'SN', 'TN', 'KE'];
// Currencies with two, zero and three decimals. The fake gateway does not accept TND.
const PRICES = [
  { priceMinor: 1999, currency: 'USD' },
  { priceMinor: 7500, currency: 'XOF' },
  { priceMinor: 31005, currency: 'TND' },
];

// Each is `[operation, weight]`.
const WEIGHTED_OPERATIONS = [
  ...MEMBER_OPERATIONS,
  ...PAYMENT_OPERATIONS,
  ...STAFF_OPERATIONS,
  ...TIME_OPERATIONS,
];
const OPERATIONS_BY_NAME = new Map(
  WEIGHTED_OPERATIONS.map(([operation]) => [operation.name, operation]),
);

/** A step names an operation and holds its random choices. An index wraps around the candidates that exist. */
export const stepArbitrary = fc.noBias(
  fc.record({
    name: fc.oneof(
      ...WEIGHTED_OPERATIONS.map(([{ name }, weight]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    memberIndex: fc.nat(999),
    targetIndex: fc.nat(999),
    percent: fc.nat(100),
    flag: fc.boolean(),
  }),
);

/** Yields an endless sequence of steps that depends only on `seed`. */
export function* generateSteps(seed) {
  for (let batchIndex = 0; ; batchIndex++) {
    yield* fc.sample(stepArbitrary, {
      seed: seed * 1000 + batchIndex,
      numRuns: 1000,
    });
  }
}

async function createMember(app, index) {
  const price = PRICES[index % PRICES.length];
  const member = await createTestUser(app, {
    country: COUNTRIES[index % COUNTRIES.length],
    roles: ['seller', 'mentor', 'founder'],
    coinBalance: 3000,
  });
  await callApi(
    app,
    member,
    'POST',
    '/listings',
    buildListing({ ...price, stock: 2 }),
  );
  await callApi(
    app,
    member,
    'PUT',
    '/me/mentor-profile',
    buildMentorProfile(price),
  );
  return { ...member, price };
}

/**
 * Returns the first argument of every operation. Each member sells, mentors and may pitch.
 * `sendRequest` takes the options of `app.inject`, and `runTask` one of `app.periodicTasks`.
 */
export async function createSimulation(
  app,
  { memberCount, sendRequest, runTask },
) {
  const { db, clock, paymentGateway } = app.context;
  clock.setTime(START_TIME);
  const members = [];
  for (let index = 0; index < memberCount; index++) {
    members.push(await createMember(app, index));
  }
  const moderator = await createTestModerator(app);
  // The clock advances by years, and idle sessions would expire.
  await db('sessions').update({ refreshedAt: '2999-01-01' });
  return {
    db,
    clock,
    paymentGateway,
    periodicTasks: app.periodicTasks.filter(task =>
      MONEY_TASK_PATTERN.test(task.name),
    ),
    members,
    moderator,
    sendRequest,
    runTask,
    // `{ table, id, status }` for each write that a server has acknowledged.
    acknowledgedWrites: [],
  };
}

export function runStep(simulation, step) {
  return OPERATIONS_BY_NAME.get(step.name)(simulation, step);
}
