import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestApplication,
  createTestJob,
  TEST_COVER_NOTE,
} from '@dandali/dev/testing/fixtures/jobs.js';
import { uploadTestDocument } from '@dandali/dev/testing/fixtures/media.js';
import { listInboxTypes } from '@dandali/dev/testing/fixtures/notifications.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();

function applyToJob(user, job, overrides) {
  return user.client.post(`/jobs/${job.id}/applications`, {
    coverNote: TEST_COVER_NOTE,
    ...overrides,
  });
}

async function createApplicationWithCv() {
  const applicant = await createTestUser(app);
  const { url: cvUrl } = await uploadTestDocument(app, applicant);
  return createTestApplication(app, { applicant, cvUrl });
}

for (const [characterCount, expectedStatus] of [
  [49, 400],
  [50, 201],
  [2000, 201],
  [2001, 400],
]) {
  test(`returns ${expectedStatus} for a cover note of ${characterCount} characters`, async () => {
    const { job } = await createTestJob(app);

    const response = await applyToJob(await createTestUser(app), job, {
      coverNote: `${'a'.repeat(characterCount - 1)}🙂`,
    });

    assert.equal(response.statusCode, expectedStatus);
  });
}

test('accepts one of several concurrent applications to a job', async () => {
  const { job } = await createTestJob(app);
  const user = await createTestUser(app);

  const responses = await Promise.all(
    [1, 2, 3].map(() => applyToJob(user, job)),
  );

  assert.deepEqual(
    responses.map(response => response.statusCode).sort(),
    [201, 409, 409],
  );
});

test('rejects an application to a closed job', async () => {
  const { job, employer } = await createTestJob(app);
  await employer.client.patch(`/jobs/${job.id}`, { status: 'closed' });

  assertApiError(
    await applyToJob(await createTestUser(app), job),
    422,
    'JOB_CLOSED',
  );
});

test("rejects an application to the member's own job", async () => {
  const { job, employer } = await createTestJob(app);

  assertApiError(await applyToJob(employer, job), 422, 'OWN_JOB');
});

test("rejects another member's document as a CV", async () => {
  const { application, job } = await createApplicationWithCv();

  assertApiError(
    await applyToJob(await createTestUser(app), job, {
      cvUrl: application.cvUrl,
    }),
    422,
    'MEDIA_INVALID',
  );
});

test('lets the employer read the CV', async () => {
  const { application, employer } = await createApplicationWithCv();

  assert.equal((await employer.client.get(application.cvUrl)).statusCode, 200);
});

test('hides the CV from another employer', async () => {
  const { application } = await createApplicationWithCv();
  const { employer: otherEmployer } = await createTestJob(app);

  assertApiError(
    await otherEmployer.client.get(application.cvUrl),
    404,
    'NOT_FOUND',
  );
});

test('offers the last CV with another job', async () => {
  const { application, applicant } = await createApplicationWithCv();
  const { job } = await createTestJob(app);

  const response = await applicant.client.get(`/jobs/${job.id}`);

  assert.equal(response.json().lastCv.url, application.cvUrl);
});

test("revokes the employer's access to the CV on withdrawal", async () => {
  const { application, applicant, employer } = await createApplicationWithCv();

  await applicant.client.post(`/applications/${application.id}/withdraw`);

  assertApiError(
    await employer.client.get(application.cvUrl),
    404,
    'NOT_FOUND',
  );
});

for (const [status, expectedStatus] of [
  ['viewed', 200],
  ['shortlisted', 409],
  ['rejected', 409],
  ['hired', 409],
]) {
  test(`returns ${expectedStatus} for withdrawing a ${status} application`, async () => {
    const { application, applicant } = await createTestApplication(app, {
      status,
    });

    assert.equal(
      (await applicant.client.post(`/applications/${application.id}/withdraw`))
        .statusCode,
      expectedStatus,
    );
  });
}

test('rejects a decision on a withdrawn application', async () => {
  const { application, applicant, employer } = await createTestApplication(app);
  await applicant.client.post(`/applications/${application.id}/withdraw`);

  assertApiError(
    await employer.client.patch(`/applications/${application.id}`, {
      status: 'hired',
    }),
    409,
    'INVALID_TRANSITION',
  );
});

test('does not let applicants shortlist themselves', async () => {
  const { application, applicant } = await createTestApplication(app);

  assertApiError(
    await applicant.client.patch(`/applications/${application.id}`, {
      status: 'shortlisted',
    }),
    404,
    'NOT_FOUND',
  );
});

test('hides an application from a third member', async () => {
  const { application } = await createTestApplication(app);
  const otherUser = await createTestUser(app);

  assertApiError(
    await otherUser.client.get(`/applications/${application.id}`),
    404,
    'NOT_FOUND',
  );
});

test('hides the applicant list from applicants', async () => {
  const { job, applicant } = await createTestApplication(app);

  assertApiError(
    await applicant.client.get(`/jobs/${job.id}/applications`),
    404,
    'NOT_FOUND',
  );
});

test('records the date of each step', async () => {
  app.context.clock.setTime('2027-01-03T10:00:00Z');
  const { application, employer } = await createTestApplication(app);
  app.context.clock.setTime('2027-01-05T10:00:00Z');

  const response = await employer.client.patch(
    `/applications/${application.id}`,
    { status: 'shortlisted' },
  );

  assert.deepEqual(response.json().statusDates, {
    submitted: '2027-01-03T10:00:00.000Z',
    viewed: '2027-01-05T10:00:00.000Z',
    shortlisted: '2027-01-05T10:00:00.000Z',
  });
});

test('lists only undecided applications in the active group', async () => {
  const { application, applicant } = await createTestApplication(app);
  await createTestApplication(app, { applicant, status: 'rejected' });

  assert.deepEqual(
    getItemIds(await applicant.client.get('/applications?group=active')),
    [application.id],
  );
});

test('notifies the applicant once when a decision is repeated', async () => {
  const { application, applicant, employer } = await createTestApplication(
    app,
    { status: 'shortlisted' },
  );

  await employer.client.patch(`/applications/${application.id}`, {
    status: 'shortlisted',
  });

  assert.deepEqual(await listInboxTypes(app, applicant), [
    'application_shortlisted',
  ]);
});
