import currencyCodes from 'currency-codes';
import { z } from 'zod';
import { normalizeIdentifier } from './text.js';

export const MAX_AMOUNT_MINOR = 10 ** 13;
const MAX_CURRENCY_EXPONENT = 3;

// ISO 4217 also lists accounting units, metals and test codes, in which nobody sets a price.
const NON_TENDER_PATTERN =
  /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|OF|PF)..)$/;

const CURRENCIES = new Map(
  currencyCodes.data
    .filter(({ code }) => !NON_TENDER_PATTERN.test(code))
    .map(record => [record.code, record]),
);

export const CURRENCY_CODES = Array.from(CURRENCIES.keys());

// The symbols in local use. Intl's differ between Android, iOS and Node, and are often only the code.
const LEADING_SYMBOLS = {
  AUD: 'A$',
  BWP: 'P',
  CAD: 'CA$',
  EGP: 'E£',
  ETB: 'Br\u00a0',
  EUR: '€',
  GBP: '£',
  GHS: 'GH₵\u00a0',
  GMD: 'D',
  INR: '₹',
  KES: 'KSh\u00a0',
  LRD: 'L$',
  MUR: 'Rs\u00a0',
  MWK: 'MK\u00a0',
  NAD: 'N$',
  NGN: '₦',
  SLE: 'Le\u00a0',
  TZS: 'TSh\u00a0',
  UGX: 'USh\u00a0',
  USD: '$',
  ZAR: 'R\u00a0',
  ZMW: 'K',
  ZWG: 'ZiG\u00a0',
};
const TRAILING_SYMBOLS = {
  AOA: 'Kz',
  BIF: 'FBu',
  CDF: 'FC',
  DZD: 'DA',
  GNF: 'FG',
  MAD: 'DH',
  MGA: 'Ar',
  MZN: 'MT',
  RWF: 'Frw',
  TND: 'DT',
  XAF: 'FCFA',
  XOF: 'CFA',
};

const NUMBER_FORMATS = {
  en: { decimalSeparator: '.', groupSeparator: ',', hasLeadingSymbol: true },
  fr: {
    decimalSeparator: ',',
    groupSeparator: '\u202f',
    hasLeadingSymbol: false,
  },
};

const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([ ,.])\d{3}(\1\d{3})*$/;

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .pipe(z.enum(CURRENCY_CODES));
export const amountMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);

/** Returns the number of decimal digits in the minor unit of `currency`. */
export function getCurrencyExponent(currency) {
  return CURRENCIES.get(currency).digits;
}

export function getCurrencySymbol(currency) {
  return (
    LEADING_SYMBOLS[currency]?.trim() ?? TRAILING_SYMBOLS[currency] ?? currency
  );
}

function getNumberFormat(locale = 'en') {
  return NUMBER_FORMATS[locale.slice(0, 2)] ?? NUMBER_FORMATS.en;
}

function normalizeNumberText(text) {
  return normalizeIdentifier(text)
    .replace(/[\s\u066c]+/g, ' ')
    .replace(/\u066b/g, '.');
}

/** Returns the index of the decimal separator in `text`, or -1 if every separator groups digits. */
function findDecimalIndex(text, exponent, locale) {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index === -1 || !GROUPED_INTEGER_PATTERN.test(text)) {
    return index;
  }
  const separator = text[index];
  if (text.indexOf(separator) !== index) {
    return -1;
  }
  // Only the form "1,500" is ambiguous. Some keypads offer a point whatever the language.
  const isDecimal =
    separator === getNumberFormat(locale).decimalSeparator ||
    (separator === '.' && exponent >= 3);
  return isDecimal ? index : -1;
}

/** Returns `{ value }`, the number in `text` times 10 to the power of `exponent`, or `{ errorCode }`. */
export function parseDecimal(text, exponent, locale) {
  const numberText = normalizeNumberText(text);
  const index = findDecimalIndex(numberText, exponent, locale);
  const integerText = index === -1 ? numberText : numberText.slice(0, index);
  const fractionText = index === -1 ? '' : numberText.slice(index + 1);
  const isWellFormed =
    /\d/.test(numberText) &&
    /^\d*$/.test(fractionText) &&
    (/^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText)) &&
    (index === -1 || !integerText.includes(numberText[index]));
  if (!isWellFormed) {
    return { errorCode: 'AMOUNT_INVALID' };
  }
  const fractionDigits = fractionText.replace(/^00?$/, '');
  if (fractionDigits.length > exponent) {
    return { errorCode: 'AMOUNT_TOO_PRECISE' };
  }
  const value = Number(
    integerText.replace(/\D/g, '') + fractionDigits.padEnd(exponent, '0'),
  );
  return value > MAX_AMOUNT_MINOR
    ? { errorCode: 'AMOUNT_TOO_LARGE' }
    : { value };
}

/** Returns the minor units of `currency` that `text` states, or null. */
export function parseAmount(text, currency, locale) {
  if (!CURRENCIES.has(currency)) {
    return null;
  }
  return (
    parseDecimal(text, getCurrencyExponent(currency), locale).value ?? null
  );
}

/**
 * The inverse of `parseDecimal` for a non-negative `value`. It omits a fraction of zero. An amount keeps its
 * trailing zeros ("12.40"); a number with more decimals than any currency, such as a rate, drops them.
 */
export function formatDecimal(value, exponent, locale) {
  const { decimalSeparator, groupSeparator } = getNumberFormat(locale);
  const digits = String(value).padStart(exponent + 1, '0');
  const integerLength = digits.length - exponent;
  const integerText = digits
    .slice(0, integerLength)
    .replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  const fractionDigits = digits.slice(integerLength);
  const fractionText =
    exponent > MAX_CURRENCY_EXPONENT
      ? fractionDigits.replace(/0+$/, '')
      : fractionDigits;
  return Number(fractionText) === 0
    ? integerText
    : integerText + decimalSeparator + fractionText;
}

/** "₦38,500", "$12.40", "45,000 CFA". Every space in the result is non-breaking. */
export function formatMoney(amountMinor, currency, locale) {
  const numberText = formatDecimal(
    amountMinor,
    getCurrencyExponent(currency),
    locale,
  );
  if (TRAILING_SYMBOLS[currency] || !getNumberFormat(locale).hasLeadingSymbol) {
    return `${numberText}\u00a0${getCurrencySymbol(currency)}`;
  }
  return (LEADING_SYMBOLS[currency] ?? `${currency}\u00a0`) + numberText;
}
