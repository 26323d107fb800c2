// One member who has used every feature exports their data and is deleted. Each test checks one part of the outcome.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findColumnsContaining,
  listForeignKeys,
  listStoredMediaIds,
} from '@dandali/dev/testing/databaseScan.js';
import {
  getPurchase,
  getWalletBalance,
} from '@dandali/dev/testing/fixtures/payments.js';
import {
  createActiveMember,
  PERSONAL_DETAILS,
} from '@dandali/dev/testing/fixtures/privacy.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import {
  createIsolatedTestApp,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import { strFromU8, unzipSync } from 'fflate';
import { DAY_MS } from '../../lib/time.js';
import { findMoneyInvariantViolations } from '../payments/invariants.js';
import {
  closeDeletedAccounts,
  eraseDeletedAccounts,
} from './deletion/tasks.js';
import { DATASETS } from './export/datasets.js';

const TABLES_NOT_EXPORTED = {
  account_deletions: 'Has a row only after deletion',
  booking_participants: 'Repeats the times of bookings',
  founder_profiles: 'Repeats the role',
  provider_profiles: 'Repeats the role',
  media_grants: "Access to other members' documents",
  programme_documents: 'Embedded in programme-applications',
  refresh_tokens: 'Secret',
  staff_actions:
    'Identifies staff; the member has each decision as a notification',
  user_devices: 'Holds only HMACs',
};

const TABLES_NOT_ERASED = {
  backings: 'Accounting',
  coin_ledger: 'Accounting',
  refunds: 'Accounting',
  booking_participants: 'The attendance that justifies a payout',
  founder_profiles: 'Holds only the user id',
  provider_profiles: 'Holds only the user id',
  refresh_tokens: 'Cascades from sessions',
  thread_members: "The other member's conversation needs both sides",
};

/** Returns the snake-case names of the tables that `pattern` captures in the SQL that `runAction` sends. */
async function recordTableNames(db, pattern, runAction) {
  const tableNames = new Set();
  const recordStatement = ({ sql }) => tableNames.add(sql.match(pattern)?.[1]);
  db.on('query', recordStatement);
  await runAction();
  db.off('query', recordStatement);
  return tableNames;
}

/** Returns the tables that reference users, directly or through other tables. */
async function listMemberTables(db) {
  const foreignKeys = await listForeignKeys(db);
  const tables = new Set(['users']);
  // Iterating a Set also visits the entries that are added meanwhile.
  for (const table of tables) {
    foreignKeys
      .filter(key => key.referencedTable === table)
      .forEach(key => tables.add(key.table));
  }
  return [...tables];
}

const app = await createSharedTestApp();
const { config, db, clock } = app.context;
const { user, mentee, sale, receivedBacking } = await createActiveMember(app);
const uploadIds = await listStoredMediaIds(config);
const memberTables = await listMemberTables(db);

let entries;
const exportedTables = await recordTableNames(
  db,
  /^select \* from "(\w+)"/,
  async () => {
    entries = unzipSync((await user.client.get('/me/export')).rawPayload);
  },
);

await user.client.delete('/me?shouldErasePosts=true');
clock.advanceTime(30 * DAY_MS);
const erasedTables = await recordTableNames(
  db,
  /^(?:update|delete from) "(\w+)"/,
  async () => {
    await closeDeletedAccounts(app.context);
    await eraseDeletedAccounts(app.context);
  },
);
await runPeriodicTasks(app);

test('every table that references users is exported, or has a reason not to be', () => {
  const uncoveredTables = memberTables.filter(
    table => !exportedTables.has(table) && !TABLES_NOT_EXPORTED[table],
  );

  assert.deepEqual(uncoveredTables, []);
});

test('every table that references users is erased, or has a reason not to be', () => {
  const uncoveredTables = memberTables.filter(
    table => !erasedTables.has(table) && !TABLES_NOT_ERASED[table],
  );

  assert.deepEqual(uncoveredTables, []);
});

test('the export has a record in every dataset', () => {
  const emptyDatasetNames = Object.keys(DATASETS).filter(
    name => JSON.parse(strFromU8(entries[`data/${name}.json`])).length === 0,
  );

  assert.deepEqual(emptyDatasetNames, []);
});

test('the export holds every personal detail', () => {
  const text = Object.values(entries)
    .map(bytes => strFromU8(bytes))
    .join('');

  const missingDetails = [
    user.email,
    ...Object.values(PERSONAL_DETAILS),
  ].filter(detail => !text.includes(detail));

  assert.deepEqual(missingDetails, []);
});

test('the export holds every upload', () => {
  const exportedIds = Object.keys(entries)
    .filter(name => name.startsWith('files/'))
    .map(name => name.match(/([\w-]+)\.\w+$/)[1]);

  assert.equal(uploadIds.length, 9);
  assert.deepEqual(exportedIds.sort(), uploadIds.sort());
});

test('after erasure no table holds a personal detail', async () => {
  const details = [
    user.email,
    user.referralCode,
    ...Object.values(PERSONAL_DETAILS),
  ];

  assert.deepEqual(await findColumnsContaining(db, details), []);
});

test('after erasure the media directory is empty', async () => {
  assert.deepEqual(await listStoredMediaIds(config), []);
});

test('the buyer of an unshipped order is refunded in full', async () => {
  const { refunds } = await getPurchase(app, sale.buyer, sale.order.id);

  assert.equal(await getWalletBalance(app, sale.buyer), 300);
  assert.deepEqual(
    refunds.map(refund => refund.isConfirmed),
    [true],
  );
});

test('the mentee of a future session is refunded', async () => {
  assert.equal(await getWalletBalance(app, mentee), 500);
});

test('the backer of an unsettled pitch is refunded', async () => {
  const { backer, backing } = receivedBacking;

  const { refunds } = await getPurchase(app, backer, backing.id);

  assert.deepEqual(
    refunds.map(refund => [refund.amountMinor, refund.isConfirmed]),
    [[10000, true]],
  );
});

test('the buyer can still open the order of an erased seller', async () => {
  const order = (
    await sale.buyer.client.get(`/orders/${sale.order.id}`)
  ).json();

  assert.deepEqual(
    [order.counterparty.name, order.items[0].title, order.totalMinor],
    ['Deleted member', 'Deleted content', 2000],
  );
});

test('after erasure every money invariant holds', async () => {
  assert.deepEqual(await findMoneyInvariantViolations(db), []);
});

test('without shouldErasePosts only published text remains after the erasure', async testContext => {
  const otherApp = await createIsolatedTestApp(testContext);
  const { user: author } = await createActiveMember(otherApp);
  await author.client.delete('/me');
  otherApp.context.clock.advanceTime(30 * DAY_MS);

  await runPeriodicTasks(otherApp);

  assert.deepEqual(
    await findColumnsContaining(
      otherApp.context.db,
      Object.values(PERSONAL_DETAILS),
    ),
    [
      'comments.body',
      'contents.search_vector',
      'contents.title',
      'messages.body',
      'posts.body',
      'reviews.body',
    ],
  );
});
