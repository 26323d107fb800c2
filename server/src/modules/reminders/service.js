import { getUserChannel } from '../../lib/channels.js';
import { runAfterCommit } from '../../lib/database.js';

// Android limits an app to 50 pending trigger notifications.
const MAX_REMINDER_COUNT = 40;

/** Returns the earliest reminders of `userId` across `context.reminderSources`. */
export async function listReminders(context, { userId }) {
  const reminders = [];
  for (const [type, listSourceReminders] of context.reminderSources) {
    const sourceReminders = await listSourceReminders(context, {
      userId,
      limit: MAX_REMINDER_COUNT,
    });
    reminders.push(...sourceReminders.map(reminder => ({ ...reminder, type })));
  }
  reminders.sort((first, second) => first.remindAt - second.remindAt);
  return { items: reminders.slice(0, MAX_REMINDER_COUNT) };
}

/** Makes the connected devices of `userIds` fetch their reminders again after `trx` commits. */
export function emitRemindersChanged({ io }, trx, userIds) {
  // Socket.IO sends to every socket when the list of channels is empty.
  if (userIds.length > 0) {
    runAfterCommit(trx, () =>
      io.to(userIds.map(getUserChannel)).emit('reminders:changed'),
    );
  }
}
