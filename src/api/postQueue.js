import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from 'nanoid/non-secure';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { getAccountStorageKey, listStorageKeys } from './accountStorage';
import { createPhotoStore, throwStorageError } from './photoStore';

/**
 * Returns the store of the unsent posts of `userId`, oldest first. A post's `id` is its idempotency key, and its
 * `status` is queued, sending, delayed (after a temporary failure) or rejected (with an `error`).
 */
export function createPostQueue({ userId, fileStorage }) {
  const keyPrefix = getAccountStorageKey(userId, 'queuedPost:');
  const photoStore = createPhotoStore({ userId, fileStorage });
  const listeners = new Set();
  const postsById = new Map();
  let posts = [];

  function publishChange() {
    posts = [...postsById.values()].sort(
      (first, second) => first.createdAt - second.createdAt,
    );
    listeners.forEach(listener => listener());
  }

  // Storage is written first, so a post that shows as queued survives a restart.
  async function savePost(post) {
    await AsyncStorage.setItem(keyPrefix + post.id, JSON.stringify(post)).catch(
      throwStorageError,
    );
    postsById.set(post.id, post);
    publishChange();
  }

  function setPostState(postId, changes) {
    if (postsById.has(postId)) {
      postsById.set(postId, { ...postsById.get(postId), ...changes });
      publishChange();
    }
  }

  return {
    photoStore,
    getPosts: () => posts,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async loadPosts() {
      const jsonByKey = await AsyncStorage.getMany(
        await listStorageKeys(keyPrefix),
      );
      for (const post of Object.values(jsonByKey).map(json =>
        JSON.parse(json),
      )) {
        postsById.set(post.id, {
          ...post,
          status: post.error ? 'rejected' : 'queued',
        });
      }
      publishChange();
      await photoStore.deleteUnusedPhotos();
    },

    /** Queues a new post, or queues a rejected one again if `values` has its `id`. */
    enqueuePost: values =>
      savePost({
        id: nanoid(),
        ...values,
        createdAt: Date.now(),
        status: 'queued',
        error: null,
      }),

    /** Changes a post in memory only. */
    setPostState,

    /** Changes a post in memory and in storage, unless it has been removed. */
    async updatePost(postId, changes) {
      setPostState(postId, changes);
      if (postsById.has(postId)) {
        await AsyncStorage.setItem(
          keyPrefix + postId,
          JSON.stringify(postsById.get(postId)),
        );
      }
    },

    async removePost(postId) {
      const post = postsById.get(postId);
      if (!post) {
        return;
      }
      postsById.delete(postId);
      publishChange();
      await AsyncStorage.removeItem(keyPrefix + postId);
      await photoStore.deletePhotos(post.images);
    },
  };
}

export const PostQueueContext = createContext(null);

/** Returns the queue of the signed-in member, or null before their profile is complete. */
export function usePostQueue() {
  return useContext(PostQueueContext);
}

export function useQueuedPosts() {
  const queue = usePostQueue();
  return useSyncExternalStore(queue.subscribe, queue.getPosts);
}

/** Unlike `useQueuedPosts`, this does not re-render its caller on upload progress. */
export function useQueuedPostCount() {
  const queue = usePostQueue();
  return useSyncExternalStore(queue.subscribe, () => queue.getPosts().length);
}
