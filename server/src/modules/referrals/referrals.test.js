import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getWalletBalance } from '@dandali/dev/testing/fixtures/payments.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import {
  createTestUser,
  generateEmail,
  TEST_PROFILE,
} from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { eraseAccount } from '../account/deletion/erasure.js';

const app = await createSharedTestApp();

async function verifyReferee(
  { referralCode },
  { email = generateEmail(), ...overrides } = {},
) {
  await callApi(app, null, 'POST', '/auth/request-code', { email });
  const code = app.inbox.getLatestCode(email);
  return callApi(app, null, 'POST', '/auth/verify', {
    email,
    code,
    referralCode,
    deviceId: randomUUID(),
    ...overrides,
  });
}

async function signUpReferee(referrer, overrides) {
  const session = await verifyReferee(referrer, overrides);
  await callApi(app, session, 'PATCH', '/me', TEST_PROFILE);
  return session;
}

test('credits 100 coins when the referee completes their profile', async () => {
  const referrer = await createTestUser(app);

  await signUpReferee(referrer);

  assert.equal(await getWalletBalance(app, referrer), 100);
});

test('credits nothing before the profile is complete', async () => {
  const referrer = await createTestUser(app);

  await verifyReferee(referrer);

  assert.equal(await getWalletBalance(app, referrer), 0);
});

test('ignores letter case and surrounding spaces in a referral code', async () => {
  const referrer = await createTestUser(app);

  await signUpReferee({
    referralCode: ` ${referrer.referralCode.toLowerCase()} `,
  });

  assert.equal(await getWalletBalance(app, referrer), 100);
});

test('credits once when the profile is completed concurrently', async () => {
  const referrer = await createTestUser(app);
  const session = await verifyReferee(referrer);

  await Promise.all(
    [1, 2, 3].map(() => callApi(app, session, 'PATCH', '/me', TEST_PROFILE)),
  );

  assert.equal(await getWalletBalance(app, referrer), 100);
});

test('credits nothing without a deviceId', async () => {
  const referrer = await createTestUser(app);

  await signUpReferee(referrer, { deviceId: undefined });

  assert.equal(await getWalletBalance(app, referrer), 0);
});

test('credits nothing on a device that the referrer has used', async () => {
  const deviceId = randomUUID();
  const referrer = await createTestUser(app, { deviceId });

  await signUpReferee(referrer, { deviceId });

  assert.equal(await getWalletBalance(app, referrer), 0);
});

test('credits once per device', async () => {
  const deviceId = randomUUID();
  const referrer = await createTestUser(app);
  await signUpReferee(referrer, { deviceId });

  await signUpReferee(referrer, { deviceId });

  assert.equal(await getWalletBalance(app, referrer), 100);
});

test('credits once for an address and its tagged variants', async () => {
  const referrer = await createTestUser(app);
  await signUpReferee(referrer, { email: 'referee@example.com' });

  await signUpReferee(referrer, { email: 'referee+second@example.com' });

  assert.equal(await getWalletBalance(app, referrer), 100);
});

test("credits nothing for a tagged variant of the referrer's address", async () => {
  const referrer = await createTestUser(app, { email: 'referrer@example.com' });

  await signUpReferee(referrer, { email: 'referrer+second@example.com' });

  assert.equal(await getWalletBalance(app, referrer), 0);
});

for (const [name, identity] of Object.entries({
  device: { deviceId: randomUUID() },
  address: { email: generateEmail() },
})) {
  test(`credits once for the same ${name} when it signs up again after deletion`, async () => {
    const referrer = await createTestUser(app);
    const session = await signUpReferee(referrer, identity);
    await callApi(app, session, 'DELETE', '/me');
    await eraseAccount(app.context, session.userId);

    await signUpReferee(referrer, identity);

    assert.equal(await getWalletBalance(app, referrer), 100);
  });
}

test('credits nothing when an existing member signs in with a code', async () => {
  const referrer = await createTestUser(app);
  const { email } = await createTestUser(app);

  await signUpReferee(referrer, { email });

  assert.equal(await getWalletBalance(app, referrer), 0);
});
