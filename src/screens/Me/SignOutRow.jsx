import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../api/auth';
import { useQueuedPostCount } from '../../api/postQueue';
import { ListRow, useConfirm } from '../../components';

export function SignOutRow({ account }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const queuedPostCount = useQueuedPostCount();

  async function handleSignOut() {
    const isConfirmed = await confirm({
      title: t('me.signOut.title'),
      message:
        queuedPostCount > 0
          ? t('postQueue.signOutWarning', { count: queuedPostCount })
          : t('me.signOut.message'),
      confirmLabel: t('me.signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return (
    <ListRow
      icon="logout"
      tone="error"
      title={t('me.signOut.action')}
      subtitle={account.email ?? account.phone}
      hasChevron={false}
      isDisabled={signOut.isPending}
      onPress={handleSignOut}
    />
  );
}
