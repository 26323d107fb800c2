import { loadDatabaseUrl } from '../config.js';
import { runCommand } from '../lib/command.js';
import { migrateDatabase } from '../migrations.js';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(loadDatabaseUrl(process.env));
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});
