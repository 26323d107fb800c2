import moment from 'moment-timezone';
import { ValidationError } from '../../lib/errors.js';

// The zones that belong to a country, which leaves out aliases and fixed offsets.
const COUNTRY_ZONE_NAMES = [
  ...new Set(
    moment.tz.countries().flatMap(code => moment.tz.zonesForCountry(code)),
  ),
].sort();

export function assertKnownTimeZone(timeZone) {
  if (!moment.tz.zone(timeZone)) {
    throw new ValidationError([{ path: 'timeZone', code: 'INVALID_FORMAT' }]);
  }
}

/** Formats an offset in minutes west of UTC: -330 gives "+05:30". */
function formatUtcOffset(offsetMin) {
  const hours = String(Math.floor(Math.abs(offsetMin) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMin) % 60).padStart(2, '0');
  return `${offsetMin > 0 ? '-' : '+'}${hours}:${minutes}`;
}

export function listTimeZones({ clock }) {
  const currentMs = clock.getCurrentTime().getTime();
  const items = COUNTRY_ZONE_NAMES.map(name => ({
    name,
    utcOffset: formatUtcOffset(moment.tz.zone(name).utcOffset(currentMs)),
  }));
  return { items };
}
