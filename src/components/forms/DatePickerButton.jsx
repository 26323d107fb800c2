import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { PickerButton } from './SelectField';

/** A PickerButton that toggles the system date or time picker. `pickerProps` go to the DatePicker adapter. */
export function DatePickerButton({ pickerProps, ...buttonProps }) {
  const { DatePicker } = useDeviceAdapters();
  const { i18n } = useTranslation();
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function handleToggle() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <>
      <PickerButton onPress={handleToggle} {...buttonProps} />
      {isOpen ? (
        <DatePicker
          isDark={theme.dark}
          language={i18n.language}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      ) : null}
    </>
  );
}
