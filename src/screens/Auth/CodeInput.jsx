import { SIGN_IN_CODE_LENGTH } from '@dandali/common/auth.js';
import { normalizeIdentifier } from '@dandali/common/text.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { RADIUS, TYPOGRAPHY } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';

/** The six boxes of a sign-in code. `ref` is an object ref that receives OtpInput's methods. */
export function CodeInput({ ref, hasError, onChange, onFilled }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // OtpInput ignores any text with a non-ASCII digit or a space, so typed and pasted text is normalized first.
  function handleChangeText(text) {
    ref.current.setValue(normalizeIdentifier(text).replace(/\D/g, ''));
  }

  return (
    <OtpInput
      ref={ref}
      type="numeric"
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      hideStick
      focusColor={hasError ? colors.error : colors.primary}
      onTextChange={onChange}
      onFilled={onFilled}
      textProps={{ maxFontSizeMultiplier: 1.4 }}
      textInputProps={{
        'aria-label': t('auth.code.label'),
        maxLength: undefined,
        onChangeText: handleChangeText,
      }}
      theme={{
        containerStyle: styles.container,
        pinCodeContainerStyle: {
          ...styles.box,
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.error : colors.outline,
        },
        focusedPinCodeContainerStyle: styles.focusedBox,
        pinCodeTextStyle: { ...TYPOGRAPHY.title, color: colors.text },
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  box: { flex: 1, height: 58, borderWidth: 1, borderRadius: RADIUS.card },
  focusedBox: { borderWidth: 2 },
});
