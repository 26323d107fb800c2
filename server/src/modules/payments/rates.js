import { USD_RATE_MICROS } from '@dandali/common/exchange.js';
import { BusinessRuleError } from '../../lib/errors.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';

/** Returns `{ [currency]: rateMicros }` for USD and every currency whose rate has not expired. */
export async function getExchangeRates({ clock }, db) {
  const rows = await db('exchangeRates')
    .where('expiresAt', '>', clock.getCurrentTime())
    .select('currency', 'rateMicros');
  return {
    USD: USD_RATE_MICROS,
    ...Object.fromEntries(rows.map(row => [row.currency, row.rateMicros])),
  };
}

export function assertHasRate(rates, currency) {
  if (!rates[currency]) {
    throw new BusinessRuleError(
      'CURRENCY_NOT_PAYABLE',
      `Currency ${currency} has no current exchange rate`,
      { currency },
    );
  }
}

export async function assertPayableCurrency(context, db, currency) {
  assertHasRate(await getExchangeRates(context, db), currency);
}

/** Inserts or renews each rate of `rates` for EXCHANGE_RATE_TTL_DAYS. */
export async function saveExchangeRates({ clock, config }, db, rates) {
  const updatedAt = clock.getCurrentTime();
  const expiresAt = addMilliseconds(
    updatedAt,
    config.EXCHANGE_RATE_TTL_DAYS * DAY_MS,
  );
  await db('exchangeRates')
    .insert(
      Object.entries(rates).map(([currency, rateMicros]) => ({
        currency,
        rateMicros,
        updatedAt,
        expiresAt,
        remindedAt: null,
      })),
    )
    .onConflict('currency')
    .merge();
}
