import { CURRENCY_CODES } from '@dandali/common/money.js';
import { countries } from 'countries-list';

/** Returns the currency that `user` chose, or else that of their country. */
export function getMemberCurrency(user) {
  const currency = user.currency ?? countries[user.country]?.currency[0];
  return CURRENCY_CODES.includes(currency) ? currency : 'USD';
}

/** Returns the currency in which `user` pays by card, or null if they cannot. */
export function getPaymentCurrency({ gatewayCurrencies }, { user, rates }) {
  return (
    [getMemberCurrency(user), 'USD'].find(
      currency => rates[currency] && gatewayCurrencies.includes(currency),
    ) ?? null
  );
}
