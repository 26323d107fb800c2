import { articleSchema } from '@dandali/common/content.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Divider } from 'react-native-paper';
import { PAGE_MARGIN } from '../../../assets/theme';
import {
  Column,
  Form,
  FormError,
  Header,
  SubmitButton,
  useDiscardGuard,
} from '../../../components';
import { DraftNotice } from '../../../components/forms/DraftNotice';
import { KeyboardAvoidingScreen } from '../../../components/layout/KeyboardAvoidingScreen';
import { CONTENT_ROUTES } from '../../../utils/routes/content';
import { ContentEditor } from '../ContentEditor';
import { useContentForm } from '../useContentForm';
import {
  ArticleBodyField,
  ArticleCoverField,
  ArticleTitleField,
} from './ArticleFields';
import { FormatToolbar } from './FormatToolbar';

function ArticleForm({ title, content }) {
  const { t } = useTranslation();
  const editorRef = useRef(null);
  const [activeFormats, setActiveFormats] = useState([]);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const form = useContentForm({
    schema: articleSchema,
    content,
    newValues: { kind: 'article' },
    detailRoute: CONTENT_ROUTES.article,
    publishedMessage: t('articles.editor.published'),
  });
  useDiscardGuard(form);

  const hasDraft = !content && form.methods.formState.isDirty;
  const header = (
    <Header
      title={title}
      subtitle={hasDraft ? t('articles.editor.draftSaved') : null}
      actions={
        <SubmitButton
          isCompact
          label={form.submitLabel}
          style={styles.submitButton}
        />
      }
    />
  );
  return (
    <Form form={form}>
      <KeyboardAvoidingScreen
        header={header}
        offlineMessage={t('articles.editor.offline')}
        footer={
          form.isDraftLoaded ? (
            <FormatToolbar
              editorRef={editorRef}
              activeFormats={activeFormats}
            />
          ) : null
        }
      >
        <Column gap={12} style={styles.heading}>
          <FormError message={form.errorMessage} />
          {/* Hidden instead of unmounted, so that a cover upload continues. */}
          <Column gap={12} style={isKeyboardVisible && styles.hidden}>
            <DraftNotice form={form} />
            <ArticleCoverField />
          </Column>
          <ArticleTitleField />
          <Divider bold />
        </Column>
        {/* The editor reads its HTML once, so it waits for the draft and remounts when the draft is discarded. */}
        {form.isDraftLoaded ? (
          <ArticleBodyField
            key={form.isDraftRestored}
            editorRef={editorRef}
            onFormatsChange={setActiveFormats}
          />
        ) : null}
      </KeyboardAvoidingScreen>
    </Form>
  );
}

export function ArticleEditorScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ContentEditor
      contentId={route.params?.contentId}
      createTitle={t('articles.editor.createTitle')}
      editTitle={t('articles.editor.editTitle')}
      renderForm={props => <ArticleForm {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  submitButton: { marginRight: 10, paddingHorizontal: 16 },
  heading: { paddingTop: 8, paddingHorizontal: PAGE_MARGIN },
  hidden: { display: 'none' },
});
