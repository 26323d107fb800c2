import { connectDatabase } from '@dandali/server/src/lib/connection.js';
import { DEVELOPMENT_ENVIRONMENT } from './environment.js';

/** Returns the URL of `databaseName` on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(DEVELOPMENT_ENVIRONMENT.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Calls `callback` with a single connection to the maintenance database. */
export async function runAsAdministrator(callback) {
  const db = await connectDatabase(getDatabaseUrl('postgres'), 1);
  try {
    return await callback(db);
  } finally {
    await db.destroy();
  }
}

export async function hasDatabase(db, databaseName) {
  return Boolean(
    await db('pgDatabase').where({ datname: databaseName }).first('datname'),
  );
}

export function createDatabaseIfMissing(databaseUrl) {
  const databaseName = decodeURIComponent(
    new URL(databaseUrl).pathname.slice(1),
  );
  return runAsAdministrator(async db => {
    if (!(await hasDatabase(db, databaseName))) {
      // format() quotes the name unchanged, whereas a knex identifier binding would convert it to snake_case.
      const { statement } = await db.first(
        db.raw("format('CREATE DATABASE %I', ?::text) AS statement", [
          databaseName,
        ]),
      );
      await db.raw(statement);
    }
  });
}
