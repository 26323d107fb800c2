import dayjs from 'dayjs';
import { useController } from 'react-hook-form';
import { formatIsoDate, formatTime } from '../../utils/dates';
import { DatePickerButton } from './DatePickerButton';
import { FieldFrame } from './FieldFrame';

/** Picks a time of day. The value is HH:mm and needs a default. */
export function TimeField({ name, label, hint }) {
  const { field, fieldState } = useController({ name });
  const value = dayjs(`${formatIsoDate()} ${field.value}`).toDate();
  return (
    <FieldFrame
      ref={field.ref}
      label={label}
      error={fieldState.error}
      hint={hint}
    >
      <DatePickerButton
        label={label}
        icon="clock-outline"
        valueText={field.value}
        hasError={fieldState.invalid}
        pickerProps={{
          mode: 'time',
          value,
          onChange: date => field.onChange(formatTime(date)),
        }}
      />
    </FieldFrame>
  );
}
