import dayjs from 'dayjs';
import i18next from 'i18next';
import {
  capitalizeDate,
  formatTime,
  formatWeekdayDate,
  isToday,
} from './dates';

/** "Today, 16:00", "Tomorrow, 16:00" or "Tue 12 Jan, 16:00". */
export function formatSessionStart(startAt) {
  const start = dayjs(startAt);
  const time = formatTime(start);
  if (isToday(start)) {
    return i18next.t('bookings.time.today', { time });
  }
  if (isToday(start.subtract(1, 'day'))) {
    return i18next.t('bookings.time.tomorrow', { time });
  }
  return i18next.t('bookings.time.date', {
    date: capitalizeDate(formatWeekdayDate(start)),
    time,
  });
}

export function formatSessionPeriod({ startAt, endAt }) {
  return `${formatTime(startAt)} – ${formatTime(endAt)}`;
}

/** "Tuesday 12 January" */
export function formatSessionDate(date) {
  return capitalizeDate(dayjs(date).format('dddd D MMMM'));
}
