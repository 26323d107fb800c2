import { Logger, runMigrations } from 'graphile-worker';
import { connectDatabase } from './lib/connection.js';

/** Applies the pending application and task queue migrations. Returns the names of the former. */
export async function migrateDatabase(databaseUrl) {
  const db = await connectDatabase(databaseUrl);
  try {
    const [, migrationNames] = await db.migrate.latest();
    await runMigrations({
      connectionString: databaseUrl,
      logger: new Logger(() => () => {}),
    });
    return migrationNames;
  } finally {
    await db.destroy();
  }
}
