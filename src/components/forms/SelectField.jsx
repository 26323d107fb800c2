import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCountryOptions } from '../../utils/countries';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { PickerSheet } from '../overlays/PickerSheet';
import { useSheet } from '../overlays/Sheet';
import { FieldFrame, useInputBoxStyle } from './FieldFrame';

/** A control that looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  hasError,
  ...props
}) {
  const boxStyle = useInputBoxStyle({ hasError });
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      style={[boxStyle, styles.button]}
      {...props}
    >
      <Text color={valueText ? 'text' : 'textSecondary'} numberOfLines={1}>
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

/** Picks one of `options` (see PickerSheet). */
export function SelectField({
  name,
  label,
  hint,
  placeholder,
  options,
  onOpen,
}) {
  const sheet = useSheet();
  const { field, fieldState } = useController({ name });
  const selectedOption = options.find(option => option.value === field.value);
  const valueText =
    selectedOption &&
    [selectedOption.prefix, selectedOption.label].filter(Boolean).join('  ');

  function handlePress() {
    onOpen?.();
    sheet.open();
  }

  return (
    <FieldFrame
      ref={field.ref}
      label={label}
      error={fieldState.error}
      hint={hint}
    >
      <PickerButton
        label={label}
        valueText={valueText}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={handlePress}
      />
      <PickerSheet
        sheet={sheet}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function CountryField(props) {
  const { t } = useTranslation();
  const options = useCountryOptions();
  return (
    <SelectField
      name="country"
      label={t('forms.country')}
      placeholder={t('forms.chooseCountry')}
      options={options}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingRight: 10,
  },
});
