import dayjs from 'dayjs';
import i18next from 'i18next';
import { formatDay, formatTime } from '../../utils/dates';
import { getLastOpenMinute } from '../../utils/deadlines';

const CLOSING_SOON_DAYS = 7;

function countRemainingDays(deadline) {
  return getLastOpenMinute(deadline).diff(dayjs(), 'day');
}

export function isClosingSoon({ deadline, isOpen }) {
  return isOpen && countRemainingDays(deadline) <= CLOSING_SOON_DAYS;
}

/** "Closed", "Closes at 00:59" within 24 hours, "3 days left" within a week, and otherwise "Apply by 12 Feb". */
export function describeDeadline(programme) {
  const lastMinute = getLastOpenMinute(programme.deadline);
  const remainingDays = countRemainingDays(programme.deadline);
  if (!programme.isOpen || dayjs().isAfter(lastMinute, 'minute')) {
    return i18next.t('programmes.deadline.closed');
  }
  if (remainingDays === 0) {
    return i18next.t('programmes.deadline.time', {
      time: formatTime(lastMinute),
    });
  }
  if (isClosingSoon(programme)) {
    return i18next.t('programmes.deadline.daysLeft', { count: remainingDays });
  }
  return i18next.t('programmes.deadline.date', {
    date: formatDay(programme.deadline),
  });
}
