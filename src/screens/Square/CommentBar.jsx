import { COMMENT_BODY_LENGTH, commentSchema } from '@dandali/common/posts.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '../../assets/theme';
import {
  ActionBar,
  Column,
  Form,
  FormError,
  Icon,
  Row,
  showToast,
  Spinner,
  TextField,
  Touchable,
  useApiForm,
  useDiscardGuard,
} from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { useCommentSender } from './useCommentSender';

function SendButton({ form }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isEmpty = useWatch({
    name: 'body',
    compute: body => body.trim() === '',
  });
  return (
    <Touchable
      aria-label={t('comments.send')}
      requiresNetwork
      isDisabled={isEmpty || form.isSubmitting}
      onPress={form.submitForm}
      style={[styles.sendButton, { backgroundColor: colors.primary }]}
    >
      {form.isSubmitting ? (
        <Spinner color="onPrimary" />
      ) : (
        <Icon name="send" color="onPrimary" />
      )}
    </Touchable>
  );
}

/** The pinned comment field of `post`. */
export function CommentBar({ post, inputRef, shouldFocus, onSent }) {
  const { t } = useTranslation();
  const sendComment = useCommentSender(post.id);
  const placeholder = t('comments.placeholder', { context: post.type });

  const form = useApiForm({
    schema: commentSchema,
    defaultValues: { body: '' },
    onSubmit: sendComment,
    onSuccess({ body, earnedCoins }, values) {
      // The form stays open for another comment, which the discard guard must protect too.
      form.isSavedRef.current = false;
      // If the member kept an earlier comment, the typed text is still unsent.
      if (body === values.body) {
        form.methods.reset();
      }
      Keyboard.dismiss();
      onSent();
      if (earnedCoins > 0) {
        showToast(t('comments.rewarded', { count: earnedCoins }));
      }
    },
  });
  useDiscardGuard(form);

  return (
    <Form form={form}>
      <ActionBar>
        <FormError message={form.errorMessage} />
        <Row align="flex-start">
          <Column flex={1}>
            <TextField
              ref={inputRef}
              name="body"
              aria-label={placeholder}
              placeholder={placeholder}
              length={COMMENT_BODY_LENGTH}
              multiline
              autoFocus={shouldFocus}
              readOnly={form.isSubmitting}
              style={styles.input}
            />
          </Column>
          <SendButton form={form} />
        </Row>
      </ActionBar>
    </Form>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    maxHeight: 120,
    paddingVertical: 12,
    borderRadius: RADIUS.sheet,
  },
  sendButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
