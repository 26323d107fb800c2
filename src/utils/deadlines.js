import { getClosingTime } from '@dandali/common/deadlines.js';
import dayjs from 'dayjs';
import i18next from 'i18next';
import { formatLongDate, formatTime } from './dates';

/** Returns the last minute of `deadline` in device time: "17 January 2027 at 23:59". */
export function formatClosingTime(deadline) {
  const lastMinute = dayjs(getClosingTime(deadline)).subtract(1, 'minute');
  return i18next.t('time.closingTime', {
    date: formatLongDate(lastMinute),
    time: formatTime(lastMinute),
  });
}
