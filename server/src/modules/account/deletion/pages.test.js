import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import { getSignInCode } from '@dandali/dev/testing/fixtures/server.js';
import {
  createTestUser,
  generateEmail,
} from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { strFromU8, unzipSync } from 'fflate';
import { MINUTE_MS } from '../../../lib/time.js';
import { findUser } from '../../users/queries.js';

const app = await createSharedTestApp();
const { db, clock } = app.context;

function submitForm(step, values) {
  return app.inject({
    method: 'POST',
    url: `/delete-account/${step}`,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams(values).toString(),
  });
}

async function openReview(contact) {
  await submitForm('code', { contact });
  return submitForm('review', {
    contact,
    code: await getSignInCode(app, contact),
  });
}

async function fetchToken(contact) {
  const { body } = await openReview(contact);
  return body.match(/name="token" value="([^"]+)"/)[1];
}

async function isDeleted(user) {
  return (await findUser(db, user.id)).deletedAt !== null;
}

test('the first page follows Accept-Language', async () => {
  const response = await app.inject({
    url: '/delete-account',
    headers: { 'accept-language': 'fr-SN' },
  });

  assert.match(response.body, /<h1>Supprimer votre compte/);
});

test('the review shows the balance that would be lost', async () => {
  const user = await createTestUser(app, { coinBalance: 1240 });

  const response = await openReview(user.email);

  assert.match(response.body, /1,240 coins in your wallet. To keep them/);
});

test('the review dates an unreleased earning', async () => {
  clock.setTime('2027-03-01T12:00:00Z');
  const { seller } = await createTestOrder(app, { status: 'shipped' });

  const response = await openReview(seller.email);

  assert.match(response.body, /2,000 due on 15 March 2027/);
});

test('the review lists the remainder of earnings that have no date', async () => {
  const { seller } = await createTestOrder(app, { status: 'shipped' });
  await createTestOrder(app, { seller, status: 'paid' });

  const response = await openReview(seller.email);

  assert.match(response.body, /2,000 from other earnings/);
});

test('deletes an account by its phone number', async () => {
  const user = await createTestUser(app);
  await db('users')
    .where({ id: user.id })
    .update({ email: null, phone: '+2348030000042' });

  await submitForm('confirm', { token: await fetchToken('+2348030000042') });

  assert.equal(await isDeleted(user), true);
});

test('deletes a suspended account', async () => {
  const user = await createTestUser(app);
  await db('users')
    .where({ id: user.id })
    .update({ suspendedAt: clock.getCurrentTime() });

  await submitForm('confirm', { token: await fetchToken(user.email) });

  assert.equal(await isDeleted(user), true);
});

test('erases posts when the checkbox is checked', async () => {
  const { post, author } = await createTestPost(app);

  await submitForm('confirm', {
    token: await fetchToken(author.email),
    shouldErasePosts: 'true',
  });

  assert.deepEqual(await db('posts').where({ id: post.id }), []);
});

test('a repeated confirmation shows the same result', async () => {
  const token = await fetchToken((await createTestUser(app)).email);
  await submitForm('confirm', { token });

  const response = await submitForm('confirm', { token });

  assert.match(response.body, /Your account is deleted/);
});

test('exports the data of the verified member', async () => {
  const user = await createTestUser(app);

  const response = await submitForm('export', {
    token: await fetchToken(user.email),
  });

  const profileJson = strFromU8(
    unzipSync(response.rawPayload)['data/profile.json'],
  );
  assert.equal(JSON.parse(profileJson)[0].email, user.email);
});

test('creates no account for an unknown address', async () => {
  const email = generateEmail();

  const response = await openReview(email);

  assert.match(response.body, /No account found/);
  assert.deepEqual(await db('users').where({ email }), []);
});

test('a wrong code shows the code form again with the reason', async () => {
  const { email } = await createTestUser(app);
  await submitForm('code', { contact: email });
  const code =
    (await getSignInCode(app, email)) === '000000' ? '111111' : '000000';

  const response = await submitForm('review', { contact: email, code });

  assert.equal(response.statusCode, 401);
  assert.match(response.body, /That code is wrong or has expired/);
});

test('an invalid contact is escaped in its field', async () => {
  const response = await submitForm('code', { contact: '"><b>' });

  assert.match(response.body, /value="&quot;&gt;&lt;b&gt;"/);
});

test('an invalid contact shows a field error', async () => {
  const response = await submitForm('code', { contact: 'amina' });

  assert.match(response.body, /Enter an email address, or a phone number/);
});

test('rejects a token after 30 minutes', async () => {
  const token = await fetchToken((await createTestUser(app)).email);
  clock.advanceTime(30 * MINUTE_MS);

  assert.equal((await submitForm('confirm', { token })).statusCode, 401);
});

test("rejects a token that was changed to another member's id", async () => {
  const [user, otherUser] = [
    await createTestUser(app),
    await createTestUser(app),
  ];
  const token = (await fetchToken(user.email)).replace(user.id, otherUser.id);

  assert.equal((await submitForm('confirm', { token })).statusCode, 401);
});
