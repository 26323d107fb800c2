import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '@dandali/dev/testing/fixtures/businesses.js';
import {
  createTestArticle,
  createTestEvent,
} from '@dandali/dev/testing/fixtures/content.js';
import { createTestMentor } from '@dandali/dev/testing/fixtures/mentors.js';
import {
  createTestBacking,
  createTestPitch,
} from '@dandali/dev/testing/fixtures/pitches.js';
import {
  createTestProgramme,
  verifyTestProgramme,
} from '@dandali/dev/testing/fixtures/programmes.js';
import { createTestReports } from '@dandali/dev/testing/fixtures/safety.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  createIsolatedTestApp,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();

async function listSectionIds(sectionName, viewer) {
  viewer ??= await createTestUser(app);
  const response = await viewer.client.get('/community');
  return response.json()[sectionName].map(item => item.id);
}

test('fills only the rooms section in a new database', async testContext => {
  const viewer = await createTestUser(await createIsolatedTestApp(testContext));

  const { rooms, ...otherSections } = (
    await viewer.client.get('/community')
  ).json();

  assert.deepEqual(
    rooms.map(room => room.name),
    ['Jobs', 'Tech', 'Business'],
  );
  assert.deepEqual(Object.values(otherSections).flat(), []);
});

test('suggests only other mentors who are bookable and beginner-friendly', async () => {
  const viewer = await createTestMentor(app);
  const mentor = await createTestMentor(app);
  await createTestMentor(app, { beginnerFriendly: false });
  await createTestMentor(app, { isPaused: true });

  assert.deepEqual(await listSectionIds('mentors', viewer), [mentor.id]);
});

test('lists the two live pitches that are closest to their goal', async () => {
  const pitchIds = [];
  for (const amountMinor of [90000, 10000, 100000, 50000]) {
    const { pitch } = await createTestPitch(app, { goalMinor: 100000 });
    await createTestBacking(app, pitch, { amountMinor });
    pitchIds.push(pitch.id);
  }

  assert.deepEqual(await listSectionIds('pitches'), [pitchIds[0], pitchIds[3]]);
});

test('omits an event that has ended', async () => {
  const { event } = await createTestEvent(app);

  app.context.clock.setTime(event.endsAt);

  assert.deepEqual(await listSectionIds('events'), []);
});

test('lists only verified programmes', async () => {
  await createTestProgramme(app);
  const { programme } = await createTestProgramme(app);
  await verifyTestProgramme(app, programme);

  assert.deepEqual(await listSectionIds('programmes'), [programme.id]);
});

test('omits the articles of a blocked member', async () => {
  const viewer = await createTestUser(app);
  const { article } = await createTestArticle(app);
  const { author: blockedAuthor } = await createTestArticle(app);

  await viewer.client.put(`/me/blocks/${blockedAuthor.id}`);

  assert.deepEqual(await listSectionIds('articles', viewer), [article.id]);
});

test('omits a hidden business', async () => {
  const { business } = await createTestBusiness(app);
  const { business: reportedBusiness } = await createTestBusiness(app);

  await createTestReports(app, {
    targetType: 'business',
    targetId: reportedBusiness.id,
  });

  assert.deepEqual(await listSectionIds('businesses'), [business.id]);
});
