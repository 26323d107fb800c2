import { readdirSync } from 'node:fs';
import { HOUR_MS } from '@dandali/server/src/lib/time.js';
import { uploadFile } from '../testing/fixtures/media.js';
import { callApi } from '../testing/fixtures/server.js';
import { createMembers } from './members.js';
import { renderPicture } from './pictures.js';

const FEATURE_DIRECTORY = new URL('features/', import.meta.url);

/**
 * Creates the members, then runs each `features/<order>-<name>.js` (or only those in `featureNames`).
 * Seeds write through the API, so the data obeys every rule of the product.
 */
export async function seedDatabase(app, featureNames) {
  const { clock } = app.context;
  const seed = {
    app,
    callApi: (...args) => callApi(app, ...args),
    setHoursAgo: hourCount => clock.setTime(Date.now() - hourCount * HOUR_MS),
    uploadPicture: async (user, emojiName, options) =>
      (await uploadFile(app, user, await renderPicture(emojiName, options)))
        .url,
  };
  seed.members = await createMembers(seed);

  for (const fileName of readdirSync(FEATURE_DIRECTORY).sort()) {
    if (
      !featureNames ||
      featureNames.includes(fileName.replace(/^\d+-|\.js$/g, ''))
    ) {
      const { default: seedFeature } = await import(
        new URL(fileName, FEATURE_DIRECTORY)
      );
      await seedFeature(seed);
    }
    clock.resetTime();
  }
  return seed.members;
}
