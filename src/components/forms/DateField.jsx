import dayjs from 'dayjs';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { formatIsoDate, formatLongDate } from '../../utils/dates';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './SelectField';

// Noon stays on the same calendar date when the JavaScript and system time zone data disagree.
function parseCalendarDate(isoDate) {
  return isoDate ? dayjs(isoDate).hour(12).toDate() : undefined;
}

/** Picks a calendar date. The value and the date props are YYYY-MM-DD; `initialDate` is where an empty field opens. */
export function DateField({
  name,
  label,
  hint,
  initialDate = formatIsoDate(),
  minimumDate,
  maximumDate,
  startsOnYear,
}) {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceAdapters();
  const theme = useTheme();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  function handleToggle() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <FieldFrame label={label} error={fieldState.error} hint={hint}>
      <PickerButton
        label={label}
        icon="calendar-outline"
        valueText={field.value ? formatLongDate(field.value) : undefined}
        placeholder={t('forms.chooseDate')}
        hasError={fieldState.invalid}
        onPress={handleToggle}
      />
      {isOpen ? (
        <DatePicker
          mode="date"
          value={parseCalendarDate(field.value ?? initialDate)}
          minimumDate={parseCalendarDate(minimumDate)}
          maximumDate={parseCalendarDate(maximumDate)}
          startsOnYear={startsOnYear}
          isDark={theme.dark}
          onChange={date => field.onChange(formatIsoDate(date))}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </FieldFrame>
  );
}
