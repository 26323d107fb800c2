import pg from 'pg';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const UUID_ARRAY = 2951;

const parseAnyTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

/** V8 parses faster than pg, but rejects rare forms such as a UTC offset with seconds. */
function parseTimestamp(text) {
  const time = new Date(text);
  return Number.isNaN(time.getTime()) ? parseAnyTimestamp(text) : time;
}

/** A UUID is never quoted, so this skips the slower general array parser. */
function parseUuidArray(text) {
  const elements = text === '{}' ? [] : text.slice(1, -1).split(',');
  return elements.map(element => (element === 'NULL' ? null : element));
}

export function registerTypeParsers() {
  // Input limits keep every bigint below Number.MAX_SAFE_INTEGER.
  pg.types.setTypeParser(INT8, Number);
  // The default parser returns local midnight, which is the previous UTC date east of Greenwich.
  pg.types.setTypeParser(DATE, text => text);
  pg.types.setTypeParser(TIMESTAMPTZ, parseTimestamp);
  pg.types.setTypeParser(UUID_ARRAY, parseUuidArray);
}
