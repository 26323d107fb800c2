import moment from 'moment-timezone';
import { ValidationError } from '../../lib/errors.js';

export function assertKnownTimeZone(timeZone) {
  if (!moment.tz.zone(timeZone)) {
    throw new ValidationError([{ path: 'timeZone', code: 'INVALID_FORMAT' }]);
  }
}

/** Lists the zones that belong to a country, which leaves out aliases and fixed offsets. */
export function listTimeZones({ clock }) {
  const names = new Set(
    moment.tz.countries().flatMap(code => moment.tz.zonesForCountry(code)),
  );
  const items = [...names].sort().map(name => ({
    name,
    utcOffset: moment.tz(clock.getCurrentTime(), name).format('Z'),
  }));
  return { items };
}
