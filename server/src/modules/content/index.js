import fastifyStatic from '@fastify/static';
import { deleteUnusedAudio } from './audio.js';
import { registerAudioRoutes } from './audioRoutes.js';
import { listEventReminders } from './events.js';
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
  });
  app.context.reminderSources.set('event_reminder', listEventReminders);
  app.periodicTasks.push(deleteUnusedAudio);
}
