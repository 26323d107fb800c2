import {
  PROGRAMME_APPLICATION_DEPENDENT_KEYS,
  PROGRAMMES_KEY,
} from '../../api/programmes';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';

const statusChange = {
  route: PROGRAMME_ROUTES.application,
  invalidatedKeys: PROGRAMME_APPLICATION_DEPENDENT_KEYS,
};

export const PROGRAMME_NOTIFICATION_TYPES = {
  programme_verified: {
    icon: 'check-decagram-outline',
    tone: 'success',
    route: PROGRAMME_ROUTES.detail,
    invalidatedKeys: [PROGRAMMES_KEY],
  },
  verification_declined: {
    icon: 'alert-decagram-outline',
    tone: 'warning',
    route: PROGRAMME_ROUTES.detail,
    invalidatedKeys: [PROGRAMMES_KEY],
  },
  programme_application_received: {
    icon: 'account-plus-outline',
    tone: 'primary',
    route: PROGRAMME_ROUTES.applicant,
    invalidatedKeys: PROGRAMME_APPLICATION_DEPENDENT_KEYS,
  },
  programme_application_shortlisted: {
    ...statusChange,
    icon: 'star-outline',
    tone: 'success',
  },
  programme_application_awarded: {
    ...statusChange,
    icon: 'party-popper',
    tone: 'success',
  },
  programme_application_declined: {
    ...statusChange,
    icon: 'school-outline',
    tone: 'neutral',
  },
};
