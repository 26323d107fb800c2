// Money is `{ amountMinor, currency }`. `rates` maps a currency to its rate in micros:
// millionths of one major unit per US dollar. All arithmetic is on integers.
import { z } from 'zod';
import { COINS_PER_USD } from './coins.js';
import {
  currencySchema,
  getCurrencyExponent,
  MAX_AMOUNT_MINOR,
} from './money.js';
import { buildIssueOptions } from './schemas.js';

export const RATE_EXPONENT = 6;
export const USD_RATE_MICROS = 10 ** RATE_EXPONENT;

const CENTS_PER_COIN = 100 / COINS_PER_USD;

export const exchangeRateSchema = z.object({
  currency: currencySchema.refine(
    currency => currency !== 'USD',
    buildIssueOptions('BASE_CURRENCY'),
  ),
  rateMicros: z.int().min(1).max(MAX_AMOUNT_MINOR),
});

/** Returns the millionths of one minor unit of `currency` that one US dollar buys. */
function getMinorRate(currency, rates) {
  return BigInt(rates[currency]) * BigInt(10 ** getCurrencyExponent(currency));
}

export function convertCoinsToMoney(coins) {
  return { amountMinor: coins * CENTS_PER_COIN, currency: 'USD' };
}

/** Returns the value of `money` in minor units of `targetCurrency`, rounded down. */
export function convertRoundingDown(money, targetCurrency, rates) {
  return Number(
    (BigInt(money.amountMinor) * getMinorRate(targetCurrency, rates)) /
      getMinorRate(money.currency, rates),
  );
}

/** Returns the value of `money` in coins, rounded down. */
export function convertMoneyToCoins(money, rates) {
  return Math.floor(convertRoundingDown(money, 'USD', rates) / CENTS_PER_COIN);
}

/** Returns what remains of `price` after `coins`, in minor units of `currency`. It rounds once, upwards. */
export function calculateCharge({ price, coins = 0, currency, rates }) {
  const priceRate = getMinorRate(price.currency, rates);
  const usdRate = getMinorRate('USD', rates);
  const remainder =
    BigInt(price.amountMinor) * usdRate -
    BigInt(convertCoinsToMoney(coins).amountMinor) * priceRate;
  const numerator = remainder * getMinorRate(currency, rates);
  const denominator = priceRate * usdRate;
  return Number((numerator + denominator - BigInt(1)) / denominator);
}
