import { COUNTRY_CODES } from '@dandali/common/countries.js';
import { CURRENCY_CODES } from '@dandali/common/money.js';
import i18next from 'i18next';
import { getCountryName } from '../utils/countries';
import { formatLongDate } from '../utils/dates';
import { formatFileSize } from '../utils/format';
import { formatCoins, formatMoney, getCurrencyName } from '../utils/money';
import { applyLanguage } from '.';

beforeAll(() => applyLanguage('fr'));

test.each([
  [0, '0 pièce'],
  [1, '1 pièce'],
  [1240, '1\u202f240 pièces'],
  [1000000, '1\u202f000\u202f000 de pièces'],
])('formats %i coins as "%s"', (coins, expectedText) => {
  expect(formatCoins(coins)).toBe(expectedText);
});

test('uses the singular for a fraction below 2', () => {
  expect(i18next.t('events.duration.hours', { count: 1.5 })).toBe('1,5 heure');
});

test.each([
  ['2027-02-01', '1er février 2027'],
  ['2027-08-21', '21 août 2027'],
])('formats the date %s as "%s"', (date, expectedText) => {
  expect(formatLongDate(date)).toBe(expectedText);
});

test('formats money with a decimal comma and a trailing symbol', () => {
  expect(formatMoney(150050, 'EUR')).toBe('1\u202f500,50\u00a0€');
});

test('formats a file size in French units', () => {
  expect(formatFileSize(1.5 * 1024 * 1024)).toBe('1,5 Mo');
});

test.each([
  ['ZA', 'Afrique du Sud'],
  ['CD', 'RD Congo'],
])('names the country %s "%s"', (countryCode, expectedName) => {
  expect(getCountryName(countryCode)).toBe(expectedName);
});

test('has a name for every country and currency', () => {
  const names = [
    ...COUNTRY_CODES.map(getCountryName),
    ...CURRENCY_CODES.map(getCurrencyName),
  ];

  // i18next returns the key when it has no text.
  expect(names.filter(name => name.includes('Names.'))).toEqual([]);
});
