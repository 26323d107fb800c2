import { SESSION_DURATIONS_MIN } from '@dandali/common/mentors.js';
import dayjs from 'dayjs';
import { capitalizeDate } from '../../utils/dates';

/** `weekday` is 1 for Monday to 7 for Sunday, and `template` a dayjs format. */
export function formatWeekday(weekday, template = 'dddd') {
  return capitalizeDate(dayjs().day(weekday).format(template));
}

export function listDurationOptions(t, durationsMin = SESSION_DURATIONS_MIN) {
  return durationsMin.map(minutes => ({
    value: minutes,
    label: t('mentors.duration', { minutes }),
  }));
}
