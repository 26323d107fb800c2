import { useTranslation } from 'react-i18next';
import { usePricing } from '../../api/pricing';
import { useUpdateCurrency } from '../../api/wallet';
import { showErrorToast, showToast, useSheet } from '../../components';
import { getCurrencyName, listCurrencyOptions } from '../../utils/money';

/** Returns the member's `currency`, with the props of a Touchable and of the PickerSheet that it opens to change it. */
export function useCurrencyPicker() {
  const { t, i18n } = useTranslation();
  const sheet = useSheet();
  const { currency, rates } = usePricing();
  const updateCurrency = useUpdateCurrency();

  function handleChange(nextCurrency) {
    updateCurrency.mutate(nextCurrency, {
      onSuccess: () =>
        showToast(
          t('wallet.currencyChanged', { name: getCurrencyName(nextCurrency) }),
        ),
      onError: showErrorToast,
    });
  }

  return {
    currency,
    controlProps: {
      requiresNetwork: true,
      isDisabled: updateCurrency.isPending,
      onPress: sheet.open,
    },
    sheetProps: {
      sheet,
      title: t('wallet.currencyTitle'),
      options: listCurrencyOptions(Object.keys(rates), i18n.language),
      value: currency,
      onChange: handleChange,
    },
  };
}
