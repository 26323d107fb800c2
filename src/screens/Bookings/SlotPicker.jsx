import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import {
  Carousel,
  Row,
  Section,
  SegmentedControl,
  Text,
  Touchable,
} from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { capitalizeDate, formatIsoDate, formatTime } from '../../utils/dates';
import { formatSessionDate } from '../../utils/sessionTimes';
import { listDurationOptions } from '../Mentors/schedule';

/** Maps each date on the device, from that of the first slot to that of the last, to its slots. */
function groupSlotsByDate(slots) {
  const slotsByDate = new Map();
  const lastDate = formatIsoDate(slots.at(-1).startAt);
  for (
    let day = dayjs(slots[0].startAt);
    formatIsoDate(day) <= lastDate;
    day = day.add(1, 'day')
  ) {
    slotsByDate.set(formatIsoDate(day), []);
  }
  for (const slot of slots) {
    slotsByDate.get(formatIsoDate(slot.startAt)).push(slot);
  }
  return slotsByDate;
}

function Tile({ isSelected, style, ...props }) {
  const { colors } = useTheme();
  const tileColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, tileColors, style]}
      {...props}
    />
  );
}

function DateTile({ date, isSelected, ...props }) {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Tile
      aria-label={formatSessionDate(date)}
      isSelected={isSelected}
      style={styles.dateTile}
      {...props}
    >
      <Text variant="secondary" color={color}>
        {dayjs(date).format('ddd')}
      </Text>
      <Text variant="header" color={color}>
        {dayjs(date).date()}
      </Text>
    </Tile>
  );
}

/** Picks one of `slots`, which are in start order and include `value`. Choosing a duration or a date picks its first slot. */
export function SlotPicker({ slots, value, onChange }) {
  const { t } = useTranslation();
  const { durationMin, startAt } = value;
  const selectedDate = formatIsoDate(startAt);
  const durationsMin = [...new Set(slots.map(slot => slot.durationMin))].sort();
  const slotsByDate = useMemo(
    () =>
      groupSlotsByDate(slots.filter(slot => slot.durationMin === durationMin)),
    [slots, durationMin],
  );
  return (
    <>
      {durationsMin.length > 1 ? (
        <SegmentedControl
          options={listDurationOptions(t, durationsMin)}
          value={durationMin}
          onChange={minutes =>
            onChange(slots.find(slot => slot.durationMin === minutes))
          }
        />
      ) : null}
      <Section title={capitalizeDate(dayjs(startAt).format('MMMM'))}>
        <Carousel key={durationMin} gap={8}>
          {[...slotsByDate].map(([date, [firstSlot]]) => (
            <DateTile
              key={date}
              date={date}
              isSelected={date === selectedDate}
              isDisabled={!firstSlot}
              onPress={() => onChange(firstSlot)}
            />
          ))}
        </Carousel>
        <Row gap={0} canWrap style={styles.timeGrid}>
          {slotsByDate.get(selectedDate).map(slot => (
            <View key={slot.startAt} style={styles.timeCell}>
              <Tile
                isSelected={slot.startAt === startAt}
                onPress={() => onChange(slot)}
              >
                <Text
                  variant="chip"
                  color={slot.startAt === startAt ? 'onPrimary' : 'text'}
                >
                  {formatTime(slot.startAt)}
                </Text>
              </Tile>
            </View>
          ))}
        </Row>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  dateTile: { minWidth: 62, padding: 9 },
  timeGrid: { margin: -4 },
  timeCell: { width: '33.33%', padding: 4 },
});
