import { getClosingTime } from '@dandali/common/deadlines.js';
import { isPitchOpen } from '@dandali/common/pitches.js';
import dayjs from 'dayjs';
import { formatMoney } from '../../utils/money';

/** The amount that the goal bar shows. For a closed pitch it is what had been raised before the refunds. */
export function getReachedMinor({ raisedMinor, refundedMinor }) {
  return raisedMinor + refundedMinor;
}

/** Rounds down, so that only a funded pitch shows 100. */
export function getGoalPercentage(pitch) {
  return Math.floor((getReachedMinor(pitch) * 100) / pitch.goalMinor);
}

/** "9 days left", "5 hours left", "Last hour", "Ended" or "Not published". */
export function formatTimeLeft(t, pitch) {
  if (pitch.status === 'draft') {
    return t('pitches.notPublished');
  }
  if (!isPitchOpen(pitch, new Date())) {
    return t('pitches.ended');
  }
  const hourCount = dayjs(getClosingTime(pitch.deadline)).diff(dayjs(), 'hour');
  return hourCount < 24
    ? t('pitches.hoursLeft', { count: hourCount })
    : t('pitches.daysLeft', { count: Math.floor(hourCount / 24) });
}

export function formatShareMessage(t, { title, goalMinor, currency }) {
  return t('pitches.shareMessage', {
    title,
    goal: formatMoney(goalMinor, currency),
  });
}
