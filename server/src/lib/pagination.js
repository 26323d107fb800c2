import { z } from 'zod';
import { ValidationError } from './errors.js';

const PAGE_SIZE = 20;

const SORT_VALUE_SCHEMAS = {
  timestamp: z.iso.datetime({ precision: 3 }).regex(/^[12]/),
  date: z.iso.date().regex(/^[12]/),
  integer: z.string().regex(/^-?\d{1,16}$/),
};
const SQL_TYPES = { timestamp: 'timestamptz', date: 'date', integer: 'bigint' };

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
});

export function createPageSchema(itemSchema) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

function encodeCursor({ cursorValue, cursorId }) {
  const sortValue =
    cursorValue instanceof Date ? cursorValue.toISOString() : cursorValue;
  return Buffer.from(`${sortValue},${cursorId}`).toString('base64url');
}

function decodeCursor(cursor, sortType) {
  const parts = Buffer.from(cursor, 'base64url').toString().split(',');
  const result = z
    .tuple([SORT_VALUE_SCHEMAS[sortType], z.guid()])
    .safeParse(parts);
  if (!result.success) {
    throw new ValidationError([{ path: 'cursor', code: 'INVALID_FORMAT' }]);
  }
  return result.data;
}

/**
 * Runs `query` with keyset pagination on (`sortColumn`, `idColumn`) and returns `{ items, nextCursor }`.
 * `sortColumn` must be NOT NULL; a timestamp column must have millisecond precision.
 */
export async function fetchPage(
  query,
  {
    cursor,
    sortColumn,
    idColumn,
    serializeRow,
    sortType = 'timestamp',
    direction = 'desc',
    pageSize = PAGE_SIZE,
  },
) {
  if (cursor) {
    const operator = direction === 'desc' ? '<' : '>';
    query.whereRaw(
      `(??, ??) ${operator} (?::${SQL_TYPES[sortType]}, ?::uuid)`,
      [sortColumn, idColumn, ...decodeCursor(cursor, sortType)],
    );
  }
  const rows = await query
    .select({ cursorValue: sortColumn, cursorId: idColumn })
    .orderBy(sortColumn, direction)
    .orderBy(idColumn, direction)
    .limit(pageSize + 1);
  const pageRows = rows.slice(0, pageSize);
  return {
    items: pageRows.map(row => serializeRow(row)),
    nextCursor: rows.length > pageSize ? encodeCursor(pageRows.at(-1)) : null,
  };
}
