import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';

/** `progress` is a fraction; values above 1 fill the bar. */
export function ProgressBar({
  label,
  progress,
  color = 'primary',
  trackColor = 'surfaceVariant',
}) {
  const { colors } = useTheme();
  const percentage = Math.floor(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill },
});
