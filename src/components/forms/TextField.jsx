import { countCharacters } from '@dandali/common/text.js';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

const COUNTER_THRESHOLD = 0.8;

function renderCounter(t, text, { min = 0, max }) {
  const length = countCharacters(text);
  if (length > 0 && length < min) {
    return (
      <Text variant="secondary">
        {t('forms.charactersNeeded', { count: min - length })}
      </Text>
    );
  }
  if (length >= max * COUNTER_THRESHOLD) {
    return (
      <Text
        variant="secondary"
        color={length > max ? 'error' : 'textSecondary'}
      >
        {t('forms.counter', { length, max })}
      </Text>
    );
  }
  return null;
}

/**
 * `length` (`{ min?, max }`) shows a counter near the limits; text is never truncated. `nextField` names the
 * field that the keyboard's Next key moves to. Other props go to TextInput.
 */
export function TextField({
  name,
  label,
  hint,
  isOptional,
  length,
  nextField,
  leading,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  const nextFieldProps = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  };
  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      error={fieldState.error}
      hint={hint}
      counter={length && renderCounter(t, field.value, length)}
    >
      <Row align="stretch">
        {leading}
        <Input
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          hasError={fieldState.invalid}
          style={styles.input}
          {...(nextField && nextFieldProps)}
          {...inputProps}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
