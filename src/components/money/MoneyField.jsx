import {
  getCurrencyExponent,
  getCurrencySymbol,
} from '@dandali/common/money.js';
import { useWatch } from 'react-hook-form';
import { joinDetails } from '../../utils/format';
import { formatMoney } from '../../utils/money';
import { Text } from '../content/Text';
import { DecimalField } from './DecimalField';

/**
 * An amount in `currency`, which defaults to the form's `currency` field. The form value is in minor units,
 * or null when empty, so the form validates with the server's schema. The parsed amount is shown below.
 */
export function MoneyField({ currency: fixedCurrency, hint, ...props }) {
  const formCurrency = useWatch({ name: 'currency' });
  const currency = fixedCurrency ?? formCurrency;
  return (
    <DecimalField
      exponent={getCurrencyExponent(currency)}
      unit={<Text variant="bodyStrong">{getCurrencySymbol(currency)}</Text>}
      hint={hint}
      describeValue={amountMinor =>
        joinDetails(formatMoney(amountMinor, currency), hint)
      }
      {...props}
    />
  );
}
