import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createAssessedUser } from '@dandali/dev/testing/fixtures/assessments.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const employer = await createTestUser(app, { roles: ['employer'] });

beforeEach(async () => {
  await app.context.db('users').update({ talentVisible: false });
});

function createTalent(options) {
  return createAssessedUser(app, {
    scores: { design: 75 },
    talentVisible: true,
    ...options,
  });
}

async function searchTalentIds(queryString = '') {
  return getItemIds(await employer.client.get(`/talent?${queryString}`));
}

function openTalentThread(user, member) {
  return user.client.post('/direct-threads', {
    reason: 'talent',
    sourceId: member.id,
  });
}

test('acceptance 4: a visible member with 75% matches a minimum score of 70', async () => {
  const member = await createTalent();

  assert.deepEqual(await searchTalentIds('track=design&minScore=70'), [
    member.id,
  ]);
});

for (const [queryString, expectedCount] of [
  ['track=design&minScore=75', 1],
  ['track=design&minScore=76', 0],
  ['minScore=90', 1],
  ['track=frontend', 0],
  ['track=support', 0],
  ['country=GH', 1],
  ['country=KE', 0],
  ['track=design&country=GH', 1],
  ['track=design&country=KE', 0],
  ['q=olayemi', 1],
  ['q=figma,%20brand', 1],
  ['q=figma,%20sql', 0],
]) {
  test(`finds ${expectedCount} members for ${queryString}`, async () => {
    await createTalent({
      name: 'Ọláyẹ̀mí',
      country: 'GH',
      skills: ['Figma', 'Branding'],
      scores: { design: 75, sales: 90, support: 65 },
    });

    assert.equal((await searchTalentIds(queryString)).length, expectedCount);
  });
}

test('finds a member by track in the country that they moved to', async () => {
  const member = await createTalent({ country: 'GH', scores: { design: 75 } });

  await member.client.patch('/me', { country: 'KE' });

  assert.deepEqual(await searchTalentIds('track=design&country=KE'), [
    member.id,
  ]);
});

test('ranks members by their score on the searched track', async () => {
  const designer = await createTalent({ scores: { design: 90 } });
  const seller = await createTalent({ scores: { design: 70, sales: 100 } });

  assert.deepEqual(await searchTalentIds('track=design'), [
    designer.id,
    seller.id,
  ]);
});

test('omits a member who has not opted in', async () => {
  await createAssessedUser(app, { scores: { design: 100 } });

  assert.deepEqual(await searchTalentIds(), []);
});

test('omits a member who has blocked the employer', async () => {
  const member = await createTalent();

  await member.client.put(`/me/blocks/${employer.id}`, {});

  assert.deepEqual(await searchTalentIds(), []);
});

test('requires the employer role', async () => {
  const user = await createTestUser(app);

  assertApiError(await user.client.get('/talent'), 403, 'ROLE_REQUIRED');
});

test('returns talentVisible with the account', async () => {
  const member = await createTalent();

  assert.equal((await member.client.get('/me')).json().talentVisible, true);
});

for (const [talentVisible, expectedBadges] of [
  [true, [{ track: 'design', score: 75 }]],
  [false, []],
]) {
  test(`shows ${expectedBadges.length} badges on a public profile with talentVisible ${talentVisible}`, async () => {
    const member = await createTalent({ talentVisible });

    const response = await employer.client.get(`/users/${member.id}`);

    assert.deepEqual(response.json().badges, expectedBadges);
  });
}

test('lets an employer message a visible member', async () => {
  const response = await openTalentThread(employer, await createTalent());

  assert.equal(response.statusCode, 200);
});

test('does not let an employer message a member who has not opted in', async () => {
  const member = await createTalent({ talentVisible: false });

  assertApiError(await openTalentThread(employer, member), 404, 'NOT_FOUND');
});

test('does not let a member without the employer role message talent', async () => {
  const user = await createTestUser(app);

  assertApiError(
    await openTalentThread(user, await createTalent()),
    404,
    'NOT_FOUND',
  );
});
