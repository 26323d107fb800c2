import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import { Text, Touchable } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';

// Just under one seventh, so that rounding never wraps the last day of a week.
export const DAY_WIDTH_PERCENT = 14.28;

/** A round checkbox for a weekday or a date. Other props go to Touchable. */
export function DayToggle({ text, isSelected, ...props }) {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      style={styles.cell}
      {...props}
    >
      <View style={[styles.marker, { backgroundColor }]}>
        <Text
          variant="secondaryStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.3}
          isCentered
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: `${DAY_WIDTH_PERCENT}%`,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: 40,
    height: 40,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
