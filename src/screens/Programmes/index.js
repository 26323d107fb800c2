import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { MyProgrammesScreen } from './MyProgrammesScreen';
import { ProgrammeApplicantScreen } from './ProgrammeApplicantScreen';
import { ProgrammeApplicantsScreen } from './ProgrammeApplicantsScreen';
import { ProgrammeApplicationScreen } from './ProgrammeApplicationScreen';
import { ProgrammeApplyScreen } from './ProgrammeApplyScreen';
import { ProgrammeDetailScreen } from './ProgrammeDetailScreen';
import { ProgrammeEditorScreen } from './ProgrammeEditorScreen';
import { ProgrammesScreen } from './ProgrammesScreen';

export const PROGRAMME_SCREENS = {
  [PROGRAMME_ROUTES.list]: () => ProgrammesScreen,
  [PROGRAMME_ROUTES.detail]: () => ProgrammeDetailScreen,
  [PROGRAMME_ROUTES.apply]: () => ProgrammeApplyScreen,
  [PROGRAMME_ROUTES.application]: () => ProgrammeApplicationScreen,
  [PROGRAMME_ROUTES.myProgrammes]: () => MyProgrammesScreen,
  [PROGRAMME_ROUTES.editor]: () => ProgrammeEditorScreen,
  [PROGRAMME_ROUTES.applicants]: () => ProgrammeApplicantsScreen,
  [PROGRAMME_ROUTES.applicant]: () => ProgrammeApplicantScreen,
};
