import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldFrame,
  IconButton,
  ListGroup,
  ListRow,
  useSheet,
} from '../../components';
import { AddHoursSheet } from './AddHoursSheet';
import { formatWeekday } from './schedule';

function getWindowKey({ weekday, startTime, durationMin }) {
  return `${weekday} ${startTime} ${durationMin}`;
}

function sortWindows(windows) {
  return [...windows].sort((first, second) =>
    getWindowKey(first).localeCompare(getWindowKey(second)),
  );
}

function WindowRow({ weeklyWindow, onRemove }) {
  const { t } = useTranslation();
  const { weekday, startTime, endTime, durationMin } = weeklyWindow;
  const title = t('mentors.hours.window', {
    weekday: formatWeekday(weekday),
    startTime,
    endTime,
  });
  return (
    <ListRow
      title={title}
      subtitle={t('mentors.hours.sessions', { minutes: durationMin })}
      trailing={
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.removeItem', { name: title })}
          onPress={onRemove}
        />
      }
    />
  );
}

export function WeeklyHoursField() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { field, fieldState } = useController({ name: 'slots' });
  const windows = field.value;
  return (
    <FieldFrame
      label={t('mentors.hours.title')}
      error={fieldState.error}
      hint={windows.length === 0 ? t('mentors.hours.emptyHint') : null}
    >
      <ListGroup>
        {sortWindows(windows).map(weeklyWindow => (
          <WindowRow
            key={getWindowKey(weeklyWindow)}
            weeklyWindow={weeklyWindow}
            onRemove={() =>
              field.onChange(windows.filter(other => other !== weeklyWindow))
            }
          />
        ))}
      </ListGroup>
      <Button
        variant="tonal"
        icon="plus"
        label={t('mentors.hours.add')}
        onPress={sheet.open}
      />
      {sheet.isOpen ? (
        <AddHoursSheet
          sheet={sheet}
          existingWindows={windows}
          onAdd={addedWindows => field.onChange([...windows, ...addedWindows])}
        />
      ) : null}
    </FieldFrame>
  );
}
