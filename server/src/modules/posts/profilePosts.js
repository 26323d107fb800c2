import { sliceCharacters } from '@dandali/common/text.js';
import { z } from 'zod';
import { compileQuery } from '../../lib/compiledQueries.js';
import { LATEST_FIRST } from '../../lib/pagination.js';
import { getImageUrl } from '../media/urls.js';
import { queryVisiblePosts, selectCommentCount } from './queries.js';
import { postResponseSchema } from './serializers.js';

const RECENT_POST_COUNT = 3;
const WORK_POST_COUNT = 6;
const EXCERPT_CHARACTER_COUNT = 200;

const postPreviewSchema = postResponseSchema.pick({
  id: true,
  type: true,
  body: true,
  images: true,
  likeCount: true,
  commentCount: true,
  createdAt: true,
});

/** The fields that `getProfilePosts` adds to the response schema of a profile. */
export const profilePostsShape = {
  recentPosts: z.array(postPreviewSchema),
  workPosts: z.array(postPreviewSchema),
};

function selectLatestPosts(db, { viewerId, userId }, count) {
  return queryVisiblePosts(db, viewerId)
    .select('id', 'type', 'body', 'imageIds')
    .select('likeCount', 'createdAt', {
      commentCount: selectCommentCount(db, viewerId),
    })
    .where({ authorId: userId, roomId: null })
    .orderBy(LATEST_FIRST)
    .limit(count, { skipBinding: true });
}

const fetchLatestPosts = compileQuery((db, params) => {
  const recentPosts = selectLatestPosts(db, params, RECENT_POST_COUNT).whereNot(
    { type: 'work' },
  );
  const workPosts = selectLatestPosts(db, params, WORK_POST_COUNT).where({
    type: 'work',
  });
  return db.unionAll([recentPosts, workPosts], true).orderBy(LATEST_FIRST);
});

function serializePreview({ body, imageIds, ...row }) {
  return {
    body: sliceCharacters(body, EXCERPT_CHARACTER_COUNT),
    images: imageIds.map(getImageUrl),
    ...row,
  };
}

/** Returns previews of the latest posts of `userId`: their portfolio as `workPosts`, and the others as `recentPosts`. */
export async function getProfilePosts({ db }, { viewerId, userId }) {
  const rows = await fetchLatestPosts(db, { viewerId, userId });
  const previews = rows.map(serializePreview);
  return {
    recentPosts: previews.filter(post => post.type !== 'work'),
    workPosts: previews.filter(post => post.type === 'work'),
  };
}
