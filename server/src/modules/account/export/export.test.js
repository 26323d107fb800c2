import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { startTestAttempt } from '@dandali/dev/testing/fixtures/assessments.js';
import { createTestApplication } from '@dandali/dev/testing/fixtures/jobs.js';
import {
  createPdf,
  uploadFile,
  uploadTestImage,
} from '@dandali/dev/testing/fixtures/media.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { createActiveMember } from '@dandali/dev/testing/fixtures/privacy.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import { strFromU8, unzipSync } from 'fflate';
import { deleteMediaDirectory } from '../../media/storage.js';
import { createExportArchive } from './archive.js';
import { DATASETS } from './datasets.js';

const app = await createSharedTestApp();
const { config, db, clock } = app.context;

async function downloadEntries(user, queryString = '') {
  return unzipSync(
    (await user.client.get(`/me/export${queryString}`)).rawPayload,
  );
}

function readDataset(entries, name) {
  return JSON.parse(strFromU8(entries[`data/${name}.json`]));
}

function listFileNames(entries) {
  return Object.keys(entries).filter(name => name.startsWith('files/'));
}

test("holds none of another member's records", async () => {
  await createActiveMember(app);

  const entries = await downloadEntries(await createTestUser(app));

  assert.deepEqual(
    Object.keys(DATASETS).flatMap(name =>
      readDataset(entries, name).map(() => name),
    ),
    ['profile', 'sessions'],
  );
});

test('holds a document byte for byte', async () => {
  const user = await createTestUser(app);
  const pdf = await createPdf();
  const { id } = await uploadFile(app, user, pdf, 'cv.pdf');

  const entries = await downloadEntries(user);

  assert.deepEqual(Buffer.from(entries[`files/document/${id}.pdf`]), pdf);
});

test('omits the files when includesFiles is false', async () => {
  const user = await createTestUser(app);
  await uploadTestImage(app, user);

  const entries = await downloadEntries(user, '?includesFiles=false');

  assert.deepEqual(listFileNames(entries), []);
});

test('skips an upload whose file is missing', async () => {
  const user = await createTestUser(app);
  await deleteMediaDirectory(config, (await uploadTestImage(app, user)).id);

  assert.deepEqual(listFileNames(await downloadEntries(user)), []);
});

test('the summary gives the size of the files in the archive', async () => {
  const user = await createTestUser(app);
  const { id } = await uploadTestImage(app, user);
  const entries = await downloadEntries(user);

  const response = await user.client.get('/me/export/summary');

  assert.deepEqual(response.json(), {
    fileCount: 1,
    fileByteCount: entries[`files/image/${id}.webp`].length,
  });
});

test('holds each row of a dataset that spans several batches once', async () => {
  const user = await createTestUser(app);
  const post = {
    authorId: user.id,
    type: 'post',
    createdAt: clock.getCurrentTime(),
  };
  const bodies = Array.from({ length: 1001 }, (_, index) => `Post ${index}`);
  await db('posts').insert(bodies.map(body => ({ ...post, body })));

  const posts = readDataset(await downloadEntries(user), 'posts');

  assert.deepEqual(posts.map(({ body }) => body).sort(), bodies.sort());
});

test('omits the answer key of an assessment', async () => {
  const user = await createTestUser(app);
  await startTestAttempt(app, user);

  const [attempt] = readDataset(await downloadEntries(user), 'assessments');

  assert.deepEqual(
    [attempt.answerKey, attempt.questions],
    [undefined, undefined],
  );
});

test("omits the employer's private note from an applicant's export", async () => {
  const { applicant } = await createTestApplication(app);

  const [application] = readDataset(
    await downloadEntries(applicant),
    'job-applications',
  );

  assert.equal(application.privateNote, undefined);
});

test("omits the buyer's address from a seller's export", async () => {
  const { seller } = await createTestOrder(app, { status: 'paid' });

  const [order] = readDataset(await downloadEntries(seller), 'sales');

  assert.equal(order.address, undefined);
});

test('a failed query fails the stream instead of ending an incomplete archive', async () => {
  const archive = createExportArchive(app.context, {
    userId: 'not a UUID',
    language: 'en',
  });

  await assert.rejects(buffer(archive), /invalid input syntax for type uuid/);
});

test('rejects a sixth export within a minute', async () => {
  const user = await createTestUser(app);
  await Promise.all(Array.from({ length: 5 }, () => downloadEntries(user)));

  assertApiError(await user.client.get('/me/export'), 429, 'RATE_LIMITED');
});
