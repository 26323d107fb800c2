import { useTranslation } from 'react-i18next';
import { usePricing } from '../../api/pricing';
import { formatEstimate } from '../../utils/money';
import { Text } from '../content/Text';

/** "About £24.80" for a price in another currency than the member's, and otherwise nothing. Other props go to Text. */
export function PriceEstimate({ amountMinor, currency, ...props }) {
  const { t } = useTranslation();
  const estimate = usePricing().estimatePrice({ amountMinor, currency });
  if (!estimate || estimate.currency === currency || amountMinor === 0) {
    return null;
  }
  return (
    <Text variant="secondary" {...props}>
      {t('money.estimate', {
        amount: formatEstimate(estimate.amountMinor, estimate.currency),
      })}
    </Text>
  );
}
