import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Returns `table.column` for each column, of any table, in which some row contains one of `texts` in any case. */
export async function findColumnsContaining(db, texts) {
  const { rows: tables } = await db.raw(
    `SELECT schemaname, tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const columnNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await db.raw(
      'SELECT DISTINCT field.key FROM ??.?? AS record, jsonb_each_text(to_jsonb(record)) AS field WHERE field.value ILIKE ANY(?)',
      [schemaname, tablename, texts.map(text => `%${text}%`)],
    );
    columnNames.push(...rows.map(({ key }) => `${tablename}.${key}`));
  }
  return columnNames.sort();
}

/** Returns `{ table, column, referencedTable }` for each foreign key, with names in snake case. */
export async function listForeignKeys(db) {
  const { rows } = await db.raw(`
    SELECT conrelid::regclass::text AS "table", attname AS "column", confrelid::regclass::text AS "referencedTable"
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE contype = 'f'
  `);
  return rows;
}

/** Returns the id of each upload that has a file in the media directory. */
export async function listStoredMediaIds({ MEDIA_DIRECTORY }) {
  const relativePaths = await readdir(MEDIA_DIRECTORY, { recursive: true });
  const mediaIds = relativePaths.map(
    relativePath => relativePath.split(path.sep)[1],
  );
  return [...new Set(mediaIds.filter(Boolean))];
}
