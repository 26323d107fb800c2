import {
  createPostSchema,
  hasPostContent,
  POST_TYPES,
} from '@dandali/common/posts.js';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  ActionBar,
  Card,
  Form,
  FormError,
  Header,
  Notice,
  ScrollContent,
  SegmentedControl,
  SubmitButton,
} from '../../components';
import { DraftNotice } from '../../components/forms/DraftNotice';
import { KeyboardAvoidingScreen } from '../../components/layout/KeyboardAvoidingScreen';
import { PhotoStrip } from './PhotoStrip';
import { PhotoToolbar } from './PhotoToolbar';
import { PostBodyField } from './PostBodyField';

export const postFormSchema = createPostSchema(
  z.object({ fileName: z.string(), url: z.string() }).partial(),
);

function PostButton(props) {
  const hasContent = useWatch({ compute: hasPostContent });
  return (
    <SubmitButton
      isCompact
      isDisabled={!hasContent}
      style={styles.postButton}
      {...props}
    />
  );
}

/** The screen for writing or editing a post. `form` uses `postFormSchema`, and `submitProps` go to SubmitButton. */
export function PostForm({
  form,
  title,
  subtitle,
  submitProps,
  offlineMessage,
  shouldPickPhotos,
}) {
  const { t } = useTranslation();
  const { control } = form.methods;
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: imagesField } = useController({ control, name: 'images' });
  const photos = imagesField.value;

  const footer = (
    <ActionBar>
      <FormError message={form.errorMessage} />
      <PhotoToolbar
        form={form}
        photoCount={photos.length}
        shouldPickPhotos={shouldPickPhotos && form.isDraftLoaded}
      />
    </ActionBar>
  );
  return (
    <Form form={form}>
      <KeyboardAvoidingScreen
        header={
          <Header
            title={title}
            subtitle={subtitle}
            actions={<PostButton {...submitProps} />}
          />
        }
        footer={footer}
        offlineMessage={offlineMessage}
      >
        <ScrollContent>
          <DraftNotice form={form} />
          <SegmentedControl
            options={POST_TYPES.map(value => ({
              value,
              label: t(`posts.types.${value}`),
            }))}
            value={typeField.value}
            onChange={typeField.onChange}
          />
          <Card>
            <PostBodyField
              type={typeField.value}
              autoFocus={!shouldPickPhotos}
            />
            <PhotoStrip
              photos={photos}
              onRemove={removedPhoto =>
                imagesField.onChange(
                  photos.filter(photo => photo !== removedPhoto),
                )
              }
            />
          </Card>
          <Notice
            tone="neutral"
            icon="lightbulb-on-outline"
            message={t(`composer.tips.${typeField.value}`)}
          />
        </ScrollContent>
      </KeyboardAvoidingScreen>
    </Form>
  );
}

const styles = StyleSheet.create({
  postButton: { marginVertical: 6, marginRight: 10, paddingHorizontal: 20 },
});
