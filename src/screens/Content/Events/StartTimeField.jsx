import dayjs from 'dayjs';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components';
import { DatePickerButton } from '../../../components/forms/DatePickerButton';
import {
  formatIsoDate,
  formatTime,
  formatWeekdayDate,
} from '../../../utils/dates';

function combineDateAndTime(date, time) {
  return dayjs(`${formatIsoDate(date)} ${formatTime(time)}`).toISOString();
}

/** Picks `startsAt`, an ISO 8601 instant, as a date and a time on the device. */
export function StartTimeField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'startsAt' });
  const value = new Date(field.value);
  return (
    <FieldFrame
      ref={field.ref}
      label={t('events.editor.starts')}
      hint={t('events.editor.startsHint')}
      error={fieldState.error}
    >
      <DatePickerButton
        label={t('events.editor.date')}
        icon="calendar-outline"
        valueText={formatWeekdayDate(value)}
        hasError={fieldState.invalid}
        pickerProps={{
          mode: 'date',
          value,
          minimumDate: dayjs().startOf('day').toDate(),
          onChange: date => field.onChange(combineDateAndTime(date, value)),
        }}
      />
      <DatePickerButton
        label={t('events.editor.time')}
        icon="clock-outline"
        valueText={formatTime(value)}
        hasError={fieldState.invalid}
        pickerProps={{
          mode: 'time',
          value,
          onChange: time => field.onChange(combineDateAndTime(value, time)),
        }}
      />
    </FieldFrame>
  );
}
