import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTestDatabase } from '@dandali/dev/testing/databases.js';
import { compileQueries, compileQuery } from './lib/compiledQueries.js';
import { connectDatabase } from './lib/connection.js';
import { countRows } from './lib/database.js';
import { applySearchFilter } from './lib/search.js';

const database = await createTestDatabase();
// Prepared statements belong to a connection, so the pool has only one.
const db = await connectDatabase(database.url, 1);
after(async () => {
  await db.destroy();
  await database.dropDatabase();
});

function countPreparedStatements(table) {
  return countRows(
    db('pgPreparedStatements').whereLike('statement', `%from "${table}"%`),
  );
}

function selectRooms(queryRunner, { icon }) {
  const query = queryRunner('rooms').select('name', 'memberCount');
  return icon ? query.where({ icon }) : query.where({ name: 'Jobs' });
}

test('prepares a repeated query once', async () => {
  await db('badges').where({ track: 'design' });
  await db('badges').where({ track: 'sales' });

  assert.equal(await countPreparedStatements('badges'), 1);
});

test('does not prepare a query in a transaction', async () => {
  await db.transaction(trx => trx('orders').where({ status: 'paid' }));

  assert.equal(await countPreparedStatements('orders'), 0);
});

test('does not prepare a text search', async () => {
  await db('jobs').modify(applySearchFilter, 'searchVector', 'design');

  assert.equal(await countPreparedStatements('jobs'), 0);
});

test('returns a column that a migration adds after the query was prepared', async () => {
  await db.raw('CREATE TABLE samples AS SELECT 1 AS id');
  await db('samples').where({ id: 1 });
  await db.raw("ALTER TABLE samples ADD label text DEFAULT 'new'");

  const rows = await db('samples').where({ id: 1 });

  assert.deepEqual(rows, [{ id: 1, label: 'new' }]);
});

test('binds the values of each call to a compiled query', async () => {
  const fetchRooms = compileQuery(selectRooms);
  await fetchRooms(db, { icon: 'code' });

  const rows = await fetchRooms(db, { icon: 'money' });

  assert.deepEqual(rows, [{ name: 'Funding', memberCount: 0 }]);
});

test('builds a compiled query once for the same parameter names', async testContext => {
  const buildQuery = testContext.mock.fn(selectRooms);
  const fetchRooms = compileQuery(buildQuery);

  await fetchRooms(db, { icon: 'code' });
  await fetchRooms(db, { icon: 'money' });

  assert.equal(buildQuery.mock.callCount(), 1);
});

test('compiles another statement when a parameter is undefined', async () => {
  const fetchRooms = compileQuery(selectRooms);
  await fetchRooms(db, { icon: 'code' });

  const rows = await fetchRooms(db, { icon: undefined });

  assert.deepEqual(rows, [{ name: 'Jobs', memberCount: 0 }]);
});

test('runs a compiled query in the transaction that it receives', async () => {
  const fetchRooms = compileQuery(selectRooms);
  await fetchRooms(db, { icon: 'study' });

  const rows = await db.transaction(async trx => {
    await trx('rooms').where({ icon: 'study' }).update({ memberCount: 7 });
    return fetchRooms(trx, { icon: 'study' });
  });

  assert.deepEqual(rows, [{ name: 'Scholarships', memberCount: 7 }]);
});

test('passes a boolean parameter to the builder by value', async () => {
  const fetchRows = compileQuery((queryRunner, { isSaved }) =>
    queryRunner.select({ list: db.raw(isSaved ? "'saved'" : "'all'") }),
  );
  await fetchRows(db, { isSaved: true });

  assert.deepEqual(await fetchRows(db, { isSaved: false }), [{ list: 'all' }]);
});

test('compiles another statement for each value of a static parameter', async () => {
  const fetchRooms = compileQuery(
    (queryRunner, { column }) =>
      queryRunner('rooms').select(column).where({ icon: 'money' }),
    { staticParamNames: ['column'] },
  );
  await fetchRooms(db, { column: 'icon' });

  assert.deepEqual(await fetchRooms(db, { column: 'name' }), [
    { name: 'Funding' },
  ]);
});

test('returns the rows of each combined query under its name', async () => {
  const fetchResults = compileQueries((queryRunner, { icon }) => ({
    matchingRooms: selectRooms(queryRunner, { icon }),
    orders: queryRunner('orders'),
  }));

  assert.deepEqual(await fetchResults(db, { icon: 'money' }), {
    matchingRooms: [{ name: 'Funding', memberCount: 0 }],
    orders: [],
  });
});

test('returns the timestamps of a combined query as dates', async () => {
  const createdAt = new Date('2027-01-08T20:55:31.120Z');
  const fetchResults = compileQueries((queryRunner, { time }) => ({
    rows: queryRunner.select({
      createdAt: db.raw('?::timestamptz', [time]),
      editedAt: db.raw('NULL'),
    }),
  }));

  const { rows } = await fetchResults(db, { time: createdAt });

  assert.deepEqual(rows, [{ createdAt, editedAt: null }]);
});

for (const [timeZone, expectedTime] of [
  ['UTC', '2027-01-08T20:55:31.120Z'],
  ['Africa/Lagos', '2027-01-08T23:55:31.000Z'],
  ['America/St_Johns', '2027-01-08T20:55:31.001Z'],
  ['Africa/Monrovia', '1927-01-08T20:55:31.123Z'],
]) {
  test(`parses ${expectedTime} in a session with the time zone ${timeZone}`, async () => {
    const { time } = await db.transaction(async trx => {
      await trx.raw("SELECT set_config('TimeZone', ?, true)", [timeZone]);
      return trx.first({ time: trx.raw('?::timestamptz', [expectedTime]) });
    });

    assert.equal(time.toISOString(), expectedTime);
  });
}

for (const expectedIds of [
  [],
  ['01900000-0000-7000-8000-000000000001', null],
]) {
  test(`parses a uuid array of length ${expectedIds.length}`, async () => {
    const { ids } = await db.first({ ids: db.raw('?::uuid[]', [expectedIds]) });

    assert.deepEqual(ids, expectedIds);
  });
}
