import { useContext, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Flex';
import { ScrollToFieldContext } from './FieldScrollView';

/** Returns the style of the bordered box of an input or picker. */
export function useInputBoxStyle({ hasError, isFocused }) {
  const { colors } = useTheme();
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: colors.outline },
    (isFocused || hasError) && styles.emphasizedBox,
    isFocused && { borderColor: colors.primary },
    hasError && { borderColor: colors.error },
  ];
}

/**
 * The label above a control and the error, hint or counter below it. A field without a text input passes its
 * react-hook-form `ref`, so that the form scrolls to it when it holds the first error.
 */
export function FieldFrame({
  ref,
  label,
  isOptional,
  error,
  hint,
  counter,
  children,
}) {
  const { t } = useTranslation();
  const frameRef = useRef(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useImperativeHandle(ref, () => ({
    focus: () => scrollToField?.(frameRef.current),
  }));

  // react-hook-form reports the errors of array items as a sparse array.
  const errorMessage = Array.isArray(error)
    ? error.find(Boolean)?.message
    : error?.message;
  const message = errorMessage ?? hint;
  return (
    <Column ref={frameRef} gap={6}>
      {label ? (
        <Row justify="space-between">
          <Text variant="label">{label}</Text>
          {isOptional ? (
            <Text variant="secondary">{t('forms.optional')}</Text>
          ) : null}
        </Row>
      ) : null}
      {children}
      {message || counter ? (
        <Row align="flex-start">
          <Text
            variant="secondary"
            color={errorMessage ? 'error' : 'textSecondary'}
            aria-live="polite"
            style={styles.message}
          >
            {message}
          </Text>
          {counter}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  emphasizedBox: { paddingHorizontal: 13.5, borderWidth: 1.5 },
  message: { flex: 1 },
});
