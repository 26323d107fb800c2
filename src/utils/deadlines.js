import { getClosingTime } from '@dandali/common/deadlines.js';
import dayjs from 'dayjs';
import i18next from 'i18next';
import { formatLongDate, formatTime } from './dates';

/** Returns the last minute before `deadline` passes: 23:59 is clearer than 00:00 of the next day. */
export function getLastOpenMinute(deadline) {
  return dayjs(getClosingTime(deadline)).subtract(1, 'minute');
}

/** Returns the last minute of `deadline` in device time: "17 January 2027 at 23:59". */
export function formatClosingTime(deadline) {
  const lastMinute = getLastOpenMinute(deadline);
  return i18next.t('time.closingTime', {
    date: formatLongDate(lastMinute),
    time: formatTime(lastMinute),
  });
}
