import dayjs from 'dayjs';
import advancedFormat from 'dayjs/plugin/advancedFormat';
import i18next from 'i18next';

// Adds the ordinal token `Do`, for the French "1er janvier".
dayjs.extend(advancedFormat);

/** Capitalizes a date that stands alone, such as a heading. French month and weekday names are lower case. */
export function capitalizeDate(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatTime(time) {
  return dayjs(time).format('HH:mm');
}

export function formatLongDate(date) {
  return dayjs(date).format(i18next.t('format.longDate'));
}

export function formatMonth(date) {
  return dayjs(date).format('MMMM YYYY');
}

/** Returns the calendar date on the device as YYYY-MM-DD. */
export function formatIsoDate(date) {
  return dayjs(date).format('YYYY-MM-DD');
}

export function isToday(time) {
  return dayjs(time).isSame(dayjs(), 'day');
}

/** "3 Jan", or "18 Dec 2025" in another year. */
function formatShortDate(time) {
  const date = dayjs(time);
  return date.format(date.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "Today", "Yesterday", or the result of `formatShortDate`. */
export function formatDay(time) {
  const date = dayjs(time);
  if (isToday(date)) {
    return i18next.t('time.today');
  }
  if (isToday(date.add(1, 'day'))) {
    return i18next.t('time.yesterday');
  }
  return formatShortDate(date);
}

/** For a narrow column, in which "Yesterday" and the French "Aujourd’hui" do not fit. */
export function formatShortDay(time) {
  return isToday(time) ? i18next.t('time.todayShort') : formatShortDate(time);
}

/** "Just now", "12m ago", "2h ago", and after 24 hours the result of `formatDay`. */
export function formatElapsedTime(time) {
  const minuteCount = dayjs().diff(time, 'minute');
  if (minuteCount < 1) {
    return i18next.t('time.justNow');
  }
  if (minuteCount < 60) {
    return i18next.t('time.minutesAgo', { minutes: minuteCount });
  }
  if (minuteCount < 24 * 60) {
    return i18next.t('time.hoursAgo', { hours: Math.floor(minuteCount / 60) });
  }
  return formatDay(time);
}

/** "Tue 12 Jan", or "Tue 4 Jan 2028" in another year. */
export function formatWeekdayDate(time) {
  const date = dayjs(time);
  return date.format(
    date.isSame(dayjs(), 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY',
  );
}
