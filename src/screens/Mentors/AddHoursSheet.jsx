import {
  createWindowSchema,
  hasWindowConflict,
  WEEKDAYS,
} from '@dandali/common/mentors.js';
import { buildIssueOptions } from '@dandali/common/schemas.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  ChoiceField,
  FieldFrame,
  Form,
  Row,
  Sheet,
  TimeField,
  useApiForm,
} from '../../components';
import { DayToggle } from './DayToggle';
import { formatWeekday, listDurationOptions } from './schedule';

const DEFAULT_VALUES = {
  weekdays: [],
  startTime: '17:00',
  endTime: '19:00',
  durationMin: 30,
};

function buildWindows({ weekdays, ...hours }) {
  return weekdays.map(weekday => ({ weekday, ...hours }));
}

function createHoursSchema(existingWindows) {
  return createWindowSchema({ weekdays: z.array(z.int()).min(1) }).refine(
    values =>
      !buildWindows(values).some(weeklyWindow =>
        hasWindowConflict(weeklyWindow, existingWindows),
      ),
    { path: ['weekdays'], ...buildIssueOptions('WINDOWS_OVERLAP') },
  );
}

function WeekdaysField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'weekdays' });

  function toggleWeekday(weekday) {
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(value => value !== weekday)
        : [...field.value, weekday],
    );
  }

  return (
    <FieldFrame label={t('mentors.hours.days')} error={fieldState.error}>
      <Row gap={0}>
        {WEEKDAYS.map(weekday => (
          <DayToggle
            key={weekday}
            aria-label={formatWeekday(weekday)}
            text={formatWeekday(weekday, 'ddd')}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** Calls `onAdd` with one window for each chosen weekday. */
export function AddHoursSheet({ sheet, existingWindows, onAdd }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: createHoursSchema(existingWindows),
    defaultValues: DEFAULT_VALUES,
    onSubmit: values => onAdd(buildWindows(values)),
    onSuccess: sheet.close,
  });
  return (
    <Form form={form}>
      <Sheet
        sheet={sheet}
        title={t('mentors.hours.add')}
        footer={
          <Button
            label={t('mentors.hours.confirm')}
            onPress={form.submitForm}
          />
        }
      >
        <WeekdaysField />
        <TimeField name="startTime" label={t('mentors.hours.start')} />
        <TimeField name="endTime" label={t('mentors.hours.end')} />
        <ChoiceField
          name="durationMin"
          label={t('mentors.hours.duration')}
          hint={t('mentors.hours.durationHint')}
          options={listDurationOptions(t)}
        />
      </Sheet>
    </Form>
  );
}
