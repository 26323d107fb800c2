import dayjs from 'dayjs';
import i18next from 'i18next';
import { formatTime, formatWeekdayDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';

/** "Tue 12 Jan · 18:00", in device time. */
export function formatEventStart({ startsAt }) {
  return joinDetails(formatWeekdayDate(startsAt), formatTime(startsAt));
}

/** "18:00 to 19:30, your time", with the end date if it is another day. */
export function formatEventHours({ startsAt, endsAt }) {
  const values = {
    startTime: formatTime(startsAt),
    endTime: formatTime(endsAt),
    endDate: formatWeekdayDate(endsAt),
  };
  return dayjs(startsAt).isSame(endsAt, 'day')
    ? i18next.t('events.hours', values)
    : i18next.t('events.hoursUntilDate', values);
}
