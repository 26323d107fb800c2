export const MODERATION_ROUTES = {
  queue: 'ModerationQueue',
  reportCase: 'ReportCase', // { targetType, targetId }
  programmeVerification: 'ProgrammeVerification', // { programmeId }
  memberRecord: 'MemberRecord', // { userId }
  actionLog: 'StaffActionLog',
};
