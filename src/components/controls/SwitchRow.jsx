import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { ListRow } from '../content/ListRow';

/** A ListRow that toggles `value`. The whole row is the control. */
export function SwitchRow({ title, value, onChange, ...props }) {
  const { colors } = useTheme();
  const indicator = (
    <View
      style={[
        styles.track,
        value && styles.checkedTrack,
        { backgroundColor: value ? colors.primary : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      title={title}
      trailing={indicator}
      hasChevron={false}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
