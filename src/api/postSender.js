const FIRST_RETRY_DELAY_MS = 3000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;
const REJECTION_STATUS_CODES = [400, 403, 404, 409, 413, 422];

/** Returns true if sending the same post again cannot succeed. */
function isRejection(error) {
  return (
    error.code === 'PHOTO_MISSING' ||
    REJECTION_STATUS_CODES.includes(error.statusCode)
  );
}

/** The server deletes an upload that stays unused, so the URL from an earlier attempt can expire. */
function hasExpiredUpload(post, error) {
  return error.code === 'MEDIA_INVALID' && post.images.some(photo => photo.url);
}

async function sendPost({ queue, client, signal }, post) {
  const { id, type, body, roomId } = post;
  const images = [...post.images];
  for (const [index, photo] of post.images.entries()) {
    images[index] = await queue.photoStore.uploadPhoto(client, photo, {
      signal,
      onProgress: fraction =>
        queue.setPostState(id, {
          progress: (index + fraction) / images.length,
        }),
    });
    // With the URL stored, a retry skips this upload.
    await queue.updatePost(id, { images: [...images] });
  }
  return client.post(
    '/posts',
    {
      type,
      body,
      roomId,
      images: images.map(photo => photo.url),
      idempotencyKey: id,
    },
    { signal },
  );
}

/**
 * Sends the posts of `queue` in order until the returned function is called, and calls `onSent` with each reply.
 * A temporary failure holds the queue and is retried with backoff. A rejected post stays and is skipped.
 */
export function startPostSender({ queue, client, onSent }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer;

  function findNextPost() {
    return queue.getPosts().find(post => post.status !== 'rejected');
  }

  function resetNextPost() {
    queue.setPostState(findNextPost()?.id, { status: 'queued' });
  }

  async function handleFailure(post, error) {
    if (hasExpiredUpload(post, error)) {
      await queue.updatePost(post.id, {
        status: 'queued',
        images: post.images.map(({ fileName }) => ({ fileName })),
      });
      return;
    }
    if (isRejection(error)) {
      const { code, details } = error;
      await queue.updatePost(post.id, {
        status: 'rejected',
        error: { code, details },
      });
      return;
    }
    retryTimer = setTimeout(resetNextPost, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    queue.setPostState(post.id, { status: 'delayed' });
  }

  async function sendNextPost() {
    const post = findNextPost();
    if (post?.status !== 'queued') {
      return;
    }
    clearTimeout(retryTimer);
    queue.setPostState(post.id, { status: 'sending', progress: 0 });
    try {
      onSent(await sendPost({ queue, client, signal }, post));
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      await queue.removePost(post.id);
    } catch (error) {
      if (!signal.aborted) {
        await handleFailure(post, error);
      }
    }
  }

  const unsubscribe = queue.subscribe(sendNextPost);
  sendNextPost();
  return function stopPostSender() {
    unsubscribe();
    clearTimeout(retryTimer);
    // Without the abort, the remaining requests could go out with the token of the next account on this phone.
    abortController.abort();
    resetNextPost();
  };
}
