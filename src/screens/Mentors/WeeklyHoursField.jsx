import { WEEKDAYS } from '@dandali/common/mentors.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES } from '../../assets/theme';
import {
  Button,
  Column,
  FieldFrame,
  IconButton,
  Row,
  Text,
  useSheet,
} from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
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
  const name = t('mentors.hours.window', {
    weekday: formatWeekday(weekday),
    startTime,
    endTime,
  });
  return (
    <Row gap={0}>
      <Column flex={1}>
        <Text variant="bodyStrong">{`${startTime} – ${endTime}`}</Text>
        <Text variant="secondary">
          {t('mentors.hours.sessions', { minutes: durationMin })}
        </Text>
      </Column>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('common.removeItem', { name })}
        onPress={onRemove}
      />
    </Row>
  );
}

function WeekdayRow({ weekday, windows, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isAvailable = windows.length > 0;
  const { foreground, background } = isAvailable
    ? TONES.primary
    : TONES.neutral;
  return (
    <Row gap={12} align="stretch">
      <View style={[styles.weekday, { backgroundColor: colors[background] }]}>
        <Text
          variant="secondaryStrong"
          color={foreground}
          aria-label={formatWeekday(weekday)}
          maxFontSizeMultiplier={1.4}
          isCentered
        >
          {formatWeekday(weekday, 'ddd')}
        </Text>
      </View>
      <Column flex={1} justify="center">
        {sortWindows(windows).map(weeklyWindow => (
          <WindowRow
            key={getWindowKey(weeklyWindow)}
            weeklyWindow={weeklyWindow}
            onRemove={() => onRemove(weeklyWindow)}
          />
        ))}
        {isAvailable ? null : (
          <Text variant="secondary">{t('mentors.hours.unavailable')}</Text>
        )}
      </Column>
    </Row>
  );
}

export function WeeklyHoursField() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { field, fieldState } = useController({ name: 'slots' });
  const windows = field.value;

  function handleRemove(weeklyWindow) {
    field.onChange(windows.filter(other => other !== weeklyWindow));
  }

  return (
    <FieldFrame
      ref={field.ref}
      label={t('mentors.hours.title')}
      error={fieldState.error}
      hint={windows.length === 0 ? t('mentors.hours.emptyHint') : null}
    >
      <Column gap={6} style={styles.week}>
        {WEEKDAYS.map(weekday => (
          <WeekdayRow
            key={weekday}
            weekday={weekday}
            windows={windows.filter(
              weeklyWindow => weeklyWindow.weekday === weekday,
            )}
            onRemove={handleRemove}
          />
        ))}
      </Column>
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

const styles = StyleSheet.create({
  week: { paddingVertical: 4 },
  weekday: {
    width: 52,
    justifyContent: 'center',
    paddingVertical: 7,
    borderRadius: RADIUS.card - 2,
  },
});
