export const SQUARE_ROUTES = {
  post: 'Post', // { postId, shouldFocusInput? }
  composer: 'Composer', // { type?, roomId?, roomName?, shouldPickPhotos? }
  postEditor: 'PostEditor', // { postId }
  queuedPostEditor: 'QueuedPostEditor', // { queuedPostId }
  memberPosts: 'MemberPosts', // { userId?, name?, type? }
};
