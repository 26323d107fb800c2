import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const MAX_MESSAGE_COUNT = 6;
const MAX_ACCOUNT_COUNT = 60;

const templates = new Eta({
  views: fileURLToPath(new URL('.', import.meta.url)),
});

/** Serves the page that shows sent emails and text messages, and the accounts to sign in with. */
export function registerInboxPage(app) {
  app.get(
    '/dev/inbox',
    { config: { isPublic: true }, schema: { hide: true } },
    async (request, reply) => {
      const accounts = await app.context
        .db('users')
        .whereNotNull('profileCompletedAt')
        .whereNull('deletedAt')
        .orderBy('id')
        .limit(MAX_ACCOUNT_COUNT);
      const messages = app.inbox.messages.slice(-MAX_MESSAGE_COUNT).reverse();
      return reply
        .type('text/html; charset=utf-8')
        .send(templates.render('page', { accounts, messages }));
    },
  );
}
