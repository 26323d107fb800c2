import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestJob } from '@dandali/dev/testing/fixtures/jobs.js';
import { createTestModerator } from '@dandali/dev/testing/fixtures/safety.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const { db } = app.context;

async function getJobStatusCode(viewer, job) {
  return (await viewer.client.get(`/jobs/${job.id}`)).statusCode;
}

const CASES = [
  ['hidden', 'member', 404],
  ['hidden', 'author', 200],
  ['hidden', 'moderator', 200],
  ['approved', 'member', 200],
  ['removed', 'author', 404],
];

for (const [moderationStatus, viewerType, expectedStatus] of CASES) {
  test(`returns ${expectedStatus} for ${moderationStatus} content to the ${viewerType}`, async () => {
    const { job, employer } = await createTestJob(app);
    const viewers = {
      author: employer,
      member: await createTestUser(app),
      moderator: await createTestModerator(app),
    };
    await db('jobs').where({ id: job.id }).update({ moderationStatus });

    assert.equal(
      await getJobStatusCode(viewers[viewerType], job),
      expectedStatus,
    );
  });
}

test('hides the content of a suspended author', async () => {
  const { job, employer } = await createTestJob(app);
  await db('users')
    .where({ id: employer.id })
    .update({ suspendedAt: new Date() });

  assert.equal(await getJobStatusCode(await createTestUser(app), job), 404);
});
