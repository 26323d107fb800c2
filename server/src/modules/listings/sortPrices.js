import { convertMoneyToCoins } from '@dandali/common/exchange.js';
import { getExchangeRates } from '../payments/rates.js';

const BATCH_SIZE = 5000;

export function calculateSortPrice({ priceMinor, currency }, rates) {
  return convertMoneyToCoins({ amountMinor: priceMinor, currency }, rates);
}

/** Recalculates `sortPrice` for up to BATCH_SIZE listings in each currency whose rate has changed. */
export async function refreshListingSortPrices(context) {
  const { db } = context;
  const rates = await getExchangeRates(context, db);
  for (const [currency, rateMicros] of Object.entries(rates)) {
    const listings = await db('listings')
      .where({ currency, status: 'active' })
      // Two ranges use the index, whereas <> would scan every listing in the currency.
      .whereRaw('(sort_rate_micros < ? OR sort_rate_micros > ?)', [
        rateMicros,
        rateMicros,
      ])
      .select('id', 'priceMinor', 'currency')
      .limit(BATCH_SIZE);
    if (listings.length === 0) {
      continue;
    }
    // Matching the price and currency skips a listing that was edited after the SELECT.
    // Waiting for a locked row could deadlock with `lockListings`, so such a row is left to the next run.
    await db.raw(
      `UPDATE listings SET sort_price = batch.sort_price, sort_rate_micros = :rateMicros
       FROM unnest(CAST(:ids AS uuid[]), CAST(:prices AS bigint[]), CAST(:sortPrices AS bigint[]))
         AS batch (id, price_minor, sort_price)
       WHERE listings.id = batch.id AND listings.price_minor = batch.price_minor AND listings.currency = :currency
         AND listings.id IN (SELECT id FROM listings WHERE id = ANY(CAST(:ids AS uuid[])) FOR NO KEY UPDATE SKIP LOCKED)`,
      {
        rateMicros,
        currency,
        ids: listings.map(listing => listing.id),
        prices: listings.map(listing => listing.priceMinor),
        sortPrices: listings.map(listing => calculateSortPrice(listing, rates)),
      },
    );
  }
}
