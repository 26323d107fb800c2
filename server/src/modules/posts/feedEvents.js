import { POST_TYPES } from '@dandali/common/posts.js';
import { z } from 'zod';
import { getUserChannel } from '../../lib/channels.js';
import { runAfterCommit } from '../../lib/database.js';
import { listBlockCounterpartIds } from '../visibility/blocks.js';
import { queryVisiblePosts } from './queries.js';

const watchSchema = z.object({
  type: z.enum(POST_TYPES).optional(),
  fetchedAt: z.iso.datetime().pipe(z.coerce.date()),
});

function getFeedChannel(type = 'all') {
  return `feed:${type}`;
}

async function watchFeed({ db }, socket, { type, fetchedAt }) {
  const viewerId = socket.data.user.id;
  // Joining before the query leaves no gap in which a post could be missed.
  socket.join(getFeedChannel(type));
  const newPost = await queryVisiblePosts(db, viewerId)
    .where({ roomId: null, ...(type && { type }) })
    .where('createdAt', '>', fetchedAt)
    .whereNot({ authorId: viewerId })
    .first('id');
  return { hasNewPosts: Boolean(newPost) };
}

/** Emits `feed:new` to the subscribers of `post` and ends their subscriptions, so each subscription receives at most one event. */
export async function announcePost({ io }, trx, { authorId, type }) {
  const excludedIds = [
    authorId,
    ...(await listBlockCounterpartIds(trx, authorId)),
  ];
  runAfterCommit(trx, () => {
    const channels = [getFeedChannel(), getFeedChannel(type)];
    const subscribers = io.to(channels).except(excludedIds.map(getUserChannel));
    subscribers.emit('feed:new', { type });
    subscribers.socketsLeave(channels);
  });
}

export function registerFeedEvents(app) {
  app.socketEvents.set('feed:watch', {
    schema: watchSchema,
    handler: (socket, payload) => watchFeed(app.context, socket, payload),
  });
}
