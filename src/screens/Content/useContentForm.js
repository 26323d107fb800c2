import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSaveContent } from '../../api/content';
import { showToast, useApiForm, useCloseWithToast } from '../../components';
import { useDraft } from '../../components/forms/useDraft';

/**
 * Returns the form, with its `submitLabel`, that edits `content`. Without `content` it starts from `newValues`,
 * keeps a draft on the phone, and opens `detailRoute` after publishing.
 */
export function useContentForm({
  schema,
  content,
  newValues,
  detailRoute,
  publishedMessage,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveContent = useSaveContent(content?.id);
  const handleEdited = useCloseWithToast(t('common.changesSaved'));

  function handlePublished({ id }) {
    navigation.replace(detailRoute, { contentId: id });
    showToast(publishedMessage);
  }

  const apiForm = useApiForm({
    schema,
    defaultValues: content ?? {
      title: '',
      body: '',
      coverUrl: null,
      ...newValues,
    },
    onSubmit: saveContent.mutateAsync,
    onSuccess: content ? handleEdited : handlePublished,
  });
  const form = useDraft(apiForm, content ? null : newValues.kind);
  return {
    ...form,
    submitLabel: content ? t('common.save') : t('content.publish'),
  };
}
