import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { migrateDatabase } from '@dandali/server/src/migrations.js';
import {
  getDatabaseUrl,
  hasDatabase,
  runAsAdministrator,
} from '../databases.js';
import { PROJECT_DIRECTORY } from '../environment.js';

const MIGRATION_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server/migrations');

function getTemplateName() {
  const hash = createHash('sha256');
  const entries = readdirSync(MIGRATION_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  for (const file of entries.filter(entry => entry.isFile())) {
    hash.update(readFileSync(path.join(file.parentPath, file.name)));
  }
  return `dandali_template_${hash.digest('hex').slice(0, 16)}`;
}

async function createTemplateIfMissing(db, templateName) {
  await db.raw('SELECT pg_advisory_lock(hashtext(?))', [templateName]);
  if (!(await hasDatabase(db, templateName))) {
    // Migrating under another name keeps an interrupted run from leaving an incomplete template.
    const draftName = `${templateName}_draft`;
    await db.raw(`DROP DATABASE IF EXISTS ${draftName} WITH (FORCE)`);
    await db.raw(`CREATE DATABASE ${draftName}`);
    await migrateDatabase(getDatabaseUrl(draftName));
    await db.raw(`ALTER DATABASE ${draftName} RENAME TO ${templateName}`);
  }
  await db.raw('SELECT pg_advisory_unlock(hashtext(?))', [templateName]);
}

/** Clones a migrated template. Returns the new database's `url` and `dropDatabase`. */
export async function createTestDatabase() {
  const databaseName = `dandali_test_${randomBytes(8).toString('hex')}`;
  const templateName = getTemplateName();
  await runAsAdministrator(async db => {
    await createTemplateIfMissing(db, templateName);
    await db.raw(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  });
  return {
    url: getDatabaseUrl(databaseName),
    dropDatabase: () =>
      runAsAdministrator(db =>
        db.raw(`DROP DATABASE ${databaseName} WITH (FORCE)`),
      ),
  };
}
