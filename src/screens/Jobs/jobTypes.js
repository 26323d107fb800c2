import { JOB_TYPES } from '@dandali/common/jobs.js';

const JOB_TYPE_ICONS = {
  full: 'clock-outline',
  part: 'circle-half-full',
  contract: 'file-sign',
};

export function listJobTypeOptions(t) {
  return JOB_TYPES.map(value => ({
    value,
    label: t(`jobs.types.${value}`),
    icon: JOB_TYPE_ICONS[value],
  }));
}
