import { z } from 'zod';
import { compileQuery } from '../../lib/compiledQueries.js';
import { selectVisiblePosts } from './queries.js';
import { postResponseSchema, serializePost } from './serializers.js';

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

function compileLatestPostsQuery(types, count) {
  return compileQuery((db, { viewerId, userId }) =>
    selectVisiblePosts(db, viewerId)
      .where({ 'posts.authorId': userId, 'posts.roomId': null })
      .whereIn('posts.type', types)
      .orderBy('posts.createdAt', 'desc')
      .orderBy('posts.id', 'desc')
      .limit(count),
  );
}

const fetchRecentPosts = compileLatestPostsQuery(
  ['post', 'question'],
  RECENT_POST_COUNT,
);
const fetchWorkPosts = compileLatestPostsQuery(['work'], WORK_POST_COUNT);

/** Returns previews of the latest posts of `userId`: their portfolio as `workPosts`, and the others as `recentPosts`. */
export async function getProfilePosts({ db }, { viewerId, userId }) {
  async function listPreviews(fetchPosts) {
    const rows = await fetchPosts(db, { viewerId, userId });
    return rows.map(row => ({
      ...serializePost(row, viewerId),
      body: Array.from(row.body).slice(0, EXCERPT_CHARACTER_COUNT).join(''),
    }));
  }

  const [recentPosts, workPosts] = await Promise.all([
    listPreviews(fetchRecentPosts),
    listPreviews(fetchWorkPosts),
  ]);
  return { recentPosts, workPosts };
}
