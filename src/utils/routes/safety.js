export const SAFETY_ROUTES = {
  blockedMembers: 'BlockedMembers',
  contentReview: 'ContentReview', // { targetType, targetId }
};
