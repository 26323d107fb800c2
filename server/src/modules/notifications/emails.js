import {
  getTypeChannels,
  IMPORTANT_NOTIFICATION_TYPES,
  translateNotification,
} from '@dandali/common/notifications.js';
import { fetchColumnValues } from '../../lib/database.js';
import { DAY_MS, getCutoffTime, MINUTE_MS } from '../../lib/time.js';
import { getTranslator } from '../../lib/translation.js';
import { findUser } from '../users/queries.js';
import { fetchNotifications, serializeNotification } from './service.js';

const EMAIL_DELAY_MS = 10 * MINUTE_MS;
const MAX_NOTIFICATION_AGE_MS = DAY_MS;
const MAX_RECIPIENTS_PER_RUN = 500;
const MAX_NOTIFICATIONS_PER_EMAIL = 10;
// Nodemailer's codes for an SMTP server that is reachable but rejects one recipient or message.
const REJECTION_CODES = ['EENVELOPE', 'EMESSAGE'];

function selectPendingNotifications({ db, clock }) {
  return db('notifications')
    .where({ readAt: null, emailHandledAt: null })
    .whereIn('type', IMPORTANT_NOTIFICATION_TYPES)
    .where('createdAt', '>', getCutoffTime(clock, MAX_NOTIFICATION_AGE_MS));
}

function listDueRecipientIds(context) {
  return fetchColumnValues(
    selectPendingNotifications(context)
      .where('createdAt', '<=', getCutoffTime(context.clock, EMAIL_DELAY_MS))
      .groupBy('userId')
      .orderByRaw('min(created_at)')
      .limit(MAX_RECIPIENTS_PER_RUN),
    'userId',
  );
}

/**
 * Marks the pending notifications of `userId` as handled, so that no other process emails them, and returns their
 * ids. It includes those that are not due yet, which limits a member to one email per EMAIL_DELAY_MS.
 */
async function claimNotifications(context, userId) {
  const rows = await selectPendingNotifications(context)
    .where({ userId })
    .update({ emailHandledAt: context.clock.getCurrentTime() })
    .returning('id');
  return rows.map(row => row.id);
}

function releaseNotifications({ db }, notificationIds) {
  return db('notifications')
    .whereRaw('id = ANY(?)', [notificationIds])
    .update({ emailHandledAt: null });
}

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
  const notifications = (await fetchNotifications(db, notificationIds))
    .filter(
      ({ type }) => getTypeChannels(user.notificationPreferences, type).email,
    )
    .map(serializeNotification);
  if (notifications.length > 0) {
    await mailer.sendMail(buildEmail(user, notifications));
  }
}

/** Sends one email to each member who has left an important notification unread for EMAIL_DELAY_MS. */
export async function emailUnreadNotifications(context) {
  for (const userId of await listDueRecipientIds(context)) {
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
