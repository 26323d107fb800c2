import { useTranslation } from 'react-i18next';
import { useSignOut, useSignOutEverywhere } from '../../api/auth';
import { useQueuedPostCount } from '../../api/postQueue';
import { ListRow, showErrorToast, useConfirm } from '../../components';

/** Runs `mutation` after a confirmation, which also warns about queued posts. */
function ConfirmedSignOutRow({ mutation, confirmation, ...props }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const queuedPostCount = useQueuedPostCount();

  async function handlePress() {
    const paragraphs = [confirmation.message];
    if (queuedPostCount > 0) {
      paragraphs.unshift(
        t('postQueue.signOutWarning', { count: queuedPostCount }),
      );
    }
    const isConfirmed = await requestConfirmation({
      title: confirmation.title,
      message: paragraphs.join('\n\n'),
      confirmLabel: t('settings.signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(undefined, { onError: showErrorToast });
    }
  }

  return (
    <ListRow
      tone="neutral"
      hasChevron={false}
      isDisabled={mutation.isPending}
      onPress={handlePress}
      {...props}
    />
  );
}

export function SignOutRow({ subtitle }) {
  const { t } = useTranslation();
  return (
    <ConfirmedSignOutRow
      icon="logout"
      title={t('settings.signOut.action')}
      subtitle={subtitle}
      mutation={useSignOut()}
      confirmation={{
        title: t('settings.signOut.title'),
        message: t('settings.signOut.message'),
      }}
    />
  );
}

export function SignOutEverywhereRow() {
  const { t } = useTranslation();
  return (
    <ConfirmedSignOutRow
      icon="cellphone-remove"
      title={t('settings.signOutEverywhere.action')}
      subtitle={t('settings.signOutEverywhere.hint')}
      requiresNetwork
      mutation={useSignOutEverywhere()}
      confirmation={{
        title: t('settings.signOutEverywhere.title'),
        message: t('settings.signOutEverywhere.message'),
      }}
    />
  );
}
