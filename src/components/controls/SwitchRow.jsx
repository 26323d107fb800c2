import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { ListRow } from '../content/ListRow';
import { useIsInactive } from './Touchable';

/** A ListRow that toggles `value`. The whole row is the control. Its text stays readable while it is disabled. */
export function SwitchRow({ title, value, onChange, ...props }) {
  const { colors } = useTheme();
  const isInactive = useIsInactive(props);
  const indicator = (
    <View
      style={[
        styles.track,
        value && styles.checkedTrack,
        isInactive && styles.inactiveTrack,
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
      shouldDimWhenInactive={false}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  checkedTrack: { alignItems: 'flex-end' },
  inactiveTrack: { opacity: 0.4 },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
