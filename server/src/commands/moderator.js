import { parseArgs } from 'node:util';
import { normalizePhoneNumber } from '@dandali/common/phone.js';
import { loadDatabaseUrl } from '../config.js';
import { runCommand } from '../lib/command.js';
import { connectDatabase } from '../lib/connection.js';
import { StartupError } from '../lib/errors.js';
import { grantStaffRole, revokeStaffRole } from '../modules/users/staff.js';

const USAGE = 'Usage: npm run moderator -- <grant|revoke> <email or +phone>';

function findActiveUser(db, contact) {
  const phone = contact.includes('@') ? null : normalizePhoneNumber(contact);
  return db('users')
    .where(phone ? { phone } : { email: contact.trim().toLowerCase() })
    .whereNotNull('profileCompletedAt')
    .whereNull('deletedAt')
    .first();
}

await runCommand(async () => {
  const [action, contact] = parseArgs({ strict: false }).positionals;
  if (!['grant', 'revoke'].includes(action) || !contact) {
    throw new StartupError(USAGE);
  }
  const db = await connectDatabase(loadDatabaseUrl(process.env));
  const user = await findActiveUser(db, contact);
  if (!user) {
    throw new StartupError(
      `No account with a complete profile has the contact ${contact}`,
    );
  }
  if (action === 'grant') {
    await grantStaffRole(db, user.id);
    console.log(`Granted moderator to ${user.name} (${user.id})`);
  } else {
    await revokeStaffRole(db, user.id);
    console.log(`Revoked moderator from ${user.name} (${user.id})`);
  }
  await db.destroy();
});
