import { Pressable, StyleSheet } from 'react-native';
import { useIsOnline } from '../../providers/DeviceProvider';

/** The base of every control. A control that writes to the server sets `requiresNetwork`, which disables it offline. */
export function Touchable({
  requiresNetwork = false,
  isDisabled = false,
  style,
  ...props
}) {
  const isOnline = useIsOnline();
  const isInactive = isDisabled || (requiresNetwork && !isOnline);
  return (
    <Pressable
      role="button"
      disabled={isInactive}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isInactive && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
