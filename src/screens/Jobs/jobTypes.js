import { JOB_TYPES } from '@dandali/common/jobs.js';

export function listJobTypeOptions(t) {
  return JOB_TYPES.map(value => ({ value, label: t(`jobs.types.${value}`) }));
}
