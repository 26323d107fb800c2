import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadTestImage } from '@dandali/dev/testing/fixtures/media.js';
import {
  createTestSession,
  createTestUser,
  TEST_PROFILE,
} from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

process.env.TZ = 'Africa/Lagos';
const app = await createSharedTestApp();

test('limits a new session to completing its profile', async () => {
  const session = await createTestSession(app);

  assertApiError(await session.client.get('/jobs'), 403, 'PROFILE_INCOMPLETE');
});

test('requires country and birth date to complete a profile', async () => {
  const session = await createTestSession(app);

  const response = await session.client.patch('/me', { name: 'Amina Bello' });

  assert.deepEqual(response.json().details.fields, [
    { path: 'country', code: 'REQUIRED' },
    { path: 'dob', code: 'REQUIRED' },
  ]);
});

test('rejects a sign-up on the day before the 17th birthday', async () => {
  app.context.clock.setTime('2027-01-08T12:00:00Z');
  const session = await createTestSession(app);

  assertApiError(
    await session.client.patch('/me', { ...TEST_PROFILE, dob: '2010-01-09' }),
    422,
    'UNDER_MINIMUM_AGE',
  );
});

test('stores the birth date unchanged on the 17th birthday', async () => {
  app.context.clock.setTime('2027-01-09T12:00:00Z');
  const session = await createTestSession(app);

  const response = await session.client.patch('/me', {
    ...TEST_PROFILE,
    dob: '2010-01-09',
  });

  assert.equal(response.json().dob, '2010-01-09');
});

test('keeps the fields that an update omits', async () => {
  const user = await createTestUser(app, { skills: ['Figma'] });

  const response = await user.client.patch('/me', { headline: 'Designer' });

  assert.deepEqual(response.json().skills, ['Figma']);
});

test('stores one of two skills that differ only in letter case', async () => {
  const user = await createTestUser(app);

  assert.deepEqual(
    (await user.client.patch('/me', { skills: ['Figma', ' figma '] })).json()
      .skills,
    ['Figma'],
  );
});

test('ignores roles in a profile update', async () => {
  const user = await createTestUser(app);

  assert.deepEqual(
    (await user.client.patch('/me', { roles: ['moderator'] })).json().roles,
    [],
  );
});

test("rejects another member's upload as an avatar", async () => {
  const user = await createTestUser(app);
  const image = await uploadTestImage(app, await createTestUser(app));

  assertApiError(
    await user.client.patch('/me', { avatarUrl: image.url }),
    422,
    'MEDIA_INVALID',
  );
});

test("names a new employer's company after the member", async () => {
  const user = await createTestUser(app, { name: 'Kwame Mensah' });

  await user.client.put('/me/roles/employer');

  assert.deepEqual((await user.client.get('/me/company')).json(), {
    name: 'Kwame Mensah',
    logoUrl: null,
  });
});

test('stores a role once when it is enabled twice', async () => {
  const user = await createTestUser(app, { roles: ['employer'] });

  assert.deepEqual((await user.client.put('/me/roles/employer')).json().roles, [
    'employer',
  ]);
});

test('does not let a member enable the moderator role', async () => {
  const user = await createTestUser(app);

  assertApiError(
    await user.client.put('/me/roles/moderator'),
    403,
    'ROLE_NOT_AVAILABLE',
  );
});

test('omits private fields from the public profile', async () => {
  const user = await createTestUser(app);
  const viewer = await createTestUser(app);

  const { body } = await viewer.client.get(`/users/${user.id}`);

  assert.deepEqual(
    [user.name, user.email, TEST_PROFILE.dob, user.referralCode].filter(value =>
      body.includes(value),
    ),
    ['Amina Bello'],
  );
});
