import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadTestDocument } from '@dandali/dev/testing/fixtures/media.js';
import { listInboxTypes } from '@dandali/dev/testing/fixtures/notifications.js';
import {
  applyToTestProgramme,
  createTestProgramme,
  TEST_STATEMENT,
} from '@dandali/dev/testing/fixtures/programmes.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const { clock } = app.context;

function applyToProgramme(user, programme, docs) {
  return user.client.post(`/programmes/${programme.id}/applications`, {
    statement: TEST_STATEMENT,
    docs,
  });
}

async function createApplicationWithDocument() {
  const { programme, provider } = await createTestProgramme(app, {
    requiredDocuments: ['Transcript'],
  });
  const applicant = await createTestUser(app);
  const { url: documentUrl } = await uploadTestDocument(app, applicant);
  const application = await applyToTestProgramme(app, applicant, programme, [
    documentUrl,
  ]);
  const url = `/programme-applications/${application.id}`;
  const otherUser = await createTestUser(app, { roles: ['provider'] });
  return {
    application,
    url,
    documentUrl,
    programme,
    applicant,
    provider,
    otherUser,
  };
}

for (const [time, expectedStatus] of [
  ['2027-03-10T23:59:59.999Z', 201],
  ['2027-03-11T00:00:00.000Z', 422],
]) {
  test(`returns ${expectedStatus} for applying at ${time} to a deadline of 10 March`, async () => {
    clock.setTime('2027-03-01T00:00:00Z');
    const { programme } = await createTestProgramme(app, {
      deadline: '2027-03-10',
    });
    clock.setTime(time);

    const response = await applyToProgramme(
      await createTestUser(app),
      programme,
    );

    assert.equal(response.statusCode, expectedStatus);
  });
}

test('accepts one of several concurrent applications to a programme', async () => {
  const { programme } = await createTestProgramme(app);
  const user = await createTestUser(app);

  const responses = await Promise.all(
    [1, 2, 3].map(() => applyToProgramme(user, programme)),
  );

  assert.deepEqual(
    responses.map(response => response.statusCode).sort(),
    [201, 409, 409],
  );
});

test("rejects an application to the member's own programme", async () => {
  const { programme, provider } = await createTestProgramme(app);

  assertApiError(
    await applyToProgramme(provider, programme),
    422,
    'OWN_PROGRAMME',
  );
});

test('rejects an application without a required document', async () => {
  const { programme, otherUser } = await createApplicationWithDocument();

  assertApiError(
    await applyToProgramme(otherUser, programme),
    422,
    'DOCUMENTS_MISSING',
  );
});

test("rejects another member's document", async () => {
  const { programme, documentUrl, otherUser } =
    await createApplicationWithDocument();

  assertApiError(
    await applyToProgramme(otherUser, programme, [documentUrl]),
    422,
    'MEDIA_INVALID',
  );
});

for (const [role, expectedStatus] of [
  ['applicant', 200],
  ['provider', 200],
  ['otherUser', 404],
]) {
  test(`returns ${expectedStatus} when the ${role} reads a document`, async () => {
    const { documentUrl, ...users } = await createApplicationWithDocument();

    assert.equal(
      (await users[role].client.get(documentUrl)).statusCode,
      expectedStatus,
    );
  });

  test(`returns ${expectedStatus} when the ${role} reads an application`, async () => {
    const { url, ...users } = await createApplicationWithDocument();

    assert.equal(
      (await users[role].client.get(url)).statusCode,
      expectedStatus,
    );
  });
}

test('keeps the label of a document after the requirements change', async () => {
  const { programme, provider, url } = await createApplicationWithDocument();

  await provider.client.patch(`/programmes/${programme.id}`, {
    requiredDocuments: ['Budget'],
  });

  assert.equal(
    (await provider.client.get(url)).json().docs[0].label,
    'Transcript',
  );
});

test('counts the documents of each applicant in the list', async () => {
  const { programme, provider } = await createApplicationWithDocument();

  const response = await provider.client.get(
    `/programmes/${programme.id}/applications`,
  );

  assert.deepEqual(
    response.json().items.map(item => item.documentCount),
    [1],
  );
});

test('hides the applicant list from another provider', async () => {
  const { programme, otherUser } = await createApplicationWithDocument();

  assertApiError(
    await otherUser.client.get(`/programmes/${programme.id}/applications`),
    404,
    'NOT_FOUND',
  );
});

test('does not let applicants award themselves', async () => {
  const { applicant, url } = await createApplicationWithDocument();

  assertApiError(
    await applicant.client.patch(url, { status: 'awarded' }),
    404,
    'NOT_FOUND',
  );
});

test('rejects a status change after an award', async () => {
  const { provider, url } = await createApplicationWithDocument();
  await provider.client.patch(url, { status: 'awarded' });

  assertApiError(
    await provider.client.patch(url, { status: 'declined' }),
    409,
    'INVALID_TRANSITION',
  );
});

test('notifies the applicant of a bulk decision', async () => {
  const { application, applicant, provider } =
    await createApplicationWithDocument();

  await provider.client.patch('/programme-applications', {
    applicationIds: [application.id],
    status: 'shortlisted',
  });

  assert.deepEqual(await listInboxTypes(app, applicant), [
    'programme_application_shortlisted',
  ]);
});

test('counts an awarded application as closed in the tracker', async () => {
  const { applicant, provider, url } = await createApplicationWithDocument();

  await provider.client.patch(url, { status: 'awarded' });

  assert.deepEqual(
    (await applicant.client.get('/programme-applications')).json().counts,
    { all: 1, active: 0, closed: 1 },
  );
});
