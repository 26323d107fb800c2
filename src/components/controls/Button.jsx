import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, TOUCH_TARGET } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Spinner } from '../states/Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  text: { background: 'transparent', foreground: 'primary' },
  hero: { background: 'onHero', foreground: 'brand' },
  heroTonal: { background: 'heroHighlight', foreground: 'onHero' },
  danger: { background: 'errorContainer', foreground: 'error' },
};

/** Other props, such as `onPress`, `isDisabled` and `requiresNetwork`, go to Touchable. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  flex,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { flex, backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isLoading ? <Spinner color={foreground} /> : null}
      {icon && !isLoading ? (
        <Icon name={icon} size={20} color={foreground} />
      ) : null}
      <Text
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={foreground}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 6,
    paddingHorizontal: 18,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: TOUCH_TARGET, gap: 6, paddingHorizontal: 12 },
});
