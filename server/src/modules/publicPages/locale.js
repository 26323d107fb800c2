import { LANGUAGES } from '@dandali/common/languages.js';
import { formatMoney } from '@dandali/common/money.js';
import moment from 'moment-timezone';
import { MINUTE_MS } from '../../lib/time.js';
import { getTranslator } from '../../lib/translation.js';

// Like the app, English pages put the day first and use a 24-hour clock.
const INTL_LOCALES = { en: 'en-GB' };

/** Returns the UTC offset of `country` at `time`, or 0 if its time zones differ. */
function getUtcOffsetMinutes(time, country) {
  const zoneNames = moment.tz.zonesForCountry(country) ?? [];
  const offsets = zoneNames.map(zoneName =>
    moment.tz(time, zoneName).utcOffset(),
  );
  return new Set(offsets).size === 1 ? offsets[0] : 0;
}

/** "UTC", "UTC+1", "UTC+5:30" */
function formatUtcOffset(time, offsetMinutes) {
  if (offsetMinutes === 0) {
    return 'UTC';
  }
  const offsetText = moment(time).utcOffset(offsetMinutes).format('Z');
  return `UTC${offsetText.replace(/\b0(?=\d:)|:00$/g, '')}`;
}

function createLocale(language) {
  const intlLocale = INTL_LOCALES[language] ?? language;
  const countryNames = new Intl.DisplayNames(intlLocale, { type: 'region' });
  const dateFormat = new Intl.DateTimeFormat(intlLocale, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const dateTimeFormat = new Intl.DateTimeFormat(intlLocale, {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  return {
    t: getTranslator(language),
    formatMoney: (amountMinor, currency) =>
      formatMoney(amountMinor, currency, language),
    formatDate: date => dateFormat.format(new Date(date)),
    formatLocation: ({ city, country }) =>
      [city, countryNames.of(country)].filter(Boolean).join(', '),

    /** Returns the date and time in `country`, followed by the UTC offset. */
    formatTimeInCountry(time, country) {
      const offsetMinutes = getUtcOffsetMinutes(time, country);
      const localTimeText = dateTimeFormat.format(
        time.getTime() + offsetMinutes * MINUTE_MS,
      );
      return `${localTimeText} (${formatUtcOffset(time, offsetMinutes)})`;
    },
  };
}

const LOCALES = new Map(
  LANGUAGES.map(language => [language, createLocale(language)]),
);

/** Returns the translation function `t` and the formatters of `language`. */
export function getLocale(language) {
  return LOCALES.get(language);
}
