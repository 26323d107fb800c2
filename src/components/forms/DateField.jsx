import dayjs from 'dayjs';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatIsoDate, formatLongDate } from '../../utils/dates';
import { DatePickerButton } from './DatePickerButton';
import { FieldFrame } from './FieldFrame';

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
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame
      ref={field.ref}
      label={label}
      error={fieldState.error}
      hint={hint}
    >
      <DatePickerButton
        label={label}
        icon="calendar-outline"
        valueText={field.value ? formatLongDate(field.value) : undefined}
        placeholder={t('forms.chooseDate')}
        hasError={fieldState.invalid}
        pickerProps={{
          mode: 'date',
          value: parseCalendarDate(field.value ?? initialDate),
          minimumDate: parseCalendarDate(minimumDate),
          maximumDate: parseCalendarDate(maximumDate),
          startsOnYear,
          onChange: date => field.onChange(formatIsoDate(date)),
        }}
      />
    </FieldFrame>
  );
}
