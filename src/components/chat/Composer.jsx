import { MESSAGE_LENGTH, newMessageSchema } from '@dandali/common/messages.js';
import { countCharacters } from '@dandali/common/text.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Input } from '../forms/Input';
import { useApiForm } from '../forms/useApiForm';
import { useDraft } from '../forms/useDraft';
import { Row } from '../layout/Flex';

const COUNTER_THRESHOLD = MESSAGE_LENGTH.max * 0.9;

/** The message field, which keeps its draft per thread. `action` is an optional leading control. */
export function Composer({ threadId, action, onSend }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const form = useDraft(
    useApiForm({ schema: newMessageSchema, defaultValues: { body: '' } }),
    `message:${threadId}`,
  );
  const { field } = useController({
    control: form.methods.control,
    name: 'body',
  });
  const result = newMessageSchema.safeParse({ body: field.value });
  const length = countCharacters(field.value);

  function handleSend() {
    // The form has the current value even if a second tap arrives before the next render.
    if (form.methods.getValues('body') !== '') {
      field.onChange('');
      onSend(result.data.body);
    }
  }

  return (
    <>
      {length >= COUNTER_THRESHOLD ? (
        <Text
          variant="secondary"
          color={result.success ? 'textSecondary' : 'error'}
          aria-live="polite"
          style={styles.counter}
        >
          {t('forms.counter', { length, max: MESSAGE_LENGTH.max })}
        </Text>
      ) : null}
      <Row gap={0} align="flex-end" style={action && styles.rowWithAction}>
        {action}
        <Input
          multiline
          aria-label={t('chat.composerLabel')}
          placeholder={t('chat.composerLabel')}
          value={field.value}
          onChangeText={field.onChange}
          style={[styles.input, { backgroundColor: colors.background }]}
        />
        <IconButton
          icon="send"
          color="onPrimary"
          label={t('chat.send')}
          requiresNetwork
          isDisabled={!result.success}
          onPress={handleSend}
          style={[styles.sendButton, { backgroundColor: colors.primary }]}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  counter: { textAlign: 'right' },
  rowWithAction: { marginLeft: -10 },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 128,
    paddingVertical: 10,
    borderRadius: TOUCH_TARGET / 2,
  },
  sendButton: { marginLeft: 8, borderRadius: RADIUS.pill },
});
