import {
  BOOKING_HORIZON_DAYS,
  getWindowMinutes,
} from '@dandali/common/mentors.js';
import moment from 'moment-timezone';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.js';

/** `date` is a calendar date held as a UTC moment. */
function expandWindow(weeklyWindow, date, timeZone) {
  const { durationMin } = weeklyWindow;
  const { startMinute, endMinute } = getWindowMinutes(weeklyWindow);
  const slots = [];
  for (
    let minute = startMinute;
    minute + durationMin <= endMinute;
    minute += durationMin
  ) {
    const wallClockTime = date.clone().add(minute, 'minutes');
    const mentorTime = wallClockTime.format('HH:mm');
    const start = moment.tz(wallClockTime.toArray(), timeZone);
    // moment shifts a time that a daylight-saving transition skips, which would duplicate a later slot.
    if (start.format('HH:mm') === mentorTime) {
      const startAt = start.toDate();
      const endAt = addMilliseconds(startAt, durationMin * MINUTE_MS);
      slots.push({ startAt, endAt, durationMin, mentorTime });
    }
  }
  return slots;
}

function expandDate({ slots: weeklyWindows, datesOff, timeZone }, date) {
  if (datesOff.includes(date.format('YYYY-MM-DD'))) {
    return [];
  }
  return weeklyWindows
    .filter(({ weekday }) => weekday === date.isoWeekday())
    .flatMap(weeklyWindow => expandWindow(weeklyWindow, date, timeZone))
    .sort((first, second) => first.startAt - second.startAt);
}

function hasOverlap(slot, periods) {
  return periods.some(
    ({ startAt, endAt }) => startAt < slot.endAt && slot.startAt < endAt,
  );
}

/** Yields, in start order, the slots of `mentor` that start after `currentTime` and overlap none of `busyPeriods`. */
export function* generateSlots(mentor, { currentTime, busyPeriods = [] }) {
  if (!mentor.isBookable) {
    return;
  }
  const today = moment.tz(currentTime, mentor.timeZone).format('YYYY-MM-DD');
  for (let dayIndex = 0; dayIndex < BOOKING_HORIZON_DAYS; dayIndex += 1) {
    yield* expandDate(mentor, moment.utc(today).add(dayIndex, 'days')).filter(
      slot => slot.startAt > currentTime && !hasOverlap(slot, busyPeriods),
    );
  }
}
