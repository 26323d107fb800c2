import { MODERATION_ROUTES } from '../../utils/routes/moderation';
import { ActionLogScreen } from './ActionLogScreen';
import { MemberRecordScreen } from './MemberRecordScreen';
import { ModerationQueueScreen } from './ModerationQueueScreen';
import { ProgrammeVerificationScreen } from './ProgrammeVerificationScreen';
import { ReportCaseScreen } from './ReportCaseScreen';

export const MODERATION_SCREENS = {
  [MODERATION_ROUTES.queue]: () => ModerationQueueScreen,
  [MODERATION_ROUTES.reportCase]: () => ReportCaseScreen,
  [MODERATION_ROUTES.programmeVerification]: () => ProgrammeVerificationScreen,
  [MODERATION_ROUTES.memberRecord]: () => MemberRecordScreen,
  [MODERATION_ROUTES.actionLog]: () => ActionLogScreen,
};
