export const REVIEW_ROUTES = {
  list: 'Reviews', // { subjectType, subjectId, subjectName? }
  detail: 'Review', // { reviewId }
  editor: 'ReviewEditor', // { purchase: { id, type, payee }, stars? } or { reviewId }
  replyEditor: 'ReviewReplyEditor', // { reviewId }
  trackRecord: 'TrackRecord',
};
