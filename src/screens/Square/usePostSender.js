import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/context';
import { usePostQueue } from '../../api/postQueue';
import { addCreatedPost } from '../../api/posts';
import { startPostSender } from '../../api/postSender';
import { showToast } from '../../components';
import { useIsOnline } from '../../providers/DeviceProvider';

/** Sends queued posts whenever the phone is online, whichever screen is open. */
export function usePostSender() {
  const { t } = useTranslation();
  const { client } = useApi();
  const queryClient = useQueryClient();
  const queue = usePostQueue();
  const isOnline = useIsOnline();

  useEffect(() => {
    function handleSent(post) {
      addCreatedPost(queryClient, post);
      showToast(t('postQueue.sent', { count: post.earnedCoins }));
    }
    return isOnline
      ? startPostSender({ queue, client, onSent: handleSent })
      : undefined;
  }, [client, isOnline, queryClient, queue, t]);
}
