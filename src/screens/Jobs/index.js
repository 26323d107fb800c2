import { JOB_ROUTES } from '../../utils/routes/jobs';
import { TAB_ROUTES } from '../../utils/routes/tabs';
import { ApplicationScreen } from './ApplicationScreen';
import { ApplicationsScreen } from './ApplicationsScreen';
import { JobDetailScreen } from './JobDetailScreen';
import { JobsScreen } from './JobsScreen';

export const JOBS_TAB = {
  name: TAB_ROUTES.jobs,
  titleKey: 'tabs.jobs',
  icon: 'briefcase-outline',
  selectedIcon: 'briefcase',
  getComponent: () => JobsScreen,
};

export const JOB_SCREENS = {
  [JOB_ROUTES.detail]: () => JobDetailScreen,
  [JOB_ROUTES.applications]: () => ApplicationsScreen,
  [JOB_ROUTES.application]: () => ApplicationScreen,
};
