import { WEEKDAYS } from '@dandali/common/mentors.js';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../assets/theme';
import {
  Button,
  FieldFrame,
  IconButton,
  PickerButton,
  Row,
  Sheet,
  Text,
  useSheet,
} from '../../components';
import {
  formatDay,
  capitalizeDate,
  formatIsoDate,
  formatLongDate,
  formatMonth,
} from '../../utils/dates';
import { DAY_WIDTH_PERCENT, DayToggle } from './DayToggle';
import { formatWeekday } from './schedule';

function Calendar({ selectedDates, onToggle }) {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = dayjs().startOf('month').add(monthOffset, 'month');
  const dates = Array.from({ length: month.daysInMonth() }, (value, index) =>
    formatIsoDate(month.date(index + 1)),
  );
  // dayjs numbers Sunday 0, and the week starts on Monday.
  const leadingCellCount = (month.day() + 6) % 7;
  return (
    <>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('mentors.datesOff.previousMonth')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text variant="heading">{capitalizeDate(formatMonth(month))}</Text>
        <IconButton
          icon="chevron-right"
          label={t('mentors.datesOff.nextMonth')}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="secondary"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'ddd')}
          </Text>
        ))}
      </Row>
      <Row gap={0} canWrap style={styles.grid}>
        <View style={{ width: `${leadingCellCount * DAY_WIDTH_PERCENT}%` }} />
        {dates.map(date => (
          <DayToggle
            key={date}
            aria-label={formatLongDate(date)}
            text={dayjs(date).date()}
            isDisabled={date < formatIsoDate()}
            isSelected={selectedDates.includes(date)}
            onPress={() => onToggle(date)}
          />
        ))}
      </Row>
    </>
  );
}

export function DatesOffField() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { field, fieldState } = useController({ name: 'datesOff' });
  const dates = field.value.filter(date => date >= formatIsoDate());
  const label = t('mentors.datesOff.title');

  function toggleDate(date) {
    field.onChange(
      dates.includes(date)
        ? dates.filter(other => other !== date)
        : [...dates, date].sort(),
    );
  }

  return (
    <FieldFrame
      label={label}
      isOptional
      error={fieldState.error}
      hint={t('mentors.datesOff.hint')}
    >
      <PickerButton
        label={label}
        icon="calendar-remove-outline"
        valueText={dates.map(formatDay).join(', ') || undefined}
        placeholder={t('mentors.datesOff.placeholder')}
        hasError={fieldState.invalid}
        onPress={sheet.open}
      />
      <Sheet
        sheet={sheet}
        title={label}
        subtitle={t('mentors.datesOff.count', { count: dates.length })}
        contentStyle={styles.calendar}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}
      >
        <Calendar selectedDates={dates} onToggle={toggleDate} />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: 4, paddingBottom: 4, paddingHorizontal: 6 },
  weekday: { flex: 1 },
  // Six rows, so that the sheet keeps its height from month to month.
  grid: { minHeight: 6 * TOUCH_TARGET, alignContent: 'flex-start' },
});
