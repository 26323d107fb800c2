import { useTranslation } from 'react-i18next';
import { Tag } from '../../components';

const TONES_BY_STATUS = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
};

export function EnquiryStatusTag({ status }) {
  const { t } = useTranslation();
  return (
    <Tag
      tone={TONES_BY_STATUS[status]}
      label={t(`enquiries.statuses.${status}`)}
    />
  );
}
