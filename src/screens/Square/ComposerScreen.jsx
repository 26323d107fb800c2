import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePostQueue } from '../../api/postQueue';
import {
  Button,
  Notice,
  showToast,
  useApiForm,
  useConfirm,
  useDiscardGuard,
} from '../../components';
import { useDraft } from '../../components/forms/useDraft';
import { useIsOnline } from '../../providers/DeviceProvider';
import { PostForm, postFormSchema } from './PostForm';

function DraftNotice({ onDiscard }) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function handlePress() {
    const isConfirmed = await confirm({
      title: t('composer.clearDraft.title'),
      message: t('composer.clearDraft.message'),
      confirmLabel: t('forms.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  }

  return (
    <Notice
      icon="file-edit-outline"
      message={t('composer.draftRestored')}
      action={
        <Button
          variant="text"
          isCompact
          label={t('composer.clearDraft.action')}
          onPress={handlePress}
          style={styles.noticeButton}
        />
      }
    />
  );
}

/** Writes a new post, or corrects a rejected one. Every post goes through the queue, online or not. */
export function ComposerScreen({ navigation, route }) {
  const { queuedPostId, shouldPickPhotos, ...params } = route.params ?? {};
  const { t } = useTranslation();
  const queue = usePostQueue();
  const isOnline = useIsOnline();
  const [initialPost] = useState(
    () => queue.getPosts().find(post => post.id === queuedPostId) ?? params,
  );
  const {
    type = 'post',
    body = '',
    images = [],
    roomId,
    roomName,
  } = initialPost;

  const apiForm = useApiForm({
    schema: postFormSchema,
    defaultValues: { type, body, images },
    onSubmit: values => queue.enqueuePost({ ...initialPost, ...values }),
    onSuccess() {
      navigation.goBack();
      if (!isOnline) {
        showToast(t('postQueue.added'));
      }
    },
  });
  const form = useDraft(
    apiForm,
    queuedPostId ? null : `post:${roomId ?? 'square'}`,
  );
  useDiscardGuard(form);

  return (
    <PostForm
      form={form}
      title={queuedPostId ? t('posts.edit') : t('composer.title')}
      subtitle={
        roomId ? t('composer.toRoom', { roomName }) : t('composer.toSquare')
      }
      submitProps={{ label: t('composer.submit'), requiresNetwork: false }}
      notice={
        form.isDraftRestored ? (
          <DraftNotice onDiscard={form.discardDraft} />
        ) : null
      }
      offlineMessage={t('composer.offline')}
      shouldPickPhotos={shouldPickPhotos}
    />
  );
}

const styles = StyleSheet.create({
  noticeButton: { margin: -12, marginLeft: 0 },
});
