import {
  calculateCharge,
  convertMoneyToCoins,
} from '@dandali/common/exchange.js';
import { MAX_AMOUNT_MINOR } from '@dandali/common/money.js';
import { BusinessRuleError } from '../../lib/errors.js';
import { findUser } from '../users/queries.js';
import { getPaymentCurrency } from './currencies.js';
import { assertGatewayAccepts } from './gateway.js';
import { assertHasRate, getExchangeRates } from './rates.js';

const FREE_QUOTE = {
  chargeMinor: 0,
  chargeCurrency: 'USD',
  payoutCoins: 0,
  rates: {},
};

/** Returns the columns of a purchase that depend on exchange rates. */
export async function quotePurchase(context, trx, { buyerId, price, coins }) {
  if (price.amountMinor === 0 && coins === 0) {
    return FREE_QUOTE;
  }
  const rates = await getExchangeRates(context, trx);
  assertHasRate(rates, price.currency);
  const payoutCoins = convertMoneyToCoins(price, rates);
  if (coins > payoutCoins) {
    throw new RangeError(
      `coins (${coins}) exceeds the value of the price (${payoutCoins} coins)`,
    );
  }

  const user = await findUser(trx, buyerId);
  const currency = getPaymentCurrency(context, { user, rates }) ?? 'USD';
  const chargeMinor = calculateCharge({ price, coins, currency, rates });
  if (chargeMinor > MAX_AMOUNT_MINOR) {
    throw new BusinessRuleError(
      'AMOUNT_TOO_LARGE',
      `Charge of ${chargeMinor} ${currency} exceeds ${MAX_AMOUNT_MINOR}`,
    );
  }
  if (chargeMinor > 0) {
    assertGatewayAccepts(context, currency);
  }
  return {
    chargeMinor,
    chargeCurrency: currency,
    payoutCoins,
    rates: {
      [price.currency]: rates[price.currency],
      [currency]: rates[currency],
    },
  };
}
