const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the UTC calendar date of `time` as YYYY-MM-DD. */
export function getUtcDate(time) {
  return time.toISOString().slice(0, 10);
}

/** A `deadline` (YYYY-MM-DD) includes its whole UTC date. Returns the first instant after it. */
export function getClosingTime(deadline) {
  return new Date(Date.parse(`${deadline}T00:00:00Z`) + DAY_MS);
}

export function isDeadlinePassed(deadline, currentTime) {
  return deadline < getUtcDate(currentTime);
}
