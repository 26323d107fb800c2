import { useTranslation } from 'react-i18next';
import { Tag } from '../content/Tag';

const STATUS_TONES = {
  requested: 'warning',
  approved: 'primary',
  paid: 'success',
  rejected: 'error',
};

export function WithdrawalStatusTag({ status }) {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`withdrawals.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
