import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { PAGE_MARGIN, RADIUS, TOUCH_TARGET } from '../../../assets/theme';
import {
  Column,
  FieldFrame,
  Icon,
  PhotoField,
  RemoteImage,
  Text,
} from '../../../components';
import { useDeviceAdapters } from '../../../providers/DeviceProvider';
import { useTheme } from '../../../providers/ThemeProvider';
import { ARTICLE_TITLE_STYLE, buildEditorStyle } from './articleStyles';

const MAX_TITLE_SCALE = 1.2;

/** Smaller than a CoverField, which would leave a small phone no room for the text. */
export function ArticleCoverField() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const placeholder = (
    <Column
      align="center"
      justify="center"
      style={[styles.cover, { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name="image-plus-outline" size={28} color="primary" />
    </Column>
  );
  return (
    <PhotoField
      name="coverUrl"
      addLabel={t('photo.addCover')}
      changeLabel={t('photo.changeCover')}
      renderPreview={url =>
        url ? (
          <RemoteImage url={url} variant="feed" style={styles.cover} />
        ) : (
          placeholder
        )
      }
    />
  );
}

export function ArticleTitleField() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ name: 'title' });
  return (
    <FieldFrame error={fieldState.error}>
      <TextInput
        ref={field.ref}
        aria-label={t('content.titleLabel')}
        placeholder={t('content.titleLabel')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        value={field.value}
        onChangeText={field.onChange}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={[ARTICLE_TITLE_STYLE, styles.title, { color: colors.text }]}
      />
    </FieldFrame>
  );
}

export function ArticleBodyField({ editorRef, onFormatsChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { RichTextEditor } = useDeviceAdapters();
  const { field, fieldState } = useController({ name: 'body' });
  const editorStyle = useMemo(() => buildEditorStyle(colors), [colors]);
  return (
    <Column flex={1}>
      {fieldState.error ? (
        <Text
          variant="secondary"
          color="error"
          aria-live="polite"
          style={styles.bodyError}
        >
          {field.value
            ? fieldState.error.message
            : t('articles.editor.bodyRequired')}
        </Text>
      ) : null}
      <RichTextEditor
        ref={editorRef}
        label={t('articles.editor.body')}
        placeholder={t('articles.editor.bodyPlaceholder')}
        initialHtml={field.value}
        editorStyle={editorStyle}
        onChange={field.onChange}
        onFormatsChange={onFormatsChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { height: 54, aspectRatio: 16 / 9, borderRadius: RADIUS.card },
  title: {
    minHeight: TOUCH_TARGET,
    maxHeight: 4 * ARTICLE_TITLE_STYLE.lineHeight * MAX_TITLE_SCALE,
    padding: 0,
  },
  bodyError: { paddingTop: 8, paddingHorizontal: PAGE_MARGIN },
});
