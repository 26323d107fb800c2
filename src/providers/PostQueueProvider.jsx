import { useEffect, useState } from 'react';
import { useUserId } from '../api/context';
import { createPostQueue, PostQueueContext } from '../api/postQueue';
import { useDeviceAdapters } from './DeviceProvider';

/** Provides the post queue of the signed-in member. QueryProvider remounts it when the account changes. */
export function PostQueueProvider({ children }) {
  const userId = useUserId();
  const { fileStorage } = useDeviceAdapters();
  const [queue] = useState(() => createPostQueue({ userId, fileStorage }));

  useEffect(() => {
    queue.loadPosts();
  }, [queue]);

  return <PostQueueContext value={queue}>{children}</PostQueueContext>;
}
