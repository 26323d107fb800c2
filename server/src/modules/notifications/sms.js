import { getTypeCategory } from '@dandali/common/notifications.js';
import { getCutoffTime, HOUR_MS } from '../../lib/time.js';
import { applyTimeout } from '../../lib/timeout.js';
import { getTranslator } from '../../lib/translation.js';
import { findUser } from '../users/queries.js';
import {
  claimNotifications,
  fetchEnabledNotifications,
  listDueRecipientIds,
  releaseNotifications,
} from './fallbackQueue.js';

// The operator pays for each SMS.
const MIN_SMS_INTERVAL_MS = 6 * HOUR_MS;
const SMS_TIMEOUT_MS = 12000;

function selectEligibleUsers({ db, clock }) {
  return db('users')
    .whereNotNull('phone')
    .whereNull('email')
    .where(condition =>
      condition
        .whereNull('notificationSmsSentAt')
        .orWhere(
          'notificationSmsSentAt',
          '<=',
          getCutoffTime(clock, MIN_SMS_INTERVAL_MS),
        ),
    );
}

/** The text holds nothing that a member wrote, since it arrives from the sender of sign-in codes. */
function buildSms(user, notifications) {
  const t = getTranslator(user.language);
  return {
    to: user.phone,
    text: t('notificationSms.text', {
      count: notifications.length,
      topic: t(
        `notificationSms.topics.${getTypeCategory(notifications[0].type)}`,
      ),
    }),
  };
}

async function sendSms({ db, clock, smsSender }, { userId, notificationIds }) {
  const user = await findUser(db, userId);
  const notifications = await fetchEnabledNotifications(db, {
    user,
    notificationIds,
    channel: 'sms',
  });
  if (user.deletedAt || notifications.length === 0) {
    return;
  }
  // A failed attempt also starts the interval, because the provider may have charged for it.
  await db('users')
    .where({ id: userId })
    .update({ notificationSmsSentAt: clock.getCurrentTime() });
  await applyTimeout(
    smsSender.sendSms(buildSms(user, notifications)),
    SMS_TIMEOUT_MS,
  );
}

/** Sends one SMS to each member without an email address who has left an important notification unread. */
export async function sendUnreadNotificationSms(context) {
  if (!context.smsSender) {
    return;
  }
  const userQuery = selectEligibleUsers(context);
  for (const userId of await listDueRecipientIds(context, userQuery)) {
    const notificationIds = await claimNotifications(context, userId);
    try {
      await sendSms(context, { userId, notificationIds });
    } catch ({ name, code }) {
      // error.message may quote the recipient, so it is not logged.
      context.log.warn(
        { userId, code: code ?? name },
        'Notification SMS failed',
      );
      await releaseNotifications(context, notificationIds);
      // If the provider is unreachable, each remaining SMS would wait for its own timeout.
      return;
    }
  }
}
