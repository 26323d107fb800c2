import { createPreviewConfig } from '@dandali/dev/preview/viteConfig.js';
import { seedDatabase } from '@dandali/dev/seed/index.js';
import { createTestApp } from '@dandali/dev/testing/testApp.js';
import { test as baseTest, expect } from '@playwright/test';
import { preview } from 'vite';

export { expect };

const SESSION_STORAGE_KEY = 'dandali:v1:session';
const PREFERENCES_STORAGE_KEY = 'dandali:v1:preferences';
const SAFE_AREA_INSETS = { top: 40, bottom: 20 };
// Chromium logs each failed request, and tests cause such failures on purpose.
const NETWORK_FAILURE_PATTERN = /Failed to load resource|WebSocket connection/;

function buildStorageState(
  origin,
  { accessToken, refreshToken, userId, isProfileComplete },
  preferences = {},
) {
  const value = JSON.stringify({
    accessToken,
    refreshToken,
    userId,
    isProfileComplete,
  });
  return {
    cookies: [],
    origins: [
      {
        origin,
        localStorage: [
          { name: SESSION_STORAGE_KEY, value },
          { name: PREFERENCES_STORAGE_KEY, value: JSON.stringify(preferences) },
        ],
      },
    ],
  };
}

export const test = baseTest.extend({
  /** Space-separated names of the seeds in dev/seed/features that `members` loads; null loads all. */
  seedNames: [null, { scope: 'worker', option: true }],

  /** Files with equal options share a worker, and so a database. A distinct name gives a file its own. */
  workerName: [null, { scope: 'worker', option: true }],

  app: [
    async ({}, provide) => {
      const app = await createTestApp();
      await provide(app);
      await app.destroy();
    },
    { scope: 'worker' },
  ],

  /** The seeded members by key. The database is seeded only for tests that use this fixture. */
  members: [
    async ({ app, seedNames }, provide) =>
      provide(await seedDatabase(app, seedNames?.split(' '))),
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ app }, provide) => {
      const config = createPreviewConfig({
        apiUrl: app.listeningOrigin,
        outputDirectory: process.env.PREVIEW_DIRECTORY,
      });
      const server = await preview({ ...config, logLevel: 'silent' });
      await provide(new URL('app.html', server.resolvedUrls.local[0]));
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** `openApp(user)` opens the app on a new device, signed in if `user` is given. A logged error fails the test. */
  async openApp({ browser, previewUrl }, provide) {
    const contexts = [];
    const errorMessages = [];
    await provide(async (user, { preferences, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        storageState:
          user && buildStorageState(previewUrl.origin, user, preferences),
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => errorMessages.push(error.stack));
      page.on(
        'console',
        message =>
          message.type() === 'error' && errorMessages.push(message.text()),
      );
      const devtools = await context.newCDPSession(page);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREA_INSETS,
      });
      await page.goto(previewUrl.href);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(
      errorMessages.filter(message => !NETWORK_FAILURE_PATTERN.test(message)),
    ).toEqual([]);
  },
});
