import { useTranslation } from 'react-i18next';
import { ListRow, PickerSheet } from '../../components';
import { getCurrencyName } from '../../utils/money';
import { useCurrencyPicker } from '../Wallet/useCurrencyPicker';

export function CurrencyRow() {
  const { t } = useTranslation();
  const { currency, controlProps, sheetProps } = useCurrencyPicker();
  return (
    <>
      <ListRow
        icon="cash-multiple"
        title={t('settings.currency')}
        subtitle={getCurrencyName(currency)}
        {...controlProps}
      />
      <PickerSheet {...sheetProps} />
    </>
  );
}
