import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import {
  showErrorToast,
  showToast,
  useConfirm,
  useCopyText,
} from '../../components';

/**
 * Returns the menu actions of `item`, a post or a comment: Copy, and for its author Edit and Delete.
 * `localeSection` is 'posts' or 'comments', and `deleteItem` returns a promise.
 */
export function useMenuActions({ item, localeSection, onEdit, deleteItem }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const requestConfirmation = useConfirm();
  const isAuthor = useUserId() === item.authorId;

  function handleCopy() {
    copyText(item.body, t('posts.textCopied'));
  }

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t(`${localeSection}.delete.title`),
      message: t(`${localeSection}.delete.message`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteItem().then(
        () => showToast(t(`${localeSection}.delete.done`)),
        showErrorToast,
      );
    }
  }

  const actions = [];
  if (item.body) {
    actions.push({
      icon: 'content-copy',
      title: t('posts.copyText'),
      onPress: handleCopy,
    });
  }
  if (isAuthor) {
    actions.push(
      {
        icon: 'pencil-outline',
        title: t(`${localeSection}.edit`),
        requiresNetwork: true,
        onPress: onEdit,
      },
      {
        icon: 'trash-can-outline',
        tone: 'error',
        title: t(`${localeSection}.delete.action`),
        requiresNetwork: true,
        onPress: handleDelete,
      },
    );
  }
  return actions;
}
