import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '@dandali/dev/testing/fixtures/businesses.js';
import { createTestJob } from '@dandali/dev/testing/fixtures/jobs.js';
import { createTestListing } from '@dandali/dev/testing/fixtures/listings.js';
import { uploadTestImage } from '@dandali/dev/testing/fixtures/media.js';
import {
  createTestBooking,
  createTestMentor,
} from '@dandali/dev/testing/fixtures/mentors.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { createTestPitch } from '@dandali/dev/testing/fixtures/pitches.js';
import {
  createTestProgramme,
  TEST_STATEMENT,
} from '@dandali/dev/testing/fixtures/programmes.js';
import {
  createTestSession,
  createTestUser,
  TEST_PROFILE,
} from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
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

test('disables one role and keeps the others', async () => {
  const user = await createTestUser(app, { roles: ['employer', 'mentor'] });

  const response = await user.client.delete('/me/roles/employer');

  assert.deepEqual(response.json().roles, ['mentor']);
});

test('does not let a moderator disable the moderator role', async () => {
  const user = await createTestUser(app, { roles: ['moderator'] });

  assertApiError(
    await user.client.delete('/me/roles/moderator'),
    403,
    'ROLE_NOT_AVAILABLE',
  );
});

test('closes the jobs of a disabled employer role', async () => {
  const { job, employer } = await createTestJob(app);

  await employer.client.delete('/me/roles/employer');

  const response = await employer.client.get(`/jobs/${job.id}`);
  assert.equal(response.json().status, 'closed');
});

test('closes the programmes of a disabled provider role', async () => {
  const { programme, provider } = await createTestProgramme(app);
  const applicant = await createTestUser(app);

  await provider.client.delete('/me/roles/provider');

  const response = await applicant.client.post(
    `/programmes/${programme.id}/applications`,
    { statement: TEST_STATEMENT, docs: [] },
  );
  assert.equal(response.json().code, 'PROGRAMME_CLOSED');
});

test('hides the listings of a disabled seller role', async () => {
  const { listing, seller } = await createTestListing(app);
  const viewer = await createTestUser(app);

  await seller.client.delete('/me/roles/seller');

  assertApiError(
    await viewer.client.get(`/listings/${listing.id}`),
    404,
    'NOT_FOUND',
  );
});

test('returns the business as a draft when the seller role is enabled again', async () => {
  const { owner } = await createTestBusiness(app);
  await owner.client.delete('/me/roles/seller');

  await owner.client.put('/me/roles/seller');

  const { name, published } = (await owner.client.get('/me/business')).json();
  assert.deepEqual(
    { name, published },
    { name: 'Adire Studio', published: false },
  );
});

for (const status of ['paid', 'shipped']) {
  test(`rejects disabling the seller role while an order is ${status}`, async () => {
    const { seller } = await createTestOrder(app, { status });

    assertApiError(
      await seller.client.delete('/me/roles/seller'),
      422,
      'ROLE_HAS_OPEN_ORDERS',
    );
  });
}

test('rejects disabling the founder role while a pitch is live', async () => {
  const { founder } = await createTestPitch(app);

  assertApiError(
    await founder.client.delete('/me/roles/founder'),
    422,
    'ROLE_HAS_OPEN_PITCHES',
  );
});

test('disables the founder role once the pitch is closed', async () => {
  const { pitch, founder } = await createTestPitch(app);
  await founder.client.post(`/pitches/${pitch.id}/cancel`);

  const response = await founder.client.delete('/me/roles/founder');

  assert.deepEqual(response.json().roles, []);
});

test('stops listing a mentor who disables the role', async () => {
  const mentor = await createTestMentor(app);
  const viewer = await createTestUser(app);

  await mentor.client.delete('/me/roles/mentor');

  assert.deepEqual(getItemIds(await viewer.client.get('/mentors')), []);
});

test('keeps the confirmed sessions of a disabled mentor role', async () => {
  const { booking, mentor } = await createTestBooking(app);

  await mentor.client.delete('/me/roles/mentor');

  const response = await mentor.client.get(`/bookings/${booking.id}`);
  assert.equal(response.json().status, 'confirmed');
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
