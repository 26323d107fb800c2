import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildJob, createTestJob } from '@dandali/dev/testing/fixtures/jobs.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const viewer = await createTestUser(app, { skills: ['figma', 'Node JS'] });

function searchJobs(query) {
  return viewer.client.get(`/jobs?${new URLSearchParams(query)}`);
}

const SEARCH_CASES = [
  ['olayemi', 'Ọláyẹ̀mí'],
  ['dankoli', 'Ɗanƙoli'],
  ['osee', 'Ɔsɛe'],
  ['اميره', 'أميرة'],
  ['ጸሀይ', 'ፀሐይ'],
  ['c++', 'C++ Engineer'],
  ['100%', '100% Commission'],
  ["o'neil &", 'O’Neil & Sons Clerk'],
  ['illustr', 'Illustrator'],
];

for (const [searchText, title] of SEARCH_CASES) {
  test(`finds "${title}" by "${searchText}"`, async () => {
    const { job } = await createTestJob(app, { title });

    assert.deepEqual(getItemIds(await searchJobs({ q: searchText })), [job.id]);
  });
}

test('finds a job by the new name of its company', async () => {
  const { job, employer } = await createTestJob(app);

  await employer.client.put('/me/company', {
    name: 'Sahel Freight',
    logoUrl: null,
  });

  assert.deepEqual(getItemIds(await searchJobs({ q: 'sahel' })), [job.id]);
});

test('combines the country, type and remote filters', async () => {
  const filters = { country: 'RW', type: 'contract', remote: true };
  const { job, employer } = await createTestJob(app, filters);
  for (const difference of [
    { country: 'UG' },
    { type: 'part' },
    { remote: false },
  ]) {
    await createTestJob(app, { employer, ...filters, ...difference });
  }

  assert.deepEqual(getItemIds(await searchJobs(filters)), [job.id]);
});

test('pages through jobs with equal timestamps, newest first', async () => {
  app.context.clock.setTime('2027-01-08T09:00:00Z');
  const employer = await createTestUser(app, { roles: ['employer'] });
  const expectedIds = [];
  for (let index = 0; index < 25; index += 1) {
    expectedIds.unshift(
      (await createTestJob(app, { employer, country: 'MW' })).job.id,
    );
  }

  const firstPage = await searchJobs({ country: 'MW' });
  const secondPage = await searchJobs({
    country: 'MW',
    cursor: firstPage.json().nextCursor,
  });

  assert.deepEqual(
    [...getItemIds(firstPage), ...getItemIds(secondPage)],
    expectedIds,
  );
});

test('rejects a malformed cursor', async () => {
  assertApiError(
    await searchJobs({ cursor: 'malformed' }),
    400,
    'VALIDATION_FAILED',
  );
});

test('omits a closed job from the list', async () => {
  const { job, employer } = await createTestJob(app, { country: 'TG' });

  await employer.client.patch(`/jobs/${job.id}`, { status: 'closed' });

  assert.deepEqual(getItemIds(await searchJobs({ country: 'TG' })), []);
});

test('keeps the pay and skills when a job is closed', async () => {
  const { job, employer } = await createTestJob(app, {
    salaryText: '$40 an hour',
    skills: ['Figma'],
  });

  const { salaryText, skills } = (
    await employer.client.patch(`/jobs/${job.id}`, { status: 'closed' })
  ).json();

  assert.deepEqual([salaryText, skills], ['$40 an hour', ['Figma']]);
});

test('matches skills across letter case and punctuation', async () => {
  const { job } = await createTestJob(app, {
    skills: ['Figma', 'Node.js', 'Swahili'],
  });

  assert.deepEqual(
    (await viewer.client.get(`/jobs/${job.id}`)).json().matchingSkills,
    ['Figma', 'Node.js'],
  );
});

test('lists a saved job', async () => {
  const user = await createTestUser(app);
  const { job } = await createTestJob(app);

  await user.client.put(`/me/saved-jobs/${job.id}`);

  assert.deepEqual(getItemIds(await user.client.get('/jobs?saved=true')), [
    job.id,
  ]);
});

test('removes a job from the saved list', async () => {
  const user = await createTestUser(app);
  const { job } = await createTestJob(app);
  await user.client.put(`/me/saved-jobs/${job.id}`);

  await user.client.delete(`/me/saved-jobs/${job.id}`);

  assert.deepEqual(getItemIds(await user.client.get('/jobs?saved=true')), []);
});

test('requires the employer role to post a job', async () => {
  assertApiError(
    await viewer.client.post('/jobs', buildJob()),
    403,
    'ROLE_REQUIRED',
  );
});

test("does not let an employer edit another employer's job", async () => {
  const { job } = await createTestJob(app);
  const otherEmployer = await createTestUser(app, { roles: ['employer'] });

  assertApiError(
    await otherEmployer.client.patch(`/jobs/${job.id}`, { title: 'Changed' }),
    404,
    'NOT_FOUND',
  );
});

test('creates one job for a repeated idempotency key', async () => {
  const employer = await createTestUser(app, { roles: ['employer'] });

  await Promise.all(
    [1, 2].map(() =>
      employer.client.post('/jobs', buildJob({ idempotencyKey: 'key-1' })),
    ),
  );

  assert.equal(getItemIds(await employer.client.get('/me/jobs')).length, 1);
});
