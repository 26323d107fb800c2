import { useTranslation } from 'react-i18next';
import { Tag } from '../../components';

const TONES_BY_STATUS = {
  submitted: 'primary',
  viewed: 'warning',
  shortlisted: 'success',
  hired: 'success',
  awarded: 'success',
  rejected: 'error',
  declined: 'error',
  withdrawn: 'neutral',
};

export function ApplicationStatusTag({ status }) {
  const { t } = useTranslation();
  return (
    <Tag
      tone={TONES_BY_STATUS[status]}
      label={t(`applications.statuses.${status}`)}
    />
  );
}
