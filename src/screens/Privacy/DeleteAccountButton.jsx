import { useTranslation } from 'react-i18next';
import { useQueuedPostCount } from '../../api/postQueue';
import { useDeleteAccount } from '../../api/privacy';
import {
  Button,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../components';

export function DeleteAccountButton({ forfeitedCoins, shouldErasePosts }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const deleteAccount = useDeleteAccount();
  const queuedPostCount = useQueuedPostCount();

  async function handlePress() {
    const sentences = [
      forfeitedCoins > 0 &&
        t('deletion.confirm.coins', { count: forfeitedCoins }),
      shouldErasePosts
        ? t('deletion.confirm.postsErased')
        : t('deletion.confirm.postsKept'),
      queuedPostCount > 0 &&
        t('deletion.confirm.queuedPosts', { count: queuedPostCount }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirm.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('deletion.confirm.action'),
      cancelLabel: t('deletion.confirm.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // The end of the session unmounts this screen, so the callbacks of mutate() would not run.
      await deleteAccount
        .mutateAsync({ shouldErasePosts })
        .then(() => showToast(t('deletion.deleted')), showErrorToast);
    }
  }

  return (
    <Button
      variant="danger"
      icon="trash-can-outline"
      label={t('deletion.action')}
      requiresNetwork
      isLoading={deleteAccount.isPending}
      onPress={handlePress}
    />
  );
}
