import { COUNTRY_CODES } from '@dandali/common/countries.js';
import i18next from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** `countryNames` in the locale replaces formal ISO names, such as "United Republic of Tanzania". */
export function getCountryName(countryCode) {
  if (!countryCode) {
    return '';
  }
  const [isoName] = [
    i18next.t(`isoCountryNames.${countryCode}`, { returnObjects: true }),
  ].flat();
  return i18next.t(`countryNames.${countryCode}`, { defaultValue: isoName });
}

export function getCountryFlag(countryCode) {
  return String.fromCodePoint(
    ...Array.from(
      countryCode,
      letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
    ),
  );
}

function listCountryOptions(language) {
  const { compare } = new Intl.Collator(language);
  return COUNTRY_CODES.map(code => ({
    value: code,
    label: getCountryName(code),
    prefix: getCountryFlag(code),
  })).sort((first, second) => compare(first.label, second.label));
}

/** Returns picker options, sorted by name in the app's language. */
export function useCountryOptions() {
  const { language } = useTranslation().i18n;
  return useMemo(() => listCountryOptions(language), [language]);
}
