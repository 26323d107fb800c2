import { lockPostOfComment } from './locks.js';
import { queryReadablePosts } from './queries.js';

async function canViewPost(db, { viewerId, postId }) {
  const post = await queryReadablePosts(db, viewerId)
    .where({ id: postId })
    .first('id');
  return post !== undefined;
}

export const POST_REPORT_TARGET = {
  table: 'posts',
  authorColumn: 'authorId',
  textColumn: 'body',
  imageColumn: 'imageIds',
  canView: (db, { viewerId, row }) =>
    canViewPost(db, { viewerId, postId: row.id }),
};

export const COMMENT_REPORT_TARGET = {
  table: 'comments',
  authorColumn: 'authorId',
  textColumn: 'body',
  canView: (db, { viewerId, row }) =>
    canViewPost(db, { viewerId, postId: row.postId }),
  lockRelatedRows: (trx, { targetId }) => lockPostOfComment(trx, targetId),
};
