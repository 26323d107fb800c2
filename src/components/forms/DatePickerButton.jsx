import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { PickerButton } from './SelectField';

/** A PickerButton that toggles the system date or time picker. `pickerProps` go to the DatePicker adapter. */
export function DatePickerButton({ pickerProps, ...buttonProps }) {
  const { DatePicker } = useDeviceAdapters();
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
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      ) : null}
    </>
  );
}
