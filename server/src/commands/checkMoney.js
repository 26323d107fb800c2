import { loadDatabaseUrl } from '../config.js';
import { runCommand } from '../lib/command.js';
import { connectDatabase } from '../lib/database.js';
import { findMoneyInvariantViolations } from '../modules/payments/invariants.js';

await runCommand(async () => {
  const db = await connectDatabase(loadDatabaseUrl(process.env));
  const violations = await findMoneyInvariantViolations(db);
  await db.destroy();
  for (const { invariant, id } of violations) {
    console.log(`${id} violates: ${invariant}`);
  }
  console.log(`Money invariant violations: ${violations.length}`);
  process.exitCode = violations.length > 0 ? 1 : 0;
});
