import { joinDetails } from '../../utils/format';
import { CoinIcon } from '../content/Coin';
import { DecimalField } from './DecimalField';
import { useCoinValueFormatter } from './useCoinValueFormatter';

/** A whole number of coins, or null when empty, with their value shown below. */
export function CoinField({ hint, ...props }) {
  const formatCoinValue = useCoinValueFormatter();
  return (
    <DecimalField
      exponent={0}
      unit={<CoinIcon size={22} />}
      hint={hint}
      describeValue={coins => joinDetails(formatCoinValue(coins), hint)}
      {...props}
    />
  );
}
