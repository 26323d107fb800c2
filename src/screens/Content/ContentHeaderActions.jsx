import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteContent } from '../../api/content';
import { useUserId } from '../../api/context';
import {
  showErrorToast,
  useCloseWithToast,
  useConfirm,
} from '../../components';
import { ShareButton } from '../../components/controls/ShareButton';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { usePlayer, usePlayerState } from '../../providers/PlayerProvider';

function useDeleteAction(content, confirmation) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const deleteContent = useDeleteContent(content.id);
  const closeWithToast = useCloseWithToast(t('content.deleted'));
  const { stopPlayback } = usePlayer();
  const isCurrentEpisode = usePlayerState(
    state => state.episode?.id === content.id,
  );

  function handleDeleted() {
    if (isCurrentEpisode) {
      stopPlayback();
    }
    closeWithToast();
  }

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      ...confirmation,
      confirmLabel: t('common.delete'),
      cancelLabel: t('content.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteContent.mutate(undefined, {
        onSuccess: handleDeleted,
        onError: showErrorToast,
      });
    }
  }

  return {
    icon: 'trash-can-outline',
    tone: 'error',
    title: t('common.delete'),
    requiresNetwork: true,
    onPress: handleDelete,
  };
}

/** Share, and the menu with Edit and Delete for the author. `deleteConfirmation` is `{ title, message }`. */
export function ContentHeaderActions({
  content,
  editorRoute,
  shareMessage,
  deleteConfirmation,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useUserId() === content.author.id;
  const deleteAction = useDeleteAction(content, deleteConfirmation);
  const editAction = {
    icon: 'pencil-outline',
    title: t('common.edit'),
    requiresNetwork: true,
    onPress: () => navigation.navigate(editorRoute, { contentId: content.id }),
  };
  return (
    <>
      <ShareButton
        link={{ type: content.kind, id: content.id }}
        message={shareMessage}
      />
      <ContentMenu
        targetType="content"
        targetId={content.id}
        author={content.author}
        title={content.title}
        actions={isOwn ? [editAction, deleteAction] : []}
        onBlocked={() => navigation.goBack()}
      />
    </>
  );
}
