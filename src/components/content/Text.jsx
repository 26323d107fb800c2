import { Text as NativeText, StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';

/** `variant` is a key of TYPOGRAPHY and `color` a colour token. */
export function Text({ variant = 'body', color, isCentered, style, ...props }) {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' ? 'textSecondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color ?? defaultColor] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Without flexShrink, text in a row overflows on a phone instead of wrapping.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
