import { z } from 'zod';

/** The notification types of each category. An important one is sent by email or SMS if it stays unread. */
export const NOTIFICATION_CATEGORIES = {
  messages: {
    importantTypes: [
      'message_received',
      'enquiry_received',
      'enquiry_message',
      'enquiry_answered',
    ],
    otherTypes: [],
  },
  applications: {
    importantTypes: [
      'application_received',
      'application_shortlisted',
      'application_hired',
      'application_rejected',
      'programme_application_received',
      'programme_application_shortlisted',
      'programme_application_awarded',
      'programme_application_declined',
      'verification_declined',
    ],
    otherTypes: [
      'application_viewed',
      'application_withdrawn',
      'assessment_graded',
      'programme_verified',
    ],
  },
  orders: {
    importantTypes: [
      'order_received',
      'order_shipping_due',
      'order_shipped',
      'order_handed_over',
      'order_confirmation_due',
      'order_sold_out',
      'order_cancelled',
      'sale_cancelled',
    ],
    otherTypes: ['order_delivered', 'order_review_requested'],
  },
  bookings: {
    importantTypes: [
      'booking_received',
      'booking_confirmed',
      'booking_cancelled',
      'booking_missed',
    ],
    otherTypes: [
      'booking_expired',
      'booking_reminder',
      'booking_review_requested',
      'call_waiting',
    ],
  },
  wallet: {
    importantTypes: [
      'payout_released',
      'refund_completed',
      'dispute_opened',
      'dispute_answered',
      'dispute_refunded',
      'dispute_released',
      'withdrawal_paid',
      'withdrawal_rejected',
    ],
    otherTypes: ['payment_failed', 'referral_rewarded', 'withdrawal_approved'],
  },
  pitches: {
    importantTypes: [
      'pitch_goal_reached',
      'pitch_succeeded',
      'pitch_missed_goal',
      'backed_pitch_succeeded',
      'backing_refunded',
    ],
    otherTypes: ['backing_received', 'pitch_update_posted'],
  },
  events: {
    importantTypes: [
      'event_rescheduled',
      'event_relocated',
      'event_cancelled',
      'event_removed',
    ],
    otherTypes: ['event_reminder', 'rsvp_received'],
  },
  reviews: {
    importantTypes: ['review_received'],
    otherTypes: ['review_replied'],
  },
  posts: {
    importantTypes: [],
    otherTypes: ['post_commented', 'post_liked', 'question_answered'],
  },
  staff: {
    requiredRole: 'moderator',
    importantTypes: [
      'withdrawal_requested',
      'dispute_queued',
      'refund_failed',
      'rates_expiring',
    ],
    otherTypes: ['report_queued', 'programme_queued'],
  },
  account: {
    isMandatory: true,
    importantTypes: [
      'device_signed_in',
      'content_hidden',
      'content_removed',
      'account_reinstated',
    ],
    otherTypes: ['content_restored', 'report_upheld'],
  },
};

const categoryNames = Object.keys(NOTIFICATION_CATEGORIES);

export const OPTIONAL_CATEGORY_NAMES = categoryNames.filter(
  category => !NOTIFICATION_CATEGORIES[category].isMandatory,
);

export const IMPORTANT_NOTIFICATION_TYPES = categoryNames.flatMap(
  category => NOTIFICATION_CATEGORIES[category].importantTypes,
);

/** The channels of one category. `alert` covers the system tray and scheduled reminders. */
export const notificationChannelsSchema = z
  .object({ alert: z.boolean(), email: z.boolean(), sms: z.boolean() })
  .partial();

/** Maps a category to its channels. A missing category or channel is enabled. */
export const notificationPreferencesSchema = z.record(
  z.string(),
  notificationChannelsSchema,
);

export function listCategoryTypes(category) {
  const { importantTypes, otherTypes } = NOTIFICATION_CATEGORIES[category];
  return [...importantTypes, ...otherTypes];
}

export function getCategoryChannels(preferences, category) {
  return { alert: true, email: true, sms: true, ...preferences?.[category] };
}

export function getTypeCategory(type) {
  return categoryNames.find(category =>
    listCategoryTypes(category).includes(type),
  );
}

/** Returns `{ alert, email, sms }` for the notification `type`. All are true for an unknown type. */
export function getTypeChannels(preferences, type) {
  return getCategoryChannels(preferences, getTypeCategory(type));
}

/** Returns the plain-text `{ title, body }` of a notification, from common/locales through the i18next function `t`. */
export function translateNotification(t, { type, params, actor }) {
  const actorName = actor?.isDeleted
    ? t('notificationActor.deleted')
    : actor?.name;
  const values = { ...params, actorName };
  return {
    title: t(`notificationTypes.${type}.title`, values),
    body: t(`notificationTypes.${type}.body`, values),
  };
}
