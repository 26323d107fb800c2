import {
  convertCoinsToMoney,
  convertRoundingDown,
} from '@dandali/common/exchange.js';
import { useTranslation } from 'react-i18next';
import { usePricing } from '../../api/pricing';
import { formatEstimate, formatMoney } from '../../utils/money';

/** Returns a function from a number of coins to "Worth $12.40 · about ₦19,220". */
export function useCoinValueFormatter() {
  const { t } = useTranslation();
  const { currency: ownCurrency, rates } = usePricing();
  return function formatCoinValue(coins, currency = ownCurrency) {
    const value = convertCoinsToMoney(coins);
    const dollars = formatMoney(value.amountMinor, value.currency);
    if (coins === 0 || currency === value.currency || !rates[currency]) {
      return t('money.worth', { dollars });
    }
    return t('money.worthWithEstimate', {
      dollars,
      estimate: formatEstimate(
        convertRoundingDown(value, currency, rates),
        currency,
      ),
    });
  };
}
