import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadTestImage } from '@dandali/dev/testing/fixtures/media.js';
import {
  createTestDirectThread,
  sendTestMessage,
} from '@dandali/dev/testing/fixtures/messaging.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import {
  getPurchase,
  openTestDispute,
} from '@dandali/dev/testing/fixtures/payments.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import {
  createTestModerator,
  createTestReports,
  suspendTestMember,
} from '@dandali/dev/testing/fixtures/safety.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createTestWithdrawal } from '@dandali/dev/testing/fixtures/withdrawals.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { DAY_MS, HOUR_MS } from '../../../lib/time.js';
import { deleteAccount } from './service.js';
import { eraseDeletedAccounts } from './tasks.js';

const app = await createSharedTestApp();
const { db, clock } = app.context;
const moderator = await createTestModerator(app);

async function eraseUser(user) {
  await callApi(app, user, 'DELETE', '/me');
  clock.advanceTime(30 * DAY_MS);
  await eraseDeletedAccounts(app.context);
}

async function payWithdrawal({ id }) {
  const url = `/staff/withdrawals/${id}`;
  await callApi(app, moderator, 'PATCH', url, { status: 'approved' });
  await callApi(app, moderator, 'PATCH', url, {
    status: 'paid',
    note: 'TRF-1',
  });
}

test('a post remains after the erasure, by "Deleted member"', async () => {
  const { post, author } = await createTestPost(app);

  await eraseUser(author);

  assert.equal(
    (await callApi(app, moderator, 'GET', `/posts/${post.id}`)).author.name,
    'Deleted member',
  );
});

test('the image of a post remains after the erasure', async () => {
  const author = await createTestUser(app);
  const { url } = await uploadTestImage(app, author);
  await createTestPost(app, { author, images: [url] });

  await eraseUser(author);

  assert.equal((await moderator.client.get(url)).statusCode, 200);
});

test('an erased private message stays as a placeholder', async () => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  await sendTestMessage(app, sender, threadId);
  await sendTestMessage(app, recipient, threadId);

  await eraseUser(sender);

  const { items } = await callApi(
    app,
    recipient,
    'GET',
    `/threads/${threadId}/messages`,
  );
  assert.deepEqual(
    items.map(item => [item.sequence, item.isPlaceholder]),
    [
      [1, true],
      [2, false],
    ],
  );
});

test('an open dispute keeps its reason for staff', async () => {
  const { order, buyer, seller } = await createTestOrder(app, {
    status: 'shipped',
  });
  await openTestDispute(app, buyer, order.id, 'The parcel never arrived.');

  await eraseUser(seller);

  assert.equal(
    (await getPurchase(app, buyer, order.id)).dispute.reason,
    'The parcel never arrived.',
  );
});

test('an open withdrawal keeps its bank details', async () => {
  const { withdrawal, user } = await createTestWithdrawal(app, {
    accountNumber: '0040000017',
  });

  await eraseUser(user);

  const review = await callApi(
    app,
    moderator,
    'GET',
    `/staff/withdrawals/${withdrawal.id}`,
  );
  assert.deepEqual(
    [review.accountNumber, review.currency],
    ['0040000017', 'NGN'],
  );
});

test('a withdrawal that is paid after the erasure keeps only its bank reference', async () => {
  const { withdrawal, user } = await createTestWithdrawal(app);
  await eraseUser(user);
  await payWithdrawal(withdrawal);

  clock.advanceTime(HOUR_MS);
  await eraseDeletedAccounts(app.context);

  const { accountNumber, accountName, note } = await callApi(
    app,
    moderator,
    'GET',
    `/staff/withdrawals/${withdrawal.id}`,
  );
  assert.deepEqual([accountNumber, accountName, note], ['', '', 'TRF-1']);
});

test('two erased account numbers are not flagged as shared', async () => {
  const requests = [
    await createTestWithdrawal(app),
    await createTestWithdrawal(app),
  ];

  for (const { withdrawal, user } of requests) {
    await payWithdrawal(withdrawal);
    await eraseUser(user);
  }

  const review = await callApi(
    app,
    moderator,
    'GET',
    `/staff/withdrawals/${requests[0].withdrawal.id}`,
  );
  assert.equal(review.hasSharedAccount, false);
});

test('the staff log rejects another change beside an erased reason', async () => {
  const { withdrawal } = await createTestWithdrawal(app);
  await payWithdrawal(withdrawal);

  const update = db('staffActions')
    .where({ targetId: withdrawal.id })
    .update({ reason: '', action: 'room_created' });

  await assert.rejects(update, /append-only/);
});

test('refunds an order whose payout a hidden listing still holds', async () => {
  const { order, buyer, listing, seller } = await createTestOrder(app, {
    status: 'shipped',
  });
  await createTestReports(app, { targetType: 'listing', targetId: listing.id });

  await eraseUser(seller);

  assert.equal((await getPurchase(app, buyer, order.id)).status, 'refunded');
});

test('refunds an order whose payout a suspension still holds', async () => {
  const { order, buyer, seller } = await createTestOrder(app, {
    status: 'shipped',
  });
  await suspendTestMember(app, seller, { moderator });
  await deleteAccount(app.context, {
    userId: seller.id,
    shouldErasePosts: false,
  });
  clock.advanceTime(30 * DAY_MS);

  await eraseDeletedAccounts(app.context);

  assert.equal((await getPurchase(app, buyer, order.id)).status, 'refunded');
});

test('does not refund a shipped order whose payout nothing holds', async () => {
  const { order, buyer, seller } = await createTestOrder(app, {
    status: 'shipped',
  });

  await eraseUser(seller);

  assert.equal((await getPurchase(app, buyer, order.id)).status, 'paid');
});
