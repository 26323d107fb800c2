import { ASSESSMENTS_KEY, ATTEMPTS_KEY } from '../../api/assessments';
import { ASSESSMENT_ROUTES } from '../../utils/routes/assessments';

export const ASSESSMENT_NOTIFICATION_TYPES = {
  assessment_graded: {
    icon: 'timer-check-outline',
    tone: 'primary',
    route: ASSESSMENT_ROUTES.attempt,
    invalidatedKeys: [ASSESSMENTS_KEY, ATTEMPTS_KEY],
  },
};
