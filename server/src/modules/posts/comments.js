import { compileQuery } from '../../lib/compiledQueries.js';
import { NotFoundError } from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import { emitNotification } from '../notifications/service.js';
import { joinAuthor } from '../users/authors.js';
import { buildEditedModerationStatus } from '../visibility/filter.js';
import { dismissOpenReports } from '../visibility/reports.js';
import {
  getActivityRefId,
  rewardActivity,
  selectActivityReward,
} from './activityRewards.js';
import { lockPostOfComment, lockPosts } from './locks.js';
import { selectParentPost, selectVisibleComments } from './queries.js';
import { serializeComment } from './serializers.js';
import { getPost } from './service.js';

const INSERT_COMMENT_SQL = `
  INSERT INTO comments (post_id, author_id, body, idempotency_key, created_at)
  SELECT id, :authorId, :body, :idempotencyKey, :createdAt FROM post
  ON CONFLICT (author_id, post_id, idempotency_key) DO NOTHING
  RETURNING *`;

const INSERT_NOTIFICATION_SQL = `
  INSERT INTO notifications (user_id, actor_id, type, params, created_at)
  SELECT post.author_id, comment.author_id,
    CASE post.type WHEN 'question' THEN 'question_answered' ELSE 'post_commented' END,
    jsonb_build_object('postId', post.id), comment.created_at
  FROM post, comment
  WHERE post.author_id <> comment.author_id
  RETURNING id, type, params, user_id AS "userId", read_at AS "readAt"`;

/**
 * Checks the post, writes the comment and its notification, and reads the reply in one statement, so the posts row
 * is never locked across a round trip. Yields no row if the post is not visible or `idempotencyKey` has been used.
 */
const insertComment = compileQuery((db, params) => {
  const { authorId, postId, rewardRefId } = params;
  return db
    .with('post', selectParentPost(db, { viewerId: authorId, postId }))
    .with('comment', db.raw(INSERT_COMMENT_SQL, params))
    .with('notification', db.raw(INSERT_NOTIFICATION_SQL))
    .from('comment')
    .modify(joinAuthor, 'comment.authorId')
    .select('comment.*', {
      notification: db.raw('(SELECT to_json(notification) FROM notification)'),
      rewardId: selectActivityReward(db, {
        userId: authorId,
        refId: rewardRefId,
      }),
    });
});

async function fetchOwnComment(db, authorId, conditions) {
  const comment = await selectVisibleComments(db, authorId)
    .where({ authorId })
    .where(conditions)
    .first();
  if (!comment) {
    throw new NotFoundError(
      `Comment matching ${JSON.stringify(conditions)} not found for authorId ${authorId}`,
    );
  }
  return comment;
}

function fetchRepeatedComment(db, { authorId, postId, idempotencyKey }) {
  if (!idempotencyKey) {
    throw new NotFoundError(`Post ${postId} not found`);
  }
  return fetchOwnComment(db, authorId, { postId, idempotencyKey });
}

export async function createComment(context, values) {
  const { db, clock, io } = context;
  const currentTime = clock.getCurrentTime();
  const [insertedComment] = await insertComment(db, {
    idempotencyKey: null,
    ...values,
    createdAt: currentTime,
    rewardRefId: getActivityRefId(currentTime),
  });
  const comment = insertedComment ?? (await fetchRepeatedComment(db, values));
  const { authorId, author, createdAt, notification, rewardId } = comment;
  if (notification) {
    emitNotification(io, { ...notification, actor: author, createdAt });
  }
  // After a crash before this step, the retry or the next comment of the day credits the reward.
  const earnedCoins = rewardId
    ? 0
    : await db.transaction(trx =>
        rewardActivity(context, trx, { userId: authorId, time: createdAt }),
      );
  return { ...serializeComment(comment), earnedCoins };
}

/** Lists comments, newest first. The first page also holds the `post`, so one request fills its screen. */
export async function listComments(context, { viewerId, postId, cursor }) {
  const [post, page] = await Promise.all([
    getPost(context, { viewerId, postId }),
    fetchPage(selectVisibleComments(context.db, viewerId).where({ postId }), {
      cursor,
      sortColumn: 'comments.createdAt',
      idColumn: 'comments.id',
      serializeRow: serializeComment,
    }),
  ]);
  return cursor ? page : { ...page, post };
}

export async function updateComment(
  { db, clock },
  { authorId, commentId, body },
) {
  await db('comments')
    .where({ id: commentId, authorId })
    .whereNot({ moderationStatus: 'removed' })
    .update({
      body,
      moderationStatus: buildEditedModerationStatus(db),
      editedAt: clock.getCurrentTime(),
    });
  return serializeComment(
    await fetchOwnComment(db, authorId, { 'comments.id': commentId }),
  );
}

export async function deleteComment({ db }, { authorId, commentId }) {
  await fetchOwnComment(db, authorId, {
    'comments.id': commentId,
  });
  await db.transaction(async trx => {
    await lockPostOfComment(trx, commentId);
    await trx('comments').where({ id: commentId }).delete();
    await dismissOpenReports(trx, 'comment', [commentId]);
  });
}

/** Takes the comments of a suspended member out of the counts of their posts, or puts them back. */
export async function updateCommentSuspension(
  trx,
  { authorId, isAuthorSuspended },
) {
  await lockPosts(trx, trx('comments').select('postId').where({ authorId }));
  await trx('comments').where({ authorId }).update({ isAuthorSuspended });
}
