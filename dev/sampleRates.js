import { USD_RATE_MICROS } from '@dandali/common/exchange.js';
import { saveExchangeRates } from '@dandali/server/src/modules/payments/rates.js';

// Made-up figures of a plausible size, not market rates.
const UNITS_PER_USD = {
  CAD: 1.38,
  EGP: 49,
  ETB: 125,
  EUR: 0.92,
  GBP: 0.79,
  GHS: 15.5,
  KES: 129,
  MAD: 9.9,
  NGN: 1550,
  RWF: 1380,
  TND: 3.1,
  TZS: 2600,
  UGX: 3700,
  XAF: 605,
  XOF: 605,
  ZAR: 18.2,
  ZMW: 27,
};

export function renewSampleRates({ context }) {
  const entries = Object.entries(UNITS_PER_USD).map(([currency, units]) => [
    currency,
    Math.round(units * USD_RATE_MICROS),
  ]);
  return saveExchangeRates(context, context.db, Object.fromEntries(entries));
}
