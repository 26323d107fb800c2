import { CURRENCY_CODES } from '@dandali/common/money.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePricing } from '../../api/pricing';
import { listCurrencyOptions } from '../../utils/money';
import { SelectField } from '../forms/SelectField';

/** Picks a currency that has a rate. `allowsAnyCurrency` is for a price that is not paid in the app. */
export function CurrencyField({ allowsAnyCurrency = false, ...props }) {
  const { t, i18n } = useTranslation();
  const { rates } = usePricing();
  const options = useMemo(
    () =>
      listCurrencyOptions(
        allowsAnyCurrency ? CURRENCY_CODES : Object.keys(rates),
        i18n.language,
      ),
    [allowsAnyCurrency, rates, i18n.language],
  );
  return (
    <SelectField
      name="currency"
      label={t('money.currency')}
      placeholder={t('money.chooseCurrency')}
      options={options}
      {...props}
    />
  );
}
