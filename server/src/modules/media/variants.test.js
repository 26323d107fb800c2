import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadTestPhoto } from '@dandali/dev/testing/fixtures/media.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const photo = await uploadTestPhoto(app, await createTestUser(app));

for (const [variant, maxBytes] of [
  ['avatar', 4_500],
  ['tile', 9_000],
  ['card', 18_000],
  ['feed', 36_000],
]) {
  test(`reduces the ${variant} variant of a detailed photograph to just under ${maxBytes} bytes`, async () => {
    const response = await app.inject(`${photo.url}?variant=${variant}`);

    const byteCount = response.rawPayload.length;
    assert.ok(
      byteCount <= maxBytes && byteCount > 0.7 * maxBytes,
      `byteCount is ${byteCount}`,
    );
  });
}
