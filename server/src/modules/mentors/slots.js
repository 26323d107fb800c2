import { getUtcDate } from '@dandali/common/deadlines.js';
import {
  BOOKING_HORIZON_DAYS,
  getWindowMinutes,
} from '@dandali/common/mentors.js';
import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from '../../lib/time.js';

/** Returns `{ minute, durationMin }` for each session that the windows of `isoWeekday` offer, in start order. */
function listSessionTimes(weeklyWindows, isoWeekday) {
  const sessionTimes = [];
  for (const weeklyWindow of weeklyWindows.filter(
    ({ weekday }) => weekday === isoWeekday,
  )) {
    const { durationMin } = weeklyWindow;
    const { startMinute, endMinute } = getWindowMinutes(weeklyWindow);
    for (
      let minute = startMinute;
      minute + durationMin <= endMinute;
      minute += durationMin
    ) {
      sessionTimes.push({ minute, durationMin });
    }
  }
  return sessionTimes.sort((first, second) => first.minute - second.minute);
}

/**
 * Yields `{ startMs, endMs, wallClockMs, durationMin }` for each session on the dates of the booking horizon.
 * `wallClockMs` is the mentor's local time read as UTC. Zone offsets are in minutes west of UTC.
 */
function* generateSessions(
  { slots: weeklyWindows, datesOff, timeZone },
  currentMs,
) {
  const zone = moment.tz.zone(timeZone);
  const todayMs = new Date(
    currentMs - zone.utcOffset(currentMs) * MINUTE_MS,
  ).setUTCHours(0, 0, 0, 0);
  for (let dayIndex = 0; dayIndex < BOOKING_HORIZON_DAYS; dayIndex += 1) {
    const date = new Date(todayMs + dayIndex * DAY_MS);
    if (datesOff.includes(getUtcDate(date))) {
      continue;
    }
    const sessionTimes = listSessionTimes(weeklyWindows, date.getUTCDay() || 7);
    for (const { minute, durationMin } of sessionTimes) {
      const wallClockMs = date.getTime() + minute * MINUTE_MS;
      const offsetMin = zone.parse(wallClockMs);
      const startMs = wallClockMs + offsetMin * MINUTE_MS;
      // The offsets differ for a time that a daylight-saving transition skips, which would duplicate a later slot.
      if (zone.utcOffset(startMs) === offsetMin) {
        const endMs = startMs + durationMin * MINUTE_MS;
        yield { startMs, endMs, wallClockMs, durationMin };
      }
    }
  }
}

function hasOverlap(session, periods) {
  return periods.some(
    ([startMs, endMs]) => startMs < session.endMs && session.startMs < endMs,
  );
}

/** Yields, in start order, the slots of `mentor` that start after `currentTime` and overlap none of `busyPeriods`. */
export function* generateSlots(mentor, { currentTime, busyPeriods = [] }) {
  if (!mentor.isBookable) {
    return;
  }
  const currentMs = currentTime.getTime();
  for (const session of generateSessions(mentor, currentMs)) {
    if (session.startMs > currentMs && !hasOverlap(session, busyPeriods)) {
      yield {
        startAt: new Date(session.startMs),
        endAt: new Date(session.endMs),
        durationMin: session.durationMin,
        mentorTime: new Date(session.wallClockMs).toISOString().slice(11, 16),
      };
    }
  }
}
