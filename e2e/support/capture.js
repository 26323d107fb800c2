import path from 'node:path';
import { PROJECT_DIRECTORY } from '@dandali/dev/environment.js';
import { expect } from '@playwright/test';
import { getControl, getText, pressButton } from './actions.js';
import { captureInLanguage } from './translatedCapture.js';

const { CAPTURE_LANGUAGE } = process.env;
const SETTLE_DELAY_MS = 250;
const NARROW_VIEWPORT = { width: 320, height: 640 };

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'screenshots', `${fileName}.png`),
    animations: 'disabled',
    style: '.system-banner { display: none }',
  });
}

async function runInNarrowViewport(page, action) {
  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  await action();
  await page.setViewportSize(viewport);
}

/** Saves the current state on a narrow phone as `<language>/<name>.png`. Clipped text fails the test. */
function captureTranslation(page, name, language) {
  return runInNarrowViewport(page, async () => {
    // Lists lay out their rows again after a resize.
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const problems = await captureInLanguage(page, language, () =>
      saveScreenshot(page, `${language}/${name}`),
    );
    expect.soft(problems, `Clipped text in ${language}/${name}`).toEqual([]);
  });
}

/** Saves the current state as `<name>.png` and `<name>.dark.png`, or only in CAPTURE_LANGUAGE if that is set. */
async function captureState(page, name) {
  if (CAPTURE_LANGUAGE) {
    await captureTranslation(page, name, CAPTURE_LANGUAGE);
    return;
  }
  await saveScreenshot(page, name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Waits until nothing is loading, then saves the screen in both themes and, as `<name>.320.png`, on a narrow phone. */
export async function captureScreen(page, name) {
  await expect(getControl(page, 'progressbar', 'Loading')).not.toBeInViewport();
  await captureState(page, name);
  if (!CAPTURE_LANGUAGE) {
    await runInNarrowViewport(page, () => saveScreenshot(page, `${name}.320`));
  }
}

/**
 * Saves the loading, error, loaded and offline states of the screen that `open` shows and that is filled by
 * GET `apiPath`. The screen must not be cached yet. It is left loaded and online.
 */
export async function captureQueryStates(page, name, { apiPath, open }) {
  let failRequests;
  const failureTrigger = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(
    url => url.pathname === apiPath,
    async route => {
      await failureTrigger;
      await route.fulfill({ status: 500 });
    },
  );
  await open();
  await expect(getControl(page, 'progressbar', 'Loading')).toBeVisible();
  await captureState(page, `${name}-loading`);

  failRequests();
  await expect(getControl(page, 'button', 'Retry')).toBeVisible();
  await captureState(page, `${name}-error`);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressButton(page, 'Retry');
  await captureScreen(page, name);

  await page.context().setOffline(true);
  await expect(getText(page, "You're offline.")).toBeVisible();
  await captureState(page, `${name}-offline`);
  await page.context().setOffline(false);
}

/** Restarts the app without its query cache. Use it as the `open` step of a screen that loads at start-up. */
export async function restartWithoutCache(page) {
  await page.addInitScript(() => {
    Object.keys(localStorage)
      .filter(key => key.includes(':query:'))
      .forEach(key => localStorage.removeItem(key));
  });
  await page.reload();
}
