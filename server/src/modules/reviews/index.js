import { registerReviewRoutes } from './routes.js';

export default async function registerReviewsModule(app) {
  registerReviewRoutes(app);
  app.context.reportTargets.set('review', {
    table: 'reviews',
    authorColumn: 'authorId',
    textColumn: 'body',
  });
  app.context.reportTargets.set('reviewReply', {
    table: 'reviewReplies',
    authorColumn: 'authorId',
    textColumn: 'body',
  });
}
