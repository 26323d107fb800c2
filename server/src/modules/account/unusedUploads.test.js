import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import {
  findColumnsContaining,
  listForeignKeys,
} from '@dandali/dev/testing/databaseScan.js';
import { uploadTestAudio } from '@dandali/dev/testing/fixtures/content.js';
import { createTestSeller } from '@dandali/dev/testing/fixtures/listings.js';
import {
  uploadTestDocument,
  uploadTestImage,
} from '@dandali/dev/testing/fixtures/media.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import { createActiveMember } from '@dandali/dev/testing/fixtures/privacy.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { DAY_MS } from '../../lib/time.js';
import { resolveOwnMediaId } from '../media/service.js';
import { getMediaDirectory } from '../media/storage.js';
import { deleteUnusedUploads, MEDIA_REFERENCES_SQL } from './unusedUploads.js';

const app = await createSharedTestApp();
const { config, db, clock } = app.context;
const user = await createTestUser(app);

function runTaskAfterDays(dayCount) {
  clock.advanceTime(dayCount * DAY_MS);
  return deleteUnusedUploads(app.context);
}

function isStored(upload) {
  return existsSync(getMediaDirectory(config, upload.id));
}

async function createAttachedUploads() {
  const member = await createActiveMember(app);
  return db('media').where({ ownerId: member.user.id });
}

for (const [kind, createUpload] of Object.entries({
  image: uploadTestImage,
  document: uploadTestDocument,
  audio: uploadTestAudio,
})) {
  test(`deletes an unused ${kind} upload after 30 days`, async () => {
    const upload = await createUpload(app, user);

    await runTaskAfterDays(30);

    assert.equal(isStored(upload), false);
  });
}

test('keeps an unused upload for 29 days', async () => {
  const upload = await uploadTestImage(app, user);

  await runTaskAfterDays(29);

  assert.equal(isStored(upload), true);
});

test('keeps the attached uploads of every feature', async () => {
  const uploads = await createAttachedUploads();

  await runTaskAfterDays(30);

  assert.equal(uploads.filter(isStored).length, 9);
});

test("keeps an image that only an order's snapshot references", async () => {
  const seller = await createTestSeller(app);
  const upload = await uploadTestImage(app, seller);
  const { listing } = await createTestOrder(app, {
    seller,
    images: [upload.url],
  });
  await callApi(app, seller, 'DELETE', `/listings/${listing.id}`);

  await runTaskAfterDays(30);

  assert.equal(isStored(upload), true);
});

test('deletes an image whose post was deleted after an earlier check', async () => {
  const upload = await uploadTestImage(app, user);
  const { post } = await createTestPost(app, {
    author: user,
    images: [upload.url],
  });
  await runTaskAfterDays(30);
  await callApi(app, user, 'DELETE', `/posts/${post.id}`);

  await runTaskAfterDays(30);

  assert.equal(isStored(upload), false);
});

test('keeps an old upload that an open transaction is attaching', async () => {
  const upload = await uploadTestImage(app, user);

  await db.transaction(async trx => {
    await resolveOwnMediaId(trx, {
      ownerId: user.id,
      kind: 'image',
      url: upload.url,
    });
    await runTaskAfterDays(30);
  });

  assert.equal(isStored(upload), true);
});

test('checks every column that has a foreign key to an upload or holds its id', async () => {
  const uploads = await createAttachedUploads();
  const foreignKeyColumns = (await listForeignKeys(db))
    .filter(key => key.referencedTable === 'media')
    .map(key => `${key.table}.${key.column}`);
  const columnsWithIds = await findColumnsContaining(
    db,
    uploads.map(upload => upload.id),
  );

  const uncheckedColumns = [
    ...new Set([...columnsWithIds, ...foreignKeyColumns]),
  ].filter(column => !MEDIA_REFERENCES_SQL.includes(column));

  // A grant exists only beside the application that references the document.
  assert.deepEqual(uncheckedColumns, ['media_grants.media_id']);
});
