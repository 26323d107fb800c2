import { ASSESSMENT_ROUTES } from '../../utils/routes/assessments';
import { AssessmentIntroScreen } from './AssessmentIntroScreen';
import { AssessmentsScreen } from './AssessmentsScreen';
import { AttemptScreen } from './AttemptScreen';

export const ASSESSMENT_SCREENS = {
  [ASSESSMENT_ROUTES.list]: () => AssessmentsScreen,
  [ASSESSMENT_ROUTES.intro]: () => AssessmentIntroScreen,
  [ASSESSMENT_ROUTES.attempt]: () => AttemptScreen,
};
