import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { CountBadge } from '../content/CountBadge';
import { Icon } from '../content/Icon';
import { Touchable } from './Touchable';

/** `label` is read by screen readers. `isOutlined` gives the box that sits beside a search field. */
export function IconButton({
  icon,
  label,
  color = 'primary',
  badgeCount = 0,
  isOutlined,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const outlineStyle = [
    styles.outlined,
    { backgroundColor: colors.surface, borderColor: colors.border },
  ];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isOutlined && outlineStyle, style]}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    width: 46,
    height: 46,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  badge: { top: 4, right: 3 },
});
