import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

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
      {badgeCount > 0 ? (
        <View style={[styles.badge, { backgroundColor: colors.badge }]}>
          <Text variant="tag" color="onHero" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      ) : null}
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
  badge: {
    position: 'absolute',
    top: 4,
    right: 3,
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
  },
});
