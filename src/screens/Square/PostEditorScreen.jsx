import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/context';
import { usePostQueue } from '../../api/postQueue';
import { useEditablePost, useUpdatePost } from '../../api/posts';
import {
  EditorLoader,
  useApiForm,
  useCloseWithToast,
  useDiscardGuard,
} from '../../components';
import { PostForm, postFormSchema } from './PostForm';

function PostEditor({ post }) {
  const { t } = useTranslation();
  const { client } = useApi();
  const { photoStore } = usePostQueue();
  const updatePost = useUpdatePost(post.id);

  async function savePost(values) {
    const photos = [...values.images];
    for (const [index, photo] of values.images.entries()) {
      photos[index] = await photoStore.uploadPhoto(client, photo);
      // The form keeps each URL, so a retry uploads only the remaining photos.
      form.methods.setValue('images', [...photos]);
    }
    return updatePost.mutateAsync({
      ...values,
      images: photos.map(photo => photo.url),
    });
  }

  const form = useApiForm({
    schema: postFormSchema,
    defaultValues: {
      type: post.type,
      body: post.body,
      images: post.images.map(url => ({ url })),
    },
    onSubmit: savePost,
    onSuccess: useCloseWithToast(t('common.changesSaved')),
  });
  useDiscardGuard(form);

  return (
    <PostForm
      form={form}
      title={t('posts.edit')}
      submitProps={{ label: t('common.save') }}
    />
  );
}

export function PostEditorScreen({ route }) {
  const { t } = useTranslation();
  return (
    <EditorLoader
      query={useEditablePost(route.params.postId)}
      title={t('posts.edit')}
      renderEditor={post => <PostEditor post={post} />}
    />
  );
}
