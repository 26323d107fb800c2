import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { test } from 'node:test';
import { readAudioSample } from '@dandali/dev/testing/fixtures/content.js';
import {
  buildUploadForm,
  createPdf,
} from '@dandali/dev/testing/fixtures/media.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

const MEGABYTE = 1024 * 1024;
const CLOSING_BOUNDARY = '\r\n--boundary--\r\n';

const app = await createSharedTestApp();
const user = await createTestUser(app);
const mp3Bytes = await readAudioSample();
const pdfBytes = await createPdf();

function uploadAudio(bytes) {
  return user.client.post('/media?kind=audio', buildUploadForm(bytes));
}

/** Sends `bytes` as the start of a file over a real connection, and leaves the request open. */
function startUpload(testContext, path, bytes) {
  const request = http.request(app.listeningOrigin + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.accessToken}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
  });
  testContext.after(() => request.destroy());
  request.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n',
  );
  request.write(bytes);
  return request;
}

async function readResponseBody(request) {
  const [response] = await once(request, 'response');
  return json(response);
}

for (const [fileName, expectedSeconds] of [
  ['speech.mp3', 15],
  ['aac-mp42.m4a', 2],
]) {
  test(`accepts ${fileName} sent as application/octet-stream`, async () => {
    const response = await user.client.post(
      '/media',
      buildUploadForm(await readAudioSample(fileName)),
    );

    const { kind, durationSeconds } = response.json();
    assert.deepEqual([kind, durationSeconds], ['audio', expectedSeconds]);
  });
}

test('accepts an MP3 with padding between its tag and its first frame', async () => {
  const emptyId3Tag = Buffer.from('49443303000000000000', 'hex');

  const response = await uploadAudio(
    Buffer.concat([emptyId3Tag, Buffer.alloc(500), mp3Bytes]),
  );

  assert.equal(response.json().durationSeconds, 15);
});

for (const [fileName, expectedCodec] of [
  ['opus.ogg', 'Opus'],
  ['alac.m4a', 'ALAC'],
]) {
  test(`rejects ${fileName} and names its codec`, async () => {
    const response = await uploadAudio(await readAudioSample(fileName));

    const { code, details } = response.json();
    assert.deepEqual(
      [code, details.codec],
      ['AUDIO_CODEC_UNSUPPORTED', expectedCodec],
    );
  });
}

test('rejects an MP4 that has a video track', async () => {
  assertApiError(
    await uploadAudio(await readAudioSample('video.mp4')),
    422,
    'AUDIO_HAS_VIDEO',
  );
});

test('rejects a truncated M4A', async () => {
  const bytes = await readAudioSample('aac-mp42.m4a');

  assertApiError(
    await uploadAudio(bytes.subarray(0, 1500)),
    422,
    'AUDIO_UNREADABLE',
  );
});

test('rejects text where audio is expected', async () => {
  assertApiError(await uploadAudio('Episode notes'), 422, 'AUDIO_UNREADABLE');
});

test('accepts audio of exactly 100 MB', async testContext => {
  const request = startUpload(
    testContext,
    '/media',
    Buffer.alloc(100 * MEGABYTE, mp3Bytes),
  );

  request.end(CLOSING_BOUNDARY);

  assert.equal((await readResponseBody(request)).byteCount, 104857600);
});

for (const [description, fill, limitMegabytes] of [
  ['audio', mp3Bytes, 100],
  ['a PDF', pdfBytes, 5],
]) {
  test(`rejects ${description} over ${limitMegabytes} MB before the upload ends`, async testContext => {
    const bytes = Buffer.alloc(limitMegabytes * MEGABYTE + 1000, fill);

    const { code, details } = await readResponseBody(
      startUpload(testContext, '/media', bytes),
    );

    assert.deepEqual(
      [code, details.maxMegabytes],
      ['FILE_TOO_LARGE', limitMegabytes],
    );
  });
}

test('rejects a file of the wrong kind within its first 100 KB', async testContext => {
  const request = startUpload(
    testContext,
    '/media?kind=audio',
    Buffer.alloc(100_000, pdfBytes),
  );

  assert.equal((await readResponseBody(request)).code, 'FILE_TYPE_UNSUPPORTED');
});

test('lets the client finish sending a rejected file', async testContext => {
  const request = startUpload(
    testContext,
    '/media',
    Buffer.alloc(40 * MEGABYTE, pdfBytes),
  );

  request.end(CLOSING_BOUNDARY);

  await assert.doesNotReject(finished(request));
});

test('rejects an upload that ends before its closing boundary', async testContext => {
  const request = startUpload(
    testContext,
    '/media',
    Buffer.alloc(MEGABYTE, mp3Bytes),
  );

  request.end();

  assert.equal((await readResponseBody(request)).code, 'VALIDATION_FAILED');
});
