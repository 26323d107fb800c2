import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '@dandali/dev/testing/client.js';
import { createTestBooking } from '@dandali/dev/testing/fixtures/mentors.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { getPurchase } from '@dandali/dev/testing/fixtures/payments.js';
import {
  createTestBacking,
  createTestPitch,
} from '@dandali/dev/testing/fixtures/pitches.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import {
  createTestModerator,
  decideTestCase,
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

function removeItem(targetType, { id: targetId }) {
  return decideTestCase(app, { targetType, targetId, outcome: 'removed' });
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

test('hides the content of a suspended member', async () => {
  const { post, author } = await createTestPost(app);
  const viewer = await createTestUser(app);

  await sendDecision(author, 'suspend');

  assert.equal((await viewer.client.get(`/posts/${post.id}`)).statusCode, 404);
});

test('restores the content of a reinstated member', async () => {
  const { post, author } = await createTestPost(app);
  const viewer = await createTestUser(app);
  await suspendTestMember(app, author, { moderator });

  await sendDecision(author, 'reinstate');

  assert.equal((await viewer.client.get(`/posts/${post.id}`)).statusCode, 200);
});

test("lets staff refund a suspended seller's paid order", async () => {
  const { order, buyer, seller, listing } = await createTestOrder(app, {
    status: 'shipped',
  });
  await suspendTestMember(app, seller);

  await removeItem('listing', listing);

  assert.equal((await getPurchase(app, buyer, order.id)).status, 'refunded');
});

test("lets staff refund a suspended founder's backers", async () => {
  const { pitch, founder } = await createTestPitch(app);
  const { backing, backer } = await createTestBacking(app, pitch);
  await suspendTestMember(app, founder);

  await removeItem('pitch', pitch);

  assert.equal((await getPurchase(app, backer, backing.id)).status, 'refunded');
});

test("lets staff refund a suspended mentor's booking", async () => {
  const { booking, mentor, mentee } = await createTestBooking(app);
  await suspendTestMember(app, mentor);

  await removeItem('mentor', mentor);

  assert.equal((await getPurchase(app, mentee, booking.id)).status, 'refunded');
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
