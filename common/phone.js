import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { normalizeIdentifier } from './text.js';

/** Returns `text` in E.164 format, or null if it is invalid. `countryCode` applies to national numbers. */
export function normalizePhoneNumber(text, countryCode) {
  const phoneNumber = parsePhoneNumberFromString(
    normalizeIdentifier(text),
    countryCode,
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function getCallingCode(countryCode) {
  return `+${getCountryCallingCode(countryCode)}`;
}

/** Formats an E.164 number for reading: "+234 803 000 0042". */
export function formatPhoneNumber(e164Number) {
  return parsePhoneNumberFromString(e164Number).formatInternational();
}
