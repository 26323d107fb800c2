import { getUtcDate } from '@dandali/common/deadlines.js';
import {
  BOOKING_HORIZON_DAYS,
  getWindowMinutes,
} from '@dandali/common/mentors.js';
import moment from 'moment-timezone';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../lib/time.js';

/** `date` is midnight UTC of a calendar date. Zone offsets are in minutes west of UTC. */
function expandWindow(weeklyWindow, date, zone) {
  const { durationMin } = weeklyWindow;
  const { startMinute, endMinute } = getWindowMinutes(weeklyWindow);
  const slots = [];
  for (
    let minute = startMinute;
    minute + durationMin <= endMinute;
    minute += durationMin
  ) {
    const wallClockTime = addMilliseconds(date, minute * MINUTE_MS);
    const offsetMin = zone.parse(wallClockTime.getTime());
    const startAt = addMilliseconds(wallClockTime, offsetMin * MINUTE_MS);
    // The offsets differ for a time that a daylight-saving transition skips, which would duplicate a later slot.
    if (zone.utcOffset(startAt.getTime()) === offsetMin) {
      const endAt = addMilliseconds(startAt, durationMin * MINUTE_MS);
      const mentorTime = wallClockTime.toISOString().slice(11, 16);
      slots.push({ startAt, endAt, durationMin, mentorTime });
    }
  }
  return slots;
}

function expandDate({ slots: weeklyWindows, datesOff, timeZone }, date) {
  if (datesOff.includes(getUtcDate(date))) {
    return [];
  }
  const zone = moment.tz.zone(timeZone);
  const isoWeekday = date.getUTCDay() || 7;
  return weeklyWindows
    .filter(({ weekday }) => weekday === isoWeekday)
    .flatMap(weeklyWindow => expandWindow(weeklyWindow, date, zone))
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
    const date = addMilliseconds(new Date(today), dayIndex * DAY_MS);
    yield* expandDate(mentor, date).filter(
      slot => slot.startAt > currentTime && !hasOverlap(slot, busyPeriods),
    );
  }
}
