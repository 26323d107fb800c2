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

export function listTimeZones({ clock }) {
  const items = COUNTRY_ZONE_NAMES.map(name => ({
    name,
    utcOffset: moment.tz(clock.getCurrentTime(), name).format('Z'),
  }));
  return { items };
}
