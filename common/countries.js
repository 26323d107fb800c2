import { getCountries } from 'libphonenumber-js/min';

// Ascension Island and Tristan da Cunha have numbering plans but no ISO 3166-1 code.
const NON_ISO_CODES = ['AC', 'TA'];

export const COUNTRY_CODES = getCountries().filter(
  code => !NON_ISO_CODES.includes(code),
);
