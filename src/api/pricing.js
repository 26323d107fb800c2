import { calculateCharge, USD_RATE_MICROS } from '@dandali/common/exchange.js';
import { useAccount } from './account';

const DEFAULT_RATES = { USD: USD_RATE_MICROS };

/**
 * The member's currencies and the current exchange rates. They arrive with the account, so a price needs no request.
 * The estimate functions take and return `{ amountMinor, currency }`, or return null if a rate is missing.
 */
export function usePricing() {
  const {
    currency = 'USD',
    paymentCurrency = 'USD',
    exchangeRates: rates = DEFAULT_RATES,
  } = useAccount().data ?? {};

  function estimateIn(targetCurrency, price, coins) {
    if (!rates[targetCurrency] || !rates[price.currency]) {
      return null;
    }
    return {
      amountMinor: calculateCharge({
        price,
        coins,
        currency: targetCurrency,
        rates,
      }),
      currency: targetCurrency,
    };
  }

  return {
    currency,
    rates,
    // The default currency of a payable price.
    priceCurrency: rates[currency] ? currency : 'USD',
    paymentCurrency,
    isCardPaymentAvailable: paymentCurrency !== null,
    estimatePrice: price => estimateIn(currency, price),
    estimateCharge: (price, coins) => estimateIn(paymentCurrency, price, coins),
  };
}
