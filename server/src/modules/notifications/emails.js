import { translateNotification } from '@dandali/common/notifications.js';
import { getTranslator } from '../../lib/translation.js';
import { findUser } from '../users/queries.js';
import {
  claimNotifications,
  fetchEnabledNotifications,
  listDueRecipientIds,
  releaseNotifications,
} from './fallbackQueue.js';

const MAX_NOTIFICATIONS_PER_EMAIL = 10;
// Nodemailer's codes for an SMTP server that is reachable but rejects one recipient or message.
const REJECTION_CODES = ['EENVELOPE', 'EMESSAGE'];

/** The email has no HTML part, so markup in members' text is never rendered. */
function buildEmail(user, notifications) {
  const t = getTranslator(user.language);
  const entries = notifications
    .slice(0, MAX_NOTIFICATIONS_PER_EMAIL)
    .map(notification => translateNotification(t, notification));
  const paragraphs = entries.map(({ title, body }) => `${title}\n${body}`);
  const omittedCount = notifications.length - entries.length;
  if (omittedCount > 0) {
    paragraphs.push(t('notificationEmail.more', { count: omittedCount }));
  }
  return {
    to: user.email,
    subject: t('notificationEmail.subject', {
      count: notifications.length,
      title: entries[0].title,
    }),
    text: [
      t('notificationEmail.greeting', { name: user.name }),
      ...paragraphs,
      t('notificationEmail.action'),
      t('notificationEmail.footer'),
    ].join('\n\n'),
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}

async function sendEmail({ db, mailer }, { userId, notificationIds }) {
  const user = await findUser(db, userId);
  if (!user.email || user.deletedAt) {
    return;
  }
  const notifications = await fetchEnabledNotifications(db, {
    user,
    notificationIds,
    channel: 'email',
  });
  if (notifications.length > 0) {
    await mailer.sendMail(buildEmail(user, notifications));
  }
}

/** Sends one email to each member who has left an important notification unread. */
export async function emailUnreadNotifications(context) {
  const userQuery = context.db('users').whereNotNull('email');
  for (const userId of await listDueRecipientIds(context, userQuery)) {
    const notificationIds = await claimNotifications(context, userId);
    try {
      await sendEmail(context, { userId, notificationIds });
    } catch ({ name, code, responseCode }) {
      // error.message may quote the recipient, so it is not logged.
      context.log.warn(
        { userId, code: code ?? name, responseCode },
        'Notification email failed',
      );
      const isRejection = REJECTION_CODES.includes(code);
      const isPermanent = isRejection && responseCode >= 500;
      if (!isPermanent) {
        await releaseNotifications(context, notificationIds);
      }
      // The SMTP server is unreachable, so each remaining email would wait for its own timeout.
      if (!isRejection) {
        return;
      }
    }
  }
}
