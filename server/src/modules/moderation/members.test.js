import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '@dandali/dev/testing/client.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import {
  createTestModerator,
  suspendTestMember,
} from '@dandali/dev/testing/fixtures/safety.js';
import { getSignInCode } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  connectTestSocket,
  createSharedTestApp,
  getItemIds,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const moderator = await createTestModerator(app);
const anonymousClient = createClient(app);

async function signInWithCode({ email }) {
  await anonymousClient.post('/auth/request-code', { email });
  const code = await getSignInCode(app, email);
  return anonymousClient.post('/auth/verify', { email, code });
}

function sendDecision(member, action) {
  return moderator.client.post(`/staff/members/${member.id}/${action}`, {
    note: 'We reviewed your account.',
  });
}

test('ends the sessions of a suspended member', async () => {
  const member = await createTestUser(app);

  await suspendTestMember(app, member);

  const { refreshToken } = member;
  assertApiError(await member.client.get('/me'), 401, 'UNAUTHORIZED');
  assertApiError(
    await anonymousClient.post('/auth/refresh', { refreshToken }),
    401,
    'UNAUTHORIZED',
  );
});

test('disconnects the sockets of a suspended member', async testContext => {
  const member = await createTestUser(app);
  const socket = await connectTestSocket(testContext, app, member);
  const disconnection = waitForEvent(socket, 'disconnect');

  await suspendTestMember(app, member);

  assert.equal(await disconnection, 'io server disconnect');
});

test('gives a suspended member the reason at sign-in', async () => {
  const member = await createTestUser(app);
  await suspendTestMember(app, member, { note: 'You sold stolen phones.' });

  const response = await signInWithCode(member);

  assertApiError(response, 403, 'ACCOUNT_SUSPENDED');
  assert.equal(response.json().details.note, 'You sold stolen phones.');
});

test('does not reveal a suspension without a valid code', async () => {
  const { email, id } = await createTestUser(app);
  await suspendTestMember(app, { id });

  const response = await anonymousClient.post('/auth/verify', {
    email,
    code: '000000',
  });

  assertApiError(response, 401, 'CODE_INVALID');
});

test('hides the content of a member for the duration of the suspension', async () => {
  const { post, author } = await createTestPost(app);
  const viewer = await createTestUser(app);

  await sendDecision(author, 'suspend');
  assert.equal((await viewer.client.get(`/posts/${post.id}`)).statusCode, 404);

  await sendDecision(author, 'reinstate');
  assert.equal((await viewer.client.get(`/posts/${post.id}`)).statusCode, 200);
});

test('lets a reinstated member sign in and read the reason', async () => {
  const member = await createTestUser(app);
  await suspendTestMember(app, member);

  await sendDecision(member, 'reinstate');

  const client = createClient(app, (await signInWithCode(member)).json());
  const [{ type, params }] = (await client.get('/notifications')).json().items;
  assert.deepEqual(
    [type, params.note],
    ['account_reinstated', 'We reviewed your account.'],
  );
});

test('lists the most recently suspended member first', async () => {
  const member = await createTestUser(app);

  await suspendTestMember(app, member);

  const response = await moderator.client.get('/staff/suspended-members');
  assert.equal(getItemIds(response)[0], member.id);
});

test("logs repeated decisions once in the member's record", async () => {
  const member = await createTestUser(app);

  for (const action of ['suspend', 'suspend', 'reinstate', 'reinstate']) {
    await sendDecision(member, action);
  }

  const { items } = (
    await moderator.client.get(`/staff/members/${member.id}`)
  ).json();
  assert.deepEqual(
    items.map(item => item.action),
    ['member_reinstated', 'member_suspended'],
  );
});

test('rejects the suspension of another moderator', async () => {
  const response = await sendDecision(
    await createTestModerator(app),
    'suspend',
  );

  assertApiError(response, 422, 'STAFF_NOT_SUSPENDABLE');
});

test('rejects a suspension without a reason', async () => {
  const { id } = await createTestUser(app);

  const response = await moderator.client.post(`/staff/members/${id}/suspend`, {
    note: ' ',
  });

  assertApiError(response, 400, 'VALIDATION_FAILED');
});
