import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { formatLongDate, formatTime } from '../../utils/dates';

export function NextAttemptNotice({ attempt: { nextAttemptAt } }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="calendar-refresh-outline"
      message={t('assessments.nextAttempt', {
        date: formatLongDate(nextAttemptAt),
        time: formatTime(nextAttemptAt),
      })}
    />
  );
}
