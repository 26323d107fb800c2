import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createLinkedItem } from '@dandali/dev/testing/fixtures/links.js';
import { uploadTestImage } from '@dandali/dev/testing/fixtures/media.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import sharp from 'sharp';

const FINGERPRINTS = ['AB', 'CD'].map(byte => Array(32).fill(byte).join(':'));

const app = await createSharedTestApp({
  environment: {
    ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', '),
    APPLE_TEAM_ID: 'A1B2C3D4E5',
  },
});

async function readOpenGraphImage(pageUrl) {
  const { body } = await app.inject(pageUrl);
  const [, imageUrl] = body.match(/property="og:image" content="([^"]+)"/);
  const { rawPayload } = await app.inject(imageUrl);
  const { format, width, height } = await sharp(rawPayload).metadata();
  return { format, width, height };
}

test("serves a listing's photo as a JPEG to concurrent crawlers", async () => {
  const seller = await createTestUser(app, { roles: ['seller'] });
  const photo = await uploadTestImage(app, seller);
  const { url } = await createLinkedItem(app, 'listing', {
    seller,
    images: [photo.url],
  });

  const images = await Promise.all([url, url, url].map(readOpenGraphImage));

  assert.deepEqual(
    images,
    Array(3).fill({ format: 'jpeg', width: 64, height: 48 }),
  );
});

test('serves the brand image for an item without a picture', async () => {
  const { url } = await createLinkedItem(app, 'job');

  assert.deepEqual(await readOpenGraphImage(url), {
    format: 'jpeg',
    width: 1200,
    height: 630,
  });
});

test('returns 404 for the preview of an unknown image', async () => {
  const response = await app.inject(`/previews/${randomUUID()}.jpg`);

  assert.equal(response.statusCode, 404);
});

test('lists each of ANDROID_CERT_FINGERPRINTS in assetlinks.json', async () => {
  const response = await app.inject('/.well-known/assetlinks.json');

  assert.deepEqual(response.json()[0].target, {
    namespace: 'android_app',
    package_name: 'com.dandali.app',
    sha256_cert_fingerprints: FINGERPRINTS,
  });
});

test('associates only link paths with the iOS app', async () => {
  const response = await app.inject('/.well-known/apple-app-site-association');

  assert.deepEqual(response.json().applinks.details, [
    { appIDs: ['A1B2C3D4E5.com.dandali.app'], components: [{ '/': '/go/*' }] },
  ]);
});
