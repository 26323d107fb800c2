import { loadDatabaseUrl } from '../config.js';
import { runCommand } from '../lib/command.js';
import { connectDatabase } from '../lib/connection.js';
import { getCutoffTime, MINUTE_MS, systemClock } from '../lib/time.js';
import { findMoneyInvariantViolations } from '../modules/payments/invariants.js';

// Periodic tasks run every minute, so a row that has been due for this long is not being processed.
const MAX_TASK_DELAY_MS = 15 * MINUTE_MS;

await runCommand(async () => {
  const db = await connectDatabase(loadDatabaseUrl(process.env));
  const violations = await findMoneyInvariantViolations(db, {
    overdueTime: getCutoffTime(systemClock, MAX_TASK_DELAY_MS),
  });
  await db.destroy();
  for (const { invariant, id } of violations) {
    console.log(`${id} violates: ${invariant}`);
  }
  console.log(`Money invariant violations: ${violations.length}`);
  process.exitCode = violations.length > 0 ? 1 : 0;
});
