export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const systemClock = { getCurrentTime: () => new Date() };

export function addMilliseconds(time, durationMs) {
  return new Date(time.getTime() + durationMs);
}

/** Returns the instant `ageMs` before the current time of `clock`. */
export function getCutoffTime(clock, ageMs) {
  return addMilliseconds(clock.getCurrentTime(), -ageMs);
}
