import { RATE_EXPONENT } from '@dandali/common/exchange.js';
import {
  formatDecimal,
  formatMoney as formatMoneyInLocale,
  getCurrencyExponent,
} from '@dandali/common/money.js';
import i18next from 'i18next';

const MIN_ROUNDED_ESTIMATE_MAJOR = 100;
const REFERENCE_LENGTH = 8;
const MAX_UNGROUPED_ACCOUNT_NUMBER_LENGTH = 14;

/** Formats `amountMinor` of `currency` in the app's language. */
export function formatMoney(amountMinor, currency) {
  return formatMoneyInLocale(amountMinor, currency, i18next.language);
}

/** Formats a converted amount. A large one is rounded to major units, since its fraction would be false precision. */
export function formatEstimate(amountMinor, currency) {
  const minorPerMajor = 10 ** getCurrencyExponent(currency);
  const amountMajor = Math.round(amountMinor / minorPerMajor);
  return amountMajor < MIN_ROUNDED_ESTIMATE_MAJOR
    ? formatMoney(amountMinor, currency)
    : formatMoney(amountMajor * minorPerMajor, currency);
}

export function formatRate(rateMicros) {
  return formatDecimal(rateMicros, RATE_EXPONENT, i18next.language);
}

/** "1 coin", "1,240 coins" */
export function formatCoins(coins) {
  return i18next.t('money.coins', { count: coins });
}

export function getCurrencyName(currency) {
  return i18next.t(`currencyNames.${currency}`);
}

/** Returns picker options for `currencies`, sorted by name in `language`. */
export function listCurrencyOptions(currencies, language) {
  const { compare } = new Intl.Collator(language);
  return currencies
    .map(currency => ({
      value: currency,
      label: getCurrencyName(currency),
      detail: currency,
    }))
    .sort((first, second) => compare(first.label, second.label));
}

/** Splits a long account number, such as an IBAN, into groups of four. */
export function formatAccountNumber(accountNumber) {
  return accountNumber.length > MAX_UNGROUPED_ACCOUNT_NUMBER_LENGTH
    ? accountNumber.match(/.{1,4}/g).join(' ')
    : accountNumber;
}

/** The end of `id`, which a member can read out to support. */
export function formatReference(id) {
  return id.slice(-REFERENCE_LENGTH).toUpperCase();
}
