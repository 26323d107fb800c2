import { StyleSheet, useWindowDimensions } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

// In a narrower window, a row of three fits only without icons.
const MIN_WIDTH_FOR_ICON = 360;

/** A tinted link to another screen. Several share the width of a wrapping Row. */
export function Shortcut({ icon, label, onPress }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.shortcut, { backgroundColor: colors.primaryContainer }]}
    >
      {width / fontScale >= MIN_WIDTH_FOR_ICON ? (
        <Icon name={icon} size={18} color="primary" />
      ) : null}
      <Text variant="chip" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
    borderRadius: RADIUS.card,
  },
  label: { fontWeight: '600' },
});
