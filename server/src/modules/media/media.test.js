import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '@dandali/dev/testing/client.js';
import {
  buildUploadForm,
  createBlankImage,
  createPdf,
  uploadFile,
  uploadTestDocument,
} from '@dandali/dev/testing/fixtures/media.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import sharp from 'sharp';

const app = await createSharedTestApp();
const user = await createTestUser(app);
const FIVE_MEGABYTES = 5 * 1024 * 1024;

async function uploadCameraPhoto() {
  const photo = createBlankImage(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 27/1 0/1' } })
    .withMetadata({ orientation: 6 });
  return uploadFile(app, user, await photo.jpeg().toBuffer());
}

async function readImageMetadata(url) {
  return sharp((await createClient(app).get(url)).rawPayload).metadata();
}

test('rotates a photo upright and limits it to 1,600 pixels', async () => {
  const { width, height } = await readImageMetadata(
    (await uploadCameraPhoto()).url,
  );

  assert.deepEqual([width, height], [1200, 1600]);
});

test('removes EXIF metadata from a photo', async () => {
  assert.equal(
    (await readImageMetadata((await uploadCameraPhoto()).url)).exif,
    undefined,
  );
});

for (const [variant, expectedSize] of [
  ['avatar', [192, 192]],
  ['card', [480, 360]],
  ['feed', [800, 600]],
]) {
  test(`serves the ${variant} variant at ${expectedSize.join('×')}`, async () => {
    const { url } = await uploadFile(
      app,
      user,
      await createBlankImage(1200, 900).png().toBuffer(),
    );

    const { width, height } = await readImageMetadata(
      `${url}?variant=${variant}`,
    );

    assert.deepEqual([width, height], expectedSize);
  });
}

test('accepts JPEG bytes labelled as HEIC', async () => {
  const form = buildUploadForm(await createBlankImage().jpeg().toBuffer(), {
    fileName: 'photo.heic',
    type: 'image/heic',
  });

  assert.equal((await user.client.post('/media', form)).json().kind, 'image');
});

for (const [description, content] of [
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['an empty file', ''],
]) {
  test(`rejects ${description} labelled as JPEG`, async () => {
    const response = await user.client.post(
      '/media',
      buildUploadForm(content, { fileName: 'photo.jpg', type: 'image/jpeg' }),
    );

    assertApiError(response, 422, 'FILE_TYPE_UNSUPPORTED');
  });
}

test('rejects a truncated image', async () => {
  const bytes = await createBlankImage(800, 600).jpeg().toBuffer();

  assertApiError(
    await user.client.post('/media', buildUploadForm(bytes.subarray(0, 600))),
    422,
    'IMAGE_UNREADABLE',
  );
});

test('rejects an image where a document is expected', async () => {
  const form = buildUploadForm(await createBlankImage().jpeg().toBuffer(), {
    fileName: 'cv.pdf',
  });

  assertApiError(
    await user.client.post('/media?kind=document', form),
    422,
    'FILE_TYPE_UNSUPPORTED',
  );
});

for (const [byteCount, expectedStatus] of [
  [FIVE_MEGABYTES, 201],
  [FIVE_MEGABYTES + 1, 413],
  [4 * FIVE_MEGABYTES, 413],
]) {
  test(`returns ${expectedStatus} for a PDF of ${byteCount} bytes`, async () => {
    const bytes = Buffer.concat([await createPdf()], byteCount);

    assert.equal(
      (await user.client.post('/media', buildUploadForm(bytes))).statusCode,
      expectedStatus,
    );
  });
}

test('rejects a request that is not multipart', async () => {
  assertApiError(
    await user.client.post('/media', { file: 'text' }),
    400,
    'VALIDATION_FAILED',
  );
});

test('keeps accents in a file name', async () => {
  assert.equal(
    (await uploadTestDocument(app, user, 'Relevé_été.pdf')).fileName,
    'Relevé_été.pdf',
  );
});

test('serves a document to its uploader', async () => {
  const { url } = await uploadTestDocument(app, user);

  assert.equal((await user.client.get(url)).body.slice(0, 5), '%PDF-');
});

test('hides a document from another member', async () => {
  const { url } = await uploadTestDocument(app, user);
  const otherUser = await createTestUser(app);

  assertApiError(await otherUser.client.get(url), 404, 'NOT_FOUND');
});

test('does not serve a document through the public image route', async () => {
  const { id } = await uploadTestDocument(app, user);

  assertApiError(
    await createClient(app).get(`/media/image/${id}`),
    404,
    'NOT_FOUND',
  );
});
