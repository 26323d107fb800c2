import fastifyStatic from '@fastify/static';
import { registerAudioRoutes } from './audioRoutes.js';
import { listEventReminders, notifyEventModeration } from './events.js';
import { registerContentRoutes } from './routes.js';

export default async function registerContentModule(app) {
  await app.register(fastifyStatic, { serve: false });
  registerContentRoutes(app);
  registerAudioRoutes(app);
  app.context.reportTargets.set('content', {
    table: 'contents',
    authorColumn: 'authorId',
    titleColumn: 'title',
    textColumn: 'plainText',
    kindColumn: 'kind',
    detailColumns: ['location', 'onlineUrl'],
    imageColumn: 'coverId',
    audioColumn: 'audioId',
    getHtml: row => (row.kind === 'article' ? row.body : null),
    onStatusChange: notifyEventModeration,
  });
  app.context.reminderSources.set('event_reminder', listEventReminders);
}
