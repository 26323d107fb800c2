import { hasPostContent } from '@dandali/common/posts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePostQueue } from '../../api/postQueue';
import { showToast, useApiForm, useDiscardGuard } from '../../components';
import { useDraft } from '../../components/forms/useDraft';
import { useIsOnline } from '../../providers/DeviceProvider';
import { PostForm, postFormSchema } from './PostForm';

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
    { hasContent: hasPostContent },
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
      offlineMessage={t('composer.offline')}
      shouldPickPhotos={shouldPickPhotos}
    />
  );
}
