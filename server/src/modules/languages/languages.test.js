import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callApiInLanguage } from '@dandali/dev/testing/fixtures/languages.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import { createTestModerator } from '@dandali/dev/testing/fixtures/safety.js';
import {
  createTestUser,
  generateEmail,
} from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { getRequestLanguage } from '../../lib/translation.js';

const app = await createSharedTestApp();

async function requestCodeInFrench(destination) {
  await app.inject({
    method: 'POST',
    url: '/auth/request-code',
    headers: { 'accept-language': 'fr' },
    payload: destination,
  });
  return app.inbox.messages.at(-1);
}

async function findRoom(user, { name, language }) {
  const { items } = await callApiInLanguage(app, user, {
    language,
    url: '/rooms',
  });
  return items.find(room => room.name === name);
}

async function editRoomInFrench(frenchName, changes) {
  const moderator = await createTestModerator(app);
  const { id, name, topic, icon } = await findRoom(moderator, {
    name: frenchName,
    language: 'fr',
  });
  const url = `/rooms/${id}`;
  const frenchRoom = await callApiInLanguage(app, moderator, {
    language: 'fr',
    method: 'PUT',
    url,
    payload: { name, topic, icon, ...changes },
  });
  return { frenchRoom, englishRoom: (await moderator.client.get(url)).json() };
}

for (const [header, expectedLanguage] of [
  [undefined, 'en'],
  ['*', 'en'],
  ['pt-AO', 'en'],
  ['FR-sn', 'fr'],
  ['en-CM,fr;q=0.8', 'en'],
  ['wo-SN, fr;q=0.9, en;q=0.8', 'fr'],
]) {
  test(`selects ${expectedLanguage} for Accept-Language ${header}`, () => {
    const request = { headers: { 'accept-language': header } };

    assert.equal(getRequestLanguage(request), expectedLanguage);
  });
}

test('stores the language on the account', async () => {
  const user = await createTestUser(app);

  await user.client.put('/me/language', { language: 'fr' });

  assert.equal((await user.client.get('/me')).json().language, 'fr');
});

test('rejects an unsupported language', async () => {
  const user = await createTestUser(app);

  const response = await user.client.put('/me/language', { language: 'de' });

  assert.equal(response.statusCode, 400);
});

test('emails the sign-in code in the language of the request', async () => {
  const { subject, code } = await requestCodeInFrench({
    email: generateEmail(),
  });

  assert.equal(subject, `${code} est votre code Dandali`);
});

test('fits the French sign-in SMS in one GSM-7 segment', async () => {
  const { text } = await requestCodeInFrench({ phone: '+2250700000042' });

  assert.match(text, /^\d{6} est votre code[\w .,'éèàù]{1,139}$/);
});

test('lists the default rooms in French', async () => {
  const user = await createTestUser(app);

  const room = await findRoom(user, { name: 'Emploi', language: 'fr' });

  assert.equal(
    room.topic,
    'Offres, avis sur les CV, entretiens et salaire à demander.',
  );
});

test('keeps the name of each language when only the icon of a room changes', async () => {
  const { frenchRoom, englishRoom } = await editRoomInFrench('Bourses', {
    icon: 'money',
  });

  assert.deepEqual(
    [frenchRoom.name, englishRoom.name, englishRoom.icon],
    ['Bourses', 'Scholarships', 'money'],
  );
});

test('shows the new name of a renamed room in every language', async () => {
  const { frenchRoom, englishRoom } = await editRoomInFrench('Créatifs', {
    name: 'Studio',
  });

  assert.deepEqual([frenchRoom.name, englishRoom.name], ['Studio', 'Studio']);
});

test('gives an attempt its questions in the language of the request', async () => {
  const user = await createTestUser(app);

  const { questions } = await callApiInLanguage(app, user, {
    language: 'fr',
    method: 'POST',
    url: '/assessments/data/attempts',
  });

  assert.ok(questions.some(({ options }) => options.includes('La médiane')));
});

test('names a deleted author "Membre supprimé" in French', async () => {
  const { post, author } = await createTestPost(app);
  await app.context
    .db('users')
    .where({ id: author.id })
    .update({ deletedAt: app.context.clock.getCurrentTime() });

  const frenchPost = await callApiInLanguage(app, await createTestUser(app), {
    language: 'fr',
    url: `/posts/${post.id}`,
  });

  assert.equal(frenchPost.author.name, 'Membre supprimé');
});

test('does not translate "Deleted member" in the text of a post', async () => {
  const body = '{"name":"Deleted member"}';
  const { post, author } = await createTestPost(app, { body });

  const frenchPost = await callApiInLanguage(app, author, {
    language: 'fr',
    url: `/posts/${post.id}`,
  });

  assert.equal(frenchPost.body, body);
});
