import { listPostPreviews, publishRoomPost } from './posts.js';
import { registerRoomRoutes } from './routes.js';

export default async function registerRoomsModule(app) {
  registerRoomRoutes(app);
  app.context.threadKinds.set('room', { listPosts: listPostPreviews });
  app.context.onRoomPost = publishRoomPost;
}
