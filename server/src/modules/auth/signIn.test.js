import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '@dandali/dev/testing/client.js';
import {
  createTestUser,
  generateEmail,
} from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createIsolatedTestApp,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import { HOUR_MS, MINUTE_MS } from '../../lib/time.js';

const app = await createSharedTestApp();
const client = createClient(app);

async function requestCode(email = generateEmail()) {
  await client.post('/auth/request-code', { email });
  return { email, code: app.inbox.getLatestCode(email) };
}

function sendIncorrectCode({ email, code }) {
  return client.post('/auth/verify', {
    email,
    code: code === '000000' ? '000001' : '000000',
  });
}

test('signs in with the code sent over SMTP', async () => {
  const credentials = await requestCode();

  const session = (await client.post('/auth/verify', credentials)).json();

  assert.equal(
    (await createClient(app, session).get('/me')).json().email,
    credentials.email,
  );
});

test('maps every spelling of a phone number to one account', async () => {
  const userIds = new Set();
  for (const destination of [
    { phone: '0803 000 0042', country: 'NG' },
    { phone: '+234 0803 000 0042' },
    { phone: '2348030000042' },
  ]) {
    await client.post('/auth/request-code', destination);
    const response = await client.post('/auth/verify', {
      ...destination,
      code: app.inbox.getLatestCode('+2348030000042'),
    });
    userIds.add(response.json().userId);
  }

  const user = await app.context
    .db('users')
    .where({ phone: '+2348030000042' })
    .first();
  assert.deepEqual([...userIds], [user.id]);
});

test('ignores letter case and surrounding spaces in an email address', async () => {
  const user = await createTestUser(app);
  const { code } = await requestCode(user.email);

  const response = await client.post('/auth/verify', {
    email: ` ${user.email.toUpperCase()} `,
    code,
  });

  assert.equal(response.json().userId, user.id);
});

test('accepts a code typed in Arabic-Indic digits', async () => {
  const { email, code } = await requestCode();

  const response = await client.post('/auth/verify', {
    email,
    code: code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]),
  });

  assert.equal(response.statusCode, 200);
});

test('rejects an incorrect code', async () => {
  assertApiError(
    await sendIncorrectCode(await requestCode()),
    401,
    'CODE_INVALID',
  );
});

for (const [ageMs, expectedStatus] of [
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 401],
]) {
  test(`returns ${expectedStatus} for a code that is ${ageMs} ms old`, async () => {
    app.context.clock.setTime('2027-01-08T09:00:00Z');
    const credentials = await requestCode();
    app.context.clock.advanceTime(ageMs);

    assert.equal(
      (await client.post('/auth/verify', credentials)).statusCode,
      expectedStatus,
    );
  });
}

test('accepts a code once when it is sent concurrently', async () => {
  const credentials = await requestCode();

  const responses = await Promise.all(
    [1, 2, 3].map(() => client.post('/auth/verify', credentials)),
  );

  assert.deepEqual(
    responses.map(response => response.statusCode).sort(),
    [200, 401, 401],
  );
});

for (const [attemptCount, expectedStatus] of [
  [4, 200],
  [5, 401],
]) {
  test(`returns ${expectedStatus} for the correct code after ${attemptCount} incorrect ones`, async () => {
    const credentials = await requestCode();
    await Promise.all(
      Array.from({ length: attemptCount }, () =>
        sendIncorrectCode(credentials),
      ),
    );

    assert.equal(
      (await client.post('/auth/verify', credentials)).statusCode,
      expectedStatus,
    );
  });
}

test('sends at most five codes an hour to one destination', async () => {
  const email = generateEmail();

  const responses = await Promise.all(
    Array.from({ length: 7 }, () =>
      client.post('/auth/request-code', { email }),
    ),
  );

  assert.deepEqual(
    responses.map(response => response.statusCode).sort(),
    [200, 200, 200, 200, 200, 429, 429],
  );
});

test('sends codes again an hour after the limit', async () => {
  const email = generateEmail();
  await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));
  app.context.clock.advanceTime(HOUR_MS);

  assert.equal(
    (await client.post('/auth/request-code', { email })).statusCode,
    200,
  );
});

test('replies identically for a known and an unknown address', async () => {
  const { email } = await createTestUser(app);
  app.context.clock.setTime('2027-01-08T09:00:00Z');

  const knownResponse = await client.post('/auth/request-code', { email });
  const unknownResponse = await client.post('/auth/request-code', {
    email: generateEmail(),
  });

  assert.equal(knownResponse.body, unknownResponse.body);
});

test('reports an invalid phone number at its field', async () => {
  const response = await client.post('/auth/request-code', {
    phone: '0803',
    country: 'NG',
  });

  assert.deepEqual(response.json().details.fields, [
    { path: 'phone', code: 'PHONE_INVALID' },
  ]);
});

test('keeps the code valid after an unknown referral code', async () => {
  const credentials = await requestCode();
  assertApiError(
    await client.post('/auth/verify', {
      ...credentials,
      referralCode: 'UNKNOWN',
    }),
    422,
    'REFERRAL_CODE_UNKNOWN',
  );

  assert.equal(
    (await client.post('/auth/verify', credentials)).statusCode,
    200,
  );
});

test('rejects phone sign-in when no SMS sender is configured', async testContext => {
  const emailOnlyApp = await createIsolatedTestApp(testContext, {
    dependencies: { smsSender: null },
  });

  const response = await createClient(emailOnlyApp).post('/auth/request-code', {
    phone: '+2348030000042',
  });

  assertApiError(response, 422, 'PHONE_SIGN_IN_UNAVAILABLE');
});
