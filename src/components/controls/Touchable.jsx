import { Pressable, StyleSheet } from 'react-native';
import { useIsOnline } from '../../providers/DeviceProvider';

export function useIsInactive({ requiresNetwork = false, isDisabled = false }) {
  const isOnline = useIsOnline();
  return isDisabled || (requiresNetwork && !isOnline);
}

/** The base of every control. A control that writes to the server sets `requiresNetwork`, which disables it offline. */
export function Touchable({
  requiresNetwork,
  isDisabled,
  shouldDimWhenInactive = true,
  style,
  ...props
}) {
  const isInactive = useIsInactive({ requiresNetwork, isDisabled });
  return (
    <Pressable
      role="button"
      disabled={isInactive}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isInactive && shouldDimWhenInactive && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
