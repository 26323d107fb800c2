export const SQUARE_ROUTES = {
  post: 'Post', // { postId, shouldFocusInput? }
  composer: 'Composer', // { type?, roomId?, roomName?, shouldPickPhotos? } or { queuedPostId }
  postEditor: 'PostEditor', // { postId }
  memberPosts: 'MemberPosts', // { userId?, name?, type? }
};
