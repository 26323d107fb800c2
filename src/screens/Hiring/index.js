import { HIRING_ROUTES } from '../../utils/routes/jobs';
import { ApplicantScreen } from './ApplicantScreen';
import { ApplicantsScreen } from './ApplicantsScreen';
import { CompanyEditorScreen } from './CompanyEditorScreen';
import { JobEditorScreen } from './JobEditorScreen';
import { MyRolesScreen } from './MyRolesScreen';
import { TalentSearchScreen } from './TalentSearchScreen';

export const HIRING_SCREENS = {
  [HIRING_ROUTES.myRoles]: () => MyRolesScreen,
  [HIRING_ROUTES.jobEditor]: () => JobEditorScreen,
  [HIRING_ROUTES.companyEditor]: () => CompanyEditorScreen,
  [HIRING_ROUTES.applicants]: () => ApplicantsScreen,
  [HIRING_ROUTES.applicant]: () => ApplicantScreen,
  [HIRING_ROUTES.talentSearch]: () => TalentSearchScreen,
};
