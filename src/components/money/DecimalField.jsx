import { formatDecimal, parseDecimal } from '@dandali/common/money.js';
import i18next from 'i18next';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { translateFieldError } from '../../api/errors';
import { CONTROL_HEIGHT } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { FieldFrame, useInputBoxStyle } from '../forms/FieldFrame';
import { Input } from '../forms/Input';
import { Row } from '../layout/Flex';

// NaN fails every number schema, whereas null would pass an optional one.
function parseFieldValue(text, exponent) {
  if (text.trim() === '') {
    return null;
  }
  return parseDecimal(text, exponent, i18next.language).value ?? NaN;
}

function formatFieldValue(value, exponent) {
  return Number.isInteger(value)
    ? formatDecimal(value, exponent, i18next.language)
    : '';
}

/** Returns `[text, handleChangeText]`, and keeps the text and the integer in `field` consistent. */
function useDecimalText(field, exponent) {
  const value = field.value ?? null;
  const [text, setText] = useState(() => formatFieldValue(value, exponent));
  const previousValueRef = useRef(value);

  function handleChangeText(nextText) {
    setText(nextText);
    field.onChange(parseFieldValue(nextText, exponent));
  }

  const synchronizeField = useEffectEvent(() => {
    const hasValueChanged = !Object.is(previousValueRef.current, value);
    previousValueRef.current = value;
    const typedValue = parseFieldValue(text, exponent);
    if (Object.is(typedValue, value)) {
      return;
    }
    if (hasValueChanged) {
      setText(formatFieldValue(value, exponent));
    } else {
      // Only the currency changed, so the same text is another number of minor units.
      field.onChange(typedValue);
    }
  });
  useEffect(() => synchronizeField(), [value, exponent]);

  return [text, handleChangeText];
}

/**
 * A number input whose form value is an integer scaled by 10 to the power of `exponent`, or null when empty.
 * `unit` is shown before the input, and `describeValue(value)` replaces `hint` while the text is valid.
 */
export function DecimalField({
  name,
  label,
  hint,
  isOptional,
  exponent,
  unit,
  describeValue,
  nextField,
  ...inputProps
}) {
  const { colors } = useTheme();
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  const [text, handleChangeText] = useDecimalText(field, exponent);
  const { value, errorCode } = parseDecimal(text, exponent, i18next.language);
  const hasParseError =
    Number.isNaN(field.value) && (fieldState.isTouched || fieldState.invalid);
  const error = hasParseError
    ? { message: translateFieldError({ code: errorCode, count: exponent }) }
    : fieldState.error;
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error) });
  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      error={error}
      hint={errorCode ? hint : describeValue(value)}
    >
      <Row gap={0} align="stretch">
        <View
          style={[
            boxStyle,
            styles.unit,
            { backgroundColor: colors.surfaceVariant },
          ]}
        >
          {unit}
        </View>
        <Input
          ref={field.ref}
          aria-label={label}
          inputMode={exponent === 0 ? 'numeric' : 'decimal'}
          enterKeyHint={nextField ? 'next' : 'done'}
          value={text}
          hasError={Boolean(error)}
          onChangeText={handleChangeText}
          onBlur={field.onBlur}
          onSubmitEditing={nextField && (() => setFocus(nextField))}
          style={styles.input}
          {...inputProps}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  unit: {
    minWidth: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRightWidth: 0,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
  input: { flex: 1, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
});
