import { convertRoundingDown } from '@dandali/common/exchange.js';

const SUGGESTED_USD_CENTS = [500, 2000, 5000];

/** Returns amounts in minor units of `currency`, each rounded to one significant digit. */
export function listSuggestedAmounts(currency, rates) {
  return SUGGESTED_USD_CENTS.map(amountMinor => {
    const exactMinor = convertRoundingDown(
      { amountMinor, currency: 'USD' },
      currency,
      rates,
    );
    return Number(exactMinor.toPrecision(1));
  });
}
