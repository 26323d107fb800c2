import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { TYPOGRAPHY } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { useInputBoxStyle } from './FieldFrame';

/** The themed text input. Forms use it through TextField. */
export function Input({ hasError, onBlur, style, ...props }) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError, isFocused });

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      style={[
        boxStyle,
        styles.input,
        props.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    paddingVertical: 11,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 240,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
});
