import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAssessedUser } from '@dandali/dev/testing/fixtures/assessments.js';
import {
  applyToTestJob,
  createTestApplication,
  createTestJob,
  TEST_COVER_NOTE,
} from '@dandali/dev/testing/fixtures/jobs.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const { db, clock } = app.context;

async function addApplicant(job, scores = {}) {
  const user = await createAssessedUser(app, { scores });
  return (await applyToTestJob(app, user, job)).id;
}

/** Writes the rows directly, because 300 sign-ups through the API are slow. Returns the user ids. */
async function insertApplicants(job, applicantCount) {
  const createdAt = clock.getCurrentTime();
  const users = await db('users')
    .insert(
      Array.from({ length: applicantCount }, (_, index) => ({
        name: `Member ${index}`,
        referralCode: `${job.id}-${index}`,
        createdAt,
      })),
    )
    .returning('id');
  await db('applications').insert(
    users.map(user => ({
      jobId: job.id,
      userId: user.id,
      coverNote: TEST_COVER_NOTE,
      statusDates: {},
      createdAt,
      updatedAt: createdAt,
    })),
  );
  return users.map(user => user.id);
}

function listApplicants({ employer, job }, queryString = '') {
  return employer.client.get(`/jobs/${job.id}/applications?${queryString}`);
}

function rejectApplications(user, applicationIds) {
  return user.client.patch('/applications', {
    applicationIds,
    status: 'rejected',
  });
}

function savePrivateNote(user, application) {
  return user.client.put(`/applications/${application.id}/private-note`, {
    privateNote: 'Ask about Swahili.',
  });
}

test('shows the badges of an applicant who is not in the talent pool', async () => {
  const posting = await createTestJob(app);
  await addApplicant(posting.job, { design: 85, sales: 50 });

  const { items } = (await listApplicants(posting)).json();

  assert.deepEqual(items[0].badges, [{ track: 'design', score: 85 }]);
});

test('counts the applicants of every status while one status is shown', async () => {
  const posting = await createTestApplication(app, { status: 'shortlisted' });
  await addApplicant(posting.job);

  const response = await listApplicants(posting, 'status=shortlisted');

  assert.deepEqual(response.json().counts, { submitted: 1, shortlisted: 1 });
});

test('sorts applicants by their best score, with those without a badge last', async () => {
  const posting = await createTestJob(app);
  const topScorerId = await addApplicant(posting.job, { sales: 95 });
  const secondId = await addApplicant(posting.job, { design: 80 });
  const lastId = await addApplicant(posting.job);

  assert.deepEqual(getItemIds(await listApplicants(posting, 'sort=score')), [
    topScorerId,
    secondId,
    lastId,
  ]);
});

test('ranks only the holders of the filtered badge, by its score', async () => {
  const posting = await createTestJob(app);
  const topScorerId = await addApplicant(posting.job, { design: 90 });
  const secondId = await addApplicant(posting.job, { design: 70, sales: 100 });
  await addApplicant(posting.job, { sales: 95 });

  assert.deepEqual(
    getItemIds(await listApplicants(posting, 'track=design&sort=score')),
    [topScorerId, secondId],
  );
});

test('pages through 300 equal scores in the order of applicationIds', async () => {
  const posting = await createTestJob(app);
  await insertApplicants(posting.job, 300);

  const pages = [(await listApplicants(posting, 'sort=score')).json()];
  while (pages.at(-1).nextCursor) {
    pages.push(
      (
        await listApplicants(
          posting,
          `sort=score&cursor=${pages.at(-1).nextCursor}`,
        )
      ).json(),
    );
  }

  assert.equal(pages.length, 15);
  assert.deepEqual(
    pages.flatMap(page => page.items.map(item => item.id)),
    pages[0].applicationIds,
  );
});

test('notifies each of 300 applicants once when a bulk decision is sent twice', async () => {
  const posting = await createTestJob(app);
  const userIds = await insertApplicants(posting.job, 300);
  const { applicationIds } = (await listApplicants(posting)).json();

  await Promise.all(
    [1, 2].map(() => rejectApplications(posting.employer, applicationIds)),
  );

  const notifications = await db('notifications').where({
    actorId: posting.employer.id,
    type: 'application_rejected',
  });
  assert.deepEqual(
    notifications.map(({ userId }) => userId).sort(),
    userIds.sort(),
  );
});

test('skips an application that cannot take the status of a bulk decision', async () => {
  const posting = await createTestApplication(app, { status: 'hired' });
  const otherId = await addApplicant(posting.job);

  await rejectApplications(posting.employer, [posting.application.id, otherId]);

  assert.deepEqual((await listApplicants(posting)).json().counts, {
    hired: 1,
    rejected: 1,
  });
});

test("ignores another employer's applications in a bulk decision", async () => {
  const { application } = await createTestApplication(app);
  const { employer: otherEmployer } = await createTestJob(app);

  const response = await rejectApplications(otherEmployer, [application.id]);

  assert.deepEqual(response.json(), { updatedCount: 0 });
});

test('returns a private note to the employer', async () => {
  const { application, employer } = await createTestApplication(app);

  await savePrivateNote(employer, application);

  assert.equal(
    (await employer.client.get(`/applications/${application.id}`)).json()
      .privateNote,
    'Ask about Swahili.',
  );
});

test('keeps a private note from the applicant', async () => {
  const { application, applicant, employer } = await createTestApplication(app);

  await savePrivateNote(employer, application);

  for (const url of ['/applications', `/applications/${application.id}`]) {
    assert.doesNotMatch(
      (await applicant.client.get(url)).body,
      /Swahili|privateNote/i,
    );
  }
});

test('does not let the applicant write the private note', async () => {
  const { application, applicant } = await createTestApplication(app);

  assertApiError(
    await savePrivateNote(applicant, application),
    404,
    'NOT_FOUND',
  );
});

for (const [role, expectedStatus] of [
  ['employer', 200],
  ['applicant', 200],
  ['otherUser', 404],
]) {
  test(`returns ${expectedStatus} when the ${role} opens the thread of an application`, async () => {
    const { application, ...users } = await createTestApplication(app);
    users.otherUser = await createTestUser(app);

    const response = await users[role].client.post('/direct-threads', {
      reason: 'application',
      sourceId: application.id,
    });

    assert.equal(response.statusCode, expectedStatus);
  });
}

for (const [role, expectedStatus] of [
  ['employer', 201],
  ['otherUser', 404],
]) {
  test(`returns ${expectedStatus} when the ${role} reports an application`, async () => {
    const { application, ...users } = await createTestApplication(app);
    users.otherUser = await createTestUser(app);

    const response = await users[role].client.post('/reports', {
      targetType: 'application',
      targetId: application.id,
      reason: 'spam',
    });

    assert.equal(response.statusCode, expectedStatus);
  });
}
