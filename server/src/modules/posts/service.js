import { postSchema } from '@dandali/common/posts.js';
import { insertIdempotently } from '../../lib/database.js';
import { BusinessRuleError, ForbiddenError } from '../../lib/errors.js';
import { compilePageQuery } from '../../lib/pagination.js';
import { parseInput } from '../../lib/validation.js';
import { getImageUrl, parseMediaId } from '../media/urls.js';
import { buildEditedModerationStatus } from '../visibility/filter.js';
import { dismissOpenReports } from '../visibility/reports.js';
import { rewardActivity } from './activityRewards.js';
import { announcePost } from './feedEvents.js';
import {
  buildRoomAccessCondition,
  fetchPost,
  queryVisiblePosts,
  selectVisiblePosts,
} from './queries.js';
import { serializePost } from './serializers.js';

function selectFeed(db, { viewerId, type, authorId }) {
  const query = selectVisiblePosts(db, viewerId).whereNull('posts.roomId');
  if (type) {
    query.where('posts.type', type);
  }
  if (authorId) {
    query.where('posts.authorId', authorId);
  }
  return query;
}

const fetchFeedPage = compilePageQuery(selectFeed);

/** Lists the Square, newest first, in one SQL statement. `fetchedAt` is the argument of `feed:watch`. */
export async function listPosts(
  { db, clock },
  { viewerId, cursor, type, authorId },
) {
  const fetchedAt = clock.getCurrentTime();
  const page = await fetchFeedPage(
    db,
    { viewerId, type, authorId },
    {
      cursor,
      sortColumn: 'posts.createdAt',
      idColumn: 'posts.id',
      rowKeys: ['createdAt', 'id'],
      serializeRow: row => serializePost(row, viewerId),
    },
  );
  return { fetchedAt, ...page };
}

export async function getPost({ db }, { viewerId, postId }) {
  const post = await fetchPost(
    selectVisiblePosts(db, viewerId).select({
      hasRoomAccess: buildRoomAccessCondition(db, viewerId),
    }),
    postId,
  );
  if (!post.hasRoomAccess) {
    throw new ForbiddenError(
      'ROOM_MEMBERSHIP_REQUIRED',
      `User ${viewerId} is not a member of room ${post.roomId}`,
      { roomId: post.roomId },
    );
  }
  return serializePost(post, viewerId);
}

async function buildImageColumns(trx, { ownerId, urls }) {
  if (urls.length === 0) {
    return { imageIds: [], imageAspectRatio: null };
  }
  const imageIds = [...new Set(urls.map(parseMediaId))];
  // The lock stops a concurrent deletion of an upload that is unused until `trx` commits.
  const images = await trx('media')
    .select('id', 'width', 'height')
    .where({ ownerId, kind: 'image' })
    .whereIn('id', imageIds)
    .forKeyShare();
  if (images.length < imageIds.length) {
    throw new BusinessRuleError(
      'MEDIA_INVALID',
      `images holds a URL that is not an image upload by user ${ownerId}`,
    );
  }
  const { width, height } = images.find(image => image.id === imageIds[0]);
  return { imageIds, imageAspectRatio: width / height };
}

export async function createPost(context, { authorId, images, ...values }) {
  const { db, clock } = context;
  const { postId, earnedCoins } = await db.transaction(async trx => {
    const imageColumns = await buildImageColumns(trx, {
      ownerId: authorId,
      urls: images,
    });
    const createdAt = clock.getCurrentTime();
    const { row: post, isNew } = await insertIdempotently(trx, {
      table: 'posts',
      ownerColumn: 'authorId',
      values: { ...values, ...imageColumns, authorId, createdAt },
    });
    if (!isNew) {
      return { postId: post.id, earnedCoins: 0 };
    }
    const coins = await rewardActivity(context, trx, {
      userId: authorId,
      time: createdAt,
    });
    if (post.roomId) {
      await context.onRoomPost(context, trx, post);
    } else {
      await announcePost(context, trx, post);
    }
    return { postId: post.id, earnedCoins: coins };
  });
  return {
    ...(await getPost(context, { viewerId: authorId, postId })),
    earnedCoins,
  };
}

function lockOwnPost(trx, { authorId, postId }) {
  return fetchPost(
    queryVisiblePosts(trx, authorId).where({ authorId }).forUpdate(),
    postId,
  );
}

export async function updatePost(context, { authorId, postId, changes }) {
  await context.db.transaction(async trx => {
    const post = await lockOwnPost(trx, { authorId, postId });
    const values = parseInput(postSchema, {
      ...post,
      images: post.imageIds.map(getImageUrl),
      ...changes,
    });
    const imageColumns = await buildImageColumns(trx, {
      ownerId: authorId,
      urls: values.images,
    });
    await trx('posts')
      .where({ id: postId })
      .update({
        ...imageColumns,
        type: values.type,
        body: values.body,
        moderationStatus: buildEditedModerationStatus(trx),
        editedAt: context.clock.getCurrentTime(),
      });
  });
  return getPost(context, { viewerId: authorId, postId });
}

export async function deletePost({ db }, { authorId, postId }) {
  await db.transaction(async trx => {
    await lockOwnPost(trx, { authorId, postId });
    await dismissOpenReports(trx, 'post', [postId]);
    await dismissOpenReports(
      trx,
      'comment',
      trx('comments').select('id').where({ postId }),
    );
    await trx('posts').where({ id: postId }).delete();
  });
}
