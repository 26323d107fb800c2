import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import { RADIUS, TONES } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Column } from '../layout/Flex';
import { Text } from './Text';

/** The month and day of `time`. It is decorative, so the text beside it must also give the date. */
export function DateTile({ time, tone = 'primary' }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const date = dayjs(time);
  return (
    <Column
      aria-hidden
      align="center"
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Text variant="tag" color={foreground} allowFontScaling={false}>
        {date.format('MMM').toUpperCase()}
      </Text>
      <Text variant="title" color={foreground} allowFontScaling={false}>
        {date.format('D')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 52,
    paddingTop: 8,
    paddingBottom: 4,
    borderRadius: RADIUS.card,
  },
});
