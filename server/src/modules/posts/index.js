import { registerCommentRoutes } from './commentRoutes.js';
import { registerFeedEvents } from './feedEvents.js';
import { registerPostRoutes } from './routes.js';

export default async function registerPostsModule(app) {
  registerPostRoutes(app);
  registerCommentRoutes(app);
  registerFeedEvents(app);
  const columns = { authorColumn: 'authorId', textColumn: 'body' };
  app.context.reportTargets.set('post', {
    table: 'posts',
    imageColumn: 'imageIds',
    ...columns,
  });
  app.context.reportTargets.set('comment', { table: 'comments', ...columns });
}
