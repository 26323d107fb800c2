import { z } from 'zod';
import { compileQuery } from './compiledQueries.js';
import { ValidationError } from './errors.js';

const PAGE_SIZE = 20;
const DEFAULT_SORT_TYPE = 'timestamp';

// The patterns limit the year to 1000–2999, because PostgreSQL rejects the year 0000.
const CURSOR_SCHEMAS = {
  timestamp: z.tuple([
    z.iso.datetime({ precision: 3 }).regex(/^[12]/),
    z.guid(),
  ]),
  date: z.tuple([z.iso.date().regex(/^[12]/), z.guid()]),
  integer: z.tuple([z.string().regex(/^-?\d{1,16}$/), z.guid()]),
};
const SQL_TYPES = { timestamp: 'timestamptz', date: 'date', integer: 'bigint' };

/** An argument for knex's `orderBy`. */
export const LATEST_FIRST = [
  { column: 'createdAt', order: 'desc' },
  { column: 'id', order: 'desc' },
];

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
});

export function createPageSchema(itemSchema) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

function encodeCursor(row, rowKeys = ['cursorValue', 'cursorId']) {
  const [cursorValue, cursorId] = rowKeys.map(key => row[key]);
  const sortValue =
    cursorValue instanceof Date ? cursorValue.toISOString() : cursorValue;
  return Buffer.from(`${sortValue},${cursorId}`).toString('base64url');
}

function decodeCursor(cursor, sortType = DEFAULT_SORT_TYPE) {
  if (!cursor) {
    return {};
  }
  const parts = Buffer.from(cursor, 'base64url').toString().split(',');
  if (!CURSOR_SCHEMAS[sortType].safeParse(parts).success) {
    throw new ValidationError([{ path: 'cursor', code: 'INVALID_FORMAT' }]);
  }
  return { cursorValue: parts[0], cursorId: parts[1] };
}

/** Keeps the first `rowCount` rows of `query` in the given order. */
export function selectFirstRows(
  query,
  { sortColumn, idColumn, direction = 'desc' },
  rowCount,
) {
  // PostgreSQL would plan a prepared statement anew for every execution if its LIMIT were a parameter.
  return query
    .orderBy(sortColumn, direction)
    .orderBy(idColumn, direction)
    .limit(rowCount, { skipBinding: true });
}

function selectPageRows(
  query,
  { cursorValue, cursorId },
  {
    sortColumn,
    idColumn,
    sortType = DEFAULT_SORT_TYPE,
    direction = 'desc',
    pageSize = PAGE_SIZE,
    rowKeys,
  },
) {
  if (cursorId) {
    const operator = direction === 'desc' ? '<' : '>';
    query.whereRaw(
      `(??, ??) ${operator} (?::${SQL_TYPES[sortType]}, ?::uuid)`,
      [sortColumn, idColumn, cursorValue, cursorId],
    );
  }
  if (!rowKeys) {
    query.select({ cursorValue: sortColumn, cursorId: idColumn });
  }
  return selectFirstRows(
    query,
    { sortColumn, idColumn, direction },
    pageSize + 1,
  );
}

function buildPage(rows, { serializeRow, pageSize = PAGE_SIZE, rowKeys }) {
  const pageRows = rows.slice(0, pageSize);
  return {
    items: pageRows.map(row => serializeRow(row)),
    nextCursor:
      rows.length > pageSize ? encodeCursor(pageRows.at(-1), rowKeys) : null,
  };
}

/**
 * Runs `query` with keyset pagination and returns `{ items, nextCursor }`. `options` holds `cursor`, `serializeRow`,
 * `sortColumn`, `idColumn`, and optionally `sortType`, `direction` and `pageSize`.
 * `sortColumn` must be NOT NULL; a timestamp column must have millisecond precision.
 * If `query` already selects the two columns, the option `rowKeys` names them and saves selecting them twice.
 */
export async function fetchPage(query, options) {
  const position = decodeCursor(options.cursor, options.sortType);
  return buildPage(await selectPageRows(query, position, options), options);
}

/**
 * Combines `compileQuery` and `fetchPage`. The returned function takes `db`, the `params` of `buildQuery` and the
 * `options` of `fetchPage`.
 */
export function compilePageQuery(buildQuery, { staticParamNames = [] } = {}) {
  const fetchRows = compileQuery(
    (db, { cursorValue, cursorId, order, ...params }) =>
      selectPageRows(buildQuery(db, params), { cursorValue, cursorId }, order),
    { staticParamNames: ['order', ...staticParamNames] },
  );
  return async (db, params, { cursor, serializeRow, ...order }) => {
    const position = decodeCursor(cursor, order.sortType);
    const rows = await fetchRows(db, { order, ...position, ...params });
    return buildPage(rows, { serializeRow, ...order });
  };
}
