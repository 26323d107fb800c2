import { useTranslation } from 'react-i18next';
import { useSetThreadMuted } from '../../api/messages';
import { showErrorToast, showToast } from '../overlays/toast';

/** Returns the ActionSheet action that mutes or unmutes a thread. `hint` describes the effect of muting. */
export function useMuteAction({ threadId, listKey, isMuted, hint }) {
  const { t } = useTranslation();
  const setMuted = useSetThreadMuted({ threadId, listKey });
  const appearance = isMuted
    ? { icon: 'bell-outline', title: t('chat.unmute') }
    : { icon: 'bell-off-outline', title: t('chat.mute'), subtitle: hint };
  return {
    ...appearance,
    requiresNetwork: true,
    onPress: () =>
      setMuted.mutate(!isMuted, {
        onSuccess: () =>
          showToast(isMuted ? t('chat.unmuted') : t('chat.muted')),
        onError: showErrorToast,
      }),
  };
}
