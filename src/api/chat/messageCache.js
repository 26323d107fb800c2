// A chat is cached as `{ thread, items, fetchedSequence }`. `items` is ordered by sequence, and
// `fetchedSequence` is the end of the page that the chat started from.

export function getChatKey(threadId) {
  return ['chat', threadId];
}

/** Returns the sequence number up to which `chat` has no gap. */
export function getSyncedSequence({ items, fetchedSequence }) {
  let syncedSequence = fetchedSequence;
  for (const { sequence } of items) {
    if (sequence === syncedSequence + 1) {
      syncedSequence = sequence;
    }
  }
  return syncedSequence;
}

/** Merges messages that may be repeated or out of order. Untouched messages keep their identity. */
export function mergeChats(chat, { items = [], thread = {} }) {
  const itemsBySequence = new Map(
    [...chat.items, ...items].map(item => [item.sequence, item]),
  );
  const mergedItems = [...itemsBySequence.values()].sort(
    (first, second) => first.sequence - second.sequence,
  );
  const lastSequence = Math.max(
    chat.thread.lastSequence,
    thread.lastSequence ?? 0,
    mergedItems.at(-1)?.sequence ?? 0,
  );
  return {
    ...chat,
    items: mergedItems,
    thread: { ...chat.thread, ...thread, lastSequence },
  };
}

/** Drops cached messages before `page`, the latest one: a block or a report may have hidden them since. */
export function buildLatestChat(queryClient, threadId, page) {
  const fetchedSequence = page.thread.lastSequence;
  // Socket events that arrived during the request may be newer than the page.
  const cachedChat = queryClient.getQueryData(getChatKey(threadId));
  return mergeChats(
    { ...page, fetchedSequence },
    {
      items: cachedChat?.items.filter(item => item.sequence > fetchedSequence),
      thread: { lastSequence: cachedChat?.thread.lastSequence },
    },
  );
}

export function mergeIntoCache(queryClient, threadId, page) {
  queryClient.setQueryData(
    getChatKey(threadId),
    chat => chat && mergeChats(chat, page),
  );
}

export function updateCachedThread(queryClient, threadId, changes) {
  mergeIntoCache(queryClient, threadId, { thread: changes });
}

export function replaceCachedMessage(queryClient, message) {
  const chat = queryClient.getQueryData(getChatKey(message.threadId));
  if (chat?.items.some(item => item.id === message.id)) {
    mergeIntoCache(queryClient, message.threadId, { items: [message] });
  }
}
