import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listInboxTypes } from '@dandali/dev/testing/fixtures/notifications.js';
import {
  buildProgramme,
  createTestProgramme,
  verifyTestProgramme,
} from '@dandali/dev/testing/fixtures/programmes.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const { clock, db } = app.context;
const moderator = await createTestUser(app, {
  roles: ['moderator', 'provider'],
});

function verifyProgramme(user, { id, revision }) {
  return user.client.post(`/staff/programmes/${id}/verify`, {
    revision,
    reason: 'Registration checked.',
  });
}

async function isListed(user, url, programme) {
  return getItemIds(await user.client.get(url)).includes(programme.id);
}

test('requires the provider role to post a programme', async () => {
  const user = await createTestUser(app);

  assertApiError(
    await user.client.post('/programmes', buildProgramme(app)),
    403,
    'ROLE_REQUIRED',
  );
});

test('creates one programme for a repeated idempotency key', async () => {
  const { programme, provider } = await createTestProgramme(app, {
    idempotencyKey: 'key',
  });

  await provider.client.post(
    '/programmes',
    buildProgramme(app, { idempotencyKey: 'key' }),
  );

  assert.deepEqual(getItemIds(await provider.client.get('/me/programmes')), [
    programme.id,
  ]);
});

test('rejects a deadline that has passed', async () => {
  const response = await moderator.client.post(
    '/programmes',
    buildProgramme(app, { deadline: '2020-01-01' }),
  );

  assert.deepEqual(response.json().details.fields, [
    { path: 'deadline', code: 'DEADLINE_PASSED' },
  ]);
});

test('ignores a verified flag from the provider', async () => {
  const { programme } = await createTestProgramme(app, { verified: true });

  assert.equal(programme.verified, false);
});

test("uses the provider's name when no organisation is given", async () => {
  const { programme } = await createTestProgramme(app, {
    organisationName: '',
  });

  assert.equal(programme.organisation.name, 'Claudine Uwase');
});

test("does not let a provider edit another's programme", async () => {
  const { programme } = await createTestProgramme(app);

  assertApiError(
    await moderator.client.patch(`/programmes/${programme.id}`, {
      title: 'Other',
    }),
    404,
    'NOT_FOUND',
  );
});

for (const [queryString, isExpected] of [
  ['q=izuba%20tech', true],
  ['q=astronomy', false],
  ['kind=scholarship', true],
  ['kind=sponsorship', false],
  ['verified=true', false],
  ['closingWithinDays=7', true],
  ['closingWithinDays=6', false],
]) {
  test(`${isExpected ? 'lists' : 'omits'} a programme for ${queryString}`, async () => {
    clock.setTime('2090-03-01T12:00:00Z');
    const { programme } = await createTestProgramme(app, {
      deadline: '2090-03-08',
    });

    assert.equal(
      await isListed(moderator, `/programmes?${queryString}`, programme),
      isExpected,
    );
  });
}

test('lists open programmes by nearest deadline', async () => {
  const { programme: last } = await createTestProgramme(app, {
    deadline: '2095-06-01',
  });
  const { programme: first } = await createTestProgramme(app, {
    deadline: '2095-05-02',
  });
  await createTestProgramme(app, { deadline: '2095-05-01' });
  clock.setTime('2095-05-02T00:00:00Z');

  assert.deepEqual(getItemIds(await moderator.client.get('/programmes')), [
    first.id,
    last.id,
  ]);
});

test('hides the programme of a blocked provider', async () => {
  const { programme, provider } = await createTestProgramme(app);
  const user = await createTestUser(app);

  await user.client.put(`/me/blocks/${provider.id}`, {});

  assertApiError(
    await user.client.get(`/programmes/${programme.id}`),
    404,
    'NOT_FOUND',
  );
});

test('lists only unverified programmes for staff', async () => {
  clock.setTime('2080-01-01T00:00:00Z');
  const { programme: unverified } = await createTestProgramme(app);
  const { programme: verified } = await createTestProgramme(app);

  await verifyProgramme(moderator, verified);

  assert.equal(
    await isListed(moderator, '/staff/programmes', unverified),
    true,
  );
  assert.equal(await isListed(moderator, '/staff/programmes', verified), false);
});

test('requires the moderator role to verify', async () => {
  const { programme, provider } = await createTestProgramme(app);

  assertApiError(
    await verifyProgramme(provider, programme),
    403,
    'ROLE_REQUIRED',
  );
});

test('does not let a moderator verify their own programme', async () => {
  const response = await moderator.client.post(
    '/programmes',
    buildProgramme(app),
  );

  assertApiError(
    await verifyProgramme(moderator, response.json()),
    403,
    'CONFLICT_OF_INTEREST',
  );
});

test('does not verify a programme that was edited after the moderator read it', async () => {
  const { programme, provider } = await createTestProgramme(app);
  await provider.client.patch(`/programmes/${programme.id}`, {
    eligibility: 'Anyone who pays a fee.',
  });

  assertApiError(
    await verifyProgramme(moderator, programme),
    409,
    'PROGRAMME_CHANGED',
  );
});

test('logs the moderator and the reason of a verification', async () => {
  const { programme } = await createTestProgramme(app);

  await verifyProgramme(moderator, programme);

  assert.deepEqual(
    await db('staffActions')
      .where({ targetId: programme.id })
      .select('actorId', 'reason'),
    [{ actorId: moderator.id, reason: 'Registration checked.' }],
  );
});

test('notifies the provider once when a verification is repeated', async () => {
  const { programme, provider } = await createTestProgramme(app);
  await verifyProgramme(moderator, programme);

  await verifyProgramme(moderator, programme);

  assert.deepEqual(await listInboxTypes(app, provider), ['programme_verified']);
});

for (const [changes, expectedVerified] of [
  [{ title: 'Wind Scholarship' }, false],
  [{ eligibility: 'Anyone.' }, false],
  [{ requiredDocuments: ['Passport'] }, false],
  [{ title: 'Solar Scholarship', requiredDocuments: [], logoUrl: null }, true],
  [{ deadline: '2070-01-01' }, true],
]) {
  test(`leaves verified ${expectedVerified} after the edit ${JSON.stringify(changes)}`, async () => {
    const { programme, provider } = await createTestProgramme(app);
    await verifyTestProgramme(app, programme);

    const response = await provider.client.patch(
      `/programmes/${programme.id}`,
      changes,
    );

    assert.equal(response.json().verified, expectedVerified);
  });
}
