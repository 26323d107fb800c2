import { z } from 'zod';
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

/** Returns previews of the latest posts of `userId`: their portfolio as `workPosts`, and the others as `recentPosts`. */
export async function getProfilePosts({ db }, { viewerId, userId }) {
  async function listPreviews(types, count) {
    const rows = await selectVisiblePosts(db, viewerId)
      .where({ 'posts.authorId': userId, 'posts.roomId': null })
      .whereIn('posts.type', types)
      .orderBy('posts.createdAt', 'desc')
      .orderBy('posts.id', 'desc')
      .limit(count);
    return rows.map(row => ({
      ...serializePost(row, viewerId),
      body: Array.from(row.body).slice(0, EXCERPT_CHARACTER_COUNT).join(''),
    }));
  }

  const [recentPosts, workPosts] = await Promise.all([
    listPreviews(['post', 'question'], RECENT_POST_COUNT),
    listPreviews(['work'], WORK_POST_COUNT),
  ]);
  return { recentPosts, workPosts };
}
