import { registerCommentRoutes } from './commentRoutes.js';
import { registerFeedEvents } from './feedEvents.js';
import { COMMENT_REPORT_TARGET, POST_REPORT_TARGET } from './reportTargets.js';
import { registerPostRoutes } from './routes.js';

export default async function registerPostsModule(app) {
  registerPostRoutes(app);
  registerCommentRoutes(app);
  registerFeedEvents(app);
  app.context.reportTargets.set('post', POST_REPORT_TARGET);
  app.context.reportTargets.set('comment', COMMENT_REPORT_TARGET);
}
