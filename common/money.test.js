import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateCharge, convertMoneyToCoins } from './exchange.js';
import {
  currencySchema,
  formatMoney,
  parseAmount,
  parseDecimal,
} from './money.js';

const PARSE_CASES = [
  ['7500', 'XOF', 'fr', 7500],
  ['7.500', 'XOF', 'fr', 7500],
  ['7500,00', 'XOF', 'fr', 7500],
  ['7500,50', 'XOF', 'fr', null],
  ['7.000', 'XOF', 'en', null],
  ['1,005', 'TND', 'fr', 1005],
  ['1.005', 'TND', 'fr-TN', 1005],
  ['1,005', 'TND', 'en', 1005000],
  ['1 500,50', 'EUR', 'fr', 150050],
  ['1\u00a0500,50', 'EUR', 'fr', 150050],
  ['1\u202f500,50', 'EUR', 'fr', 150050],
  ['1.500,50', 'EUR', 'en', 150050],
  ['1,500.50', 'NGN', 'en', 150050],
  ['1500,50', 'NGN', 'en', 150050],
  ['1,500', 'NGN', 'en', 150000],
  ['85,000,000', 'NGN', 'en', 8500000000],
  ['١٥٠٠٫٥', 'EGP', 'en', 150050],
  ['19.99', 'USD', 'en', 1999],
  ['.5', 'USD', 'en', 50],
  ['0', 'USD', 'en', 0],
  ['1.5', 'MGA', 'en', 150],
  ['10', 'SLL', 'en', null],
  ...[
    '',
    '.',
    '-5',
    '1e3',
    '1,50,0',
    '1,500,50',
    '1 50',
    '1.999',
    '$5',
    '9'.repeat(20),
  ].map(text => [text, 'USD', 'en', null]),
];

for (const [text, currency, locale, expected] of PARSE_CASES) {
  test(`parses ${currency} "${text}" in ${locale} as ${expected}`, () => {
    assert.equal(parseAmount(text, currency, locale), expected);
  });
}

test('reports a fraction that the exponent cannot hold', () => {
  assert.deepEqual(parseDecimal('7500,50', 0, 'fr'), {
    errorCode: 'AMOUNT_TOO_PRECISE',
  });
});

const FORMAT_CASES = [
  [3850000, 'NGN', 'en', '₦38,500'],
  [8500000000, 'NGN', 'en', '₦85,000,000'],
  [32000, 'GHS', 'en', 'GH₵\u00a0320'],
  [45000, 'XOF', 'en', '45,000\u00a0CFA'],
  [1240, 'USD', 'en', '$12.40'],
  [5, 'USD', 'en', '$0.05'],
  [1005, 'TND', 'fr', '1,005\u00a0DT'],
  [150050, 'EUR', 'fr', '1\u202f500,50\u00a0€'],
  [1000, 'CHF', 'en', 'CHF\u00a010'],
];

for (const [amountMinor, currency, locale, expected] of FORMAT_CASES) {
  test(`formats ${currency} ${amountMinor} in ${locale} as ${expected}`, () => {
    assert.equal(formatMoney(amountMinor, currency, locale), expected);
  });
}

test('accepts only currencies in circulation', () => {
  const acceptedCodes = ['SLE', 'ZWG', 'SLL', 'ZWL', 'XAU', 'XXX'].filter(
    code => currencySchema.safeParse(code).success,
  );

  assert.deepEqual(acceptedCodes, ['SLE', 'ZWG']);
});

const rates = { USD: 1000000, GBP: 790000, XOF: 605000000, NGN: 1550000000 };
const price = { amountMinor: 45000, currency: 'XOF' };

test('rounds a charge up', () => {
  assert.equal(calculateCharge({ price, currency: 'GBP', rates }), 5877);
});

test('subtracts coins before it rounds a charge', () => {
  assert.equal(
    calculateCharge({ price, coins: 1001, currency: 'GBP', rates }),
    5086,
  );
});

test('rounds earnings down', () => {
  assert.equal(convertMoneyToCoins(price, rates), 7438);
});

test('charges a large price in its own currency exactly', () => {
  const largePrice = { amountMinor: 9999999999999, currency: 'NGN' };

  assert.equal(
    calculateCharge({ price: largePrice, currency: 'NGN', rates }),
    9999999999999,
  );
});
