import { getCallingCode } from '@dandali/common/phone.js';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCountryFlag, useCountryOptions } from '../../utils/countries';
import { PickerSheet } from '../overlays/PickerSheet';
import { useSheet } from '../overlays/Sheet';
import { PickerButton } from './SelectField';
import { TextField } from './TextField';

/** A phone number beside its calling code. `countryName` is the form field that holds the country. */
export function PhoneField({ countryName, ...props }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { field } = useController({ name: countryName });
  const countryOptions = useCountryOptions();
  const options = useMemo(
    () =>
      countryOptions.map(option => ({
        ...option,
        detail: getCallingCode(option.value),
      })),
    [countryOptions],
  );
  const callingCodeButton = (
    <PickerButton
      label={t('forms.callingCode')}
      valueText={`${getCountryFlag(field.value)} ${getCallingCode(field.value)}`}
      onPress={sheet.open}
    />
  );
  return (
    <>
      <TextField
        inputMode="tel"
        autoComplete="tel"
        leading={callingCodeButton}
        {...props}
      />
      <PickerSheet
        sheet={sheet}
        title={t('forms.callingCode')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
