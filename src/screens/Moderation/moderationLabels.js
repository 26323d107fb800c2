import { formatMonth } from '../../utils/dates';
import { joinDetails } from '../../utils/format';

const KIND_ICONS = {
  application: 'file-account-outline',
  article: 'text-box-outline',
  booking: 'calendar-text-outline',
  business: 'storefront-outline',
  comment: 'comment-outline',
  company: 'domain',
  event: 'calendar-outline',
  job: 'briefcase-outline',
  listing: 'tag-outline',
  mentor: 'account-star-outline',
  message: 'message-outline',
  pitch: 'lightbulb-outline',
  pitchUpdate: 'bullhorn-outline',
  podcast: 'microphone-outline',
  post: 'post-outline',
  profile: 'account-outline',
  programme: 'school-outline',
  programmeApplication: 'file-account-outline',
  review: 'star-outline',
  reviewReply: 'reply-outline',
  trackingNote: 'truck-outline',
};

/** Returns `{ icon, label }`. The server may report a `kind` that the installed app does not define. */
export function describeKind(t, kind) {
  return {
    icon: KIND_ICONS[kind] ?? 'flag-outline',
    label: t([`moderation.kinds.${kind}`, 'moderation.kinds.content']),
  };
}

export function describeRemovalCount(t, removalCount) {
  return removalCount > 0
    ? t('moderation.member.removalCount', { count: removalCount })
    : t('moderation.member.noRemovals');
}

/** "Joined March 2026 · 2 items removed" */
export function describeMemberHistory(t, { createdAt, removalCount }) {
  return joinDetails(
    t('moderation.member.joined', { month: formatMonth(createdAt) }),
    describeRemovalCount(t, removalCount),
  );
}
