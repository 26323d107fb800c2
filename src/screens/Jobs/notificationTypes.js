import { APPLICATION_DEPENDENT_KEYS } from '../../api/applications';
import { HIRING_ROUTES, JOB_ROUTES } from '../../utils/routes/jobs';

const statusChange = {
  route: JOB_ROUTES.application,
  invalidatedKeys: APPLICATION_DEPENDENT_KEYS,
};

export const JOB_NOTIFICATION_TYPES = {
  application_received: {
    icon: 'account-plus-outline',
    tone: 'primary',
    route: HIRING_ROUTES.applicant,
    invalidatedKeys: APPLICATION_DEPENDENT_KEYS,
  },
  application_withdrawn: {
    icon: 'account-minus-outline',
    tone: 'neutral',
    route: HIRING_ROUTES.applicants,
    invalidatedKeys: APPLICATION_DEPENDENT_KEYS,
  },
  application_viewed: { ...statusChange, icon: 'eye-outline', tone: 'warning' },
  application_shortlisted: {
    ...statusChange,
    icon: 'star-outline',
    tone: 'success',
  },
  application_hired: { ...statusChange, icon: 'party-popper', tone: 'success' },
  application_rejected: {
    ...statusChange,
    icon: 'briefcase-outline',
    tone: 'neutral',
  },
};
