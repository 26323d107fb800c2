import path from 'node:path';
import { PROJECT_DIRECTORY } from '@dandali/dev/environment.js';
import { getApiPath } from '@dandali/dev/testing/screens/apiPaths.js';
import { expect } from '@playwright/test';
import {
  findAccessibilityProblems,
  findLowContrastTexts,
} from './accessibility.js';
import { getControl, getText, pressButton } from './actions.js';
import { recordCapture } from './captureRecords.js';
import { findClippedLargeTexts, findClippedTexts } from './clippedText.js';
import { runWithLargeText } from './largeText.js';
import { captureInLanguage } from './translatedCapture.js';

const { CAPTURE_LANGUAGE } = process.env;
const SETTLE_DELAY_MS = 250;
const LAYOUT_DELAY_MS = 80;
const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Returns a handle of the element that receives touches: a dialog, the top sheet, or else the whole page. */
function getTopLayer(page) {
  return page.evaluateHandle(() => {
    const findLastVisible = selector =>
      [...document.querySelectorAll(selector)].findLast(element =>
        element.checkVisibility(),
      );
    return (
      findLastVisible('[role=alertdialog]') ??
      // The footer of a sheet is a sibling of its dialog element.
      findLastVisible(':has(> [role=dialog])') ??
      document.body
    );
  });
}

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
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

/** Saves `<fileName>.png`. A result of `findProblems` fails the test without stopping it. */
async function saveAndCheck(page, fileName, findProblems) {
  await saveScreenshot(page, fileName);
  const problems = new Set(await findProblems(await getTopLayer(page)));
  expect.soft([...problems], `Problems in ${fileName}.png`).toEqual([]);
}

/** Saves `<name>.png` and `<name>.dark.png`, or only one picture in CAPTURE_LANGUAGE if that is set. */
export async function captureThemes(page, name) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await recordCapture(page, name);
  if (CAPTURE_LANGUAGE) {
    await captureTranslation(page, name, CAPTURE_LANGUAGE);
    return;
  }
  await saveAndCheck(page, name, findAccessibilityProblems);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveAndCheck(page, `${name}.dark`, findLowContrastTexts);
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Waits until nothing is loading, then saves the screen in both themes, with large text and on a narrow phone. */
export async function captureScreen(page, name) {
  await expect(getControl(page, 'progressbar', 'Loading')).not.toBeInViewport();
  await captureThemes(page, name);
  if (CAPTURE_LANGUAGE) {
    return;
  }
  await runWithLargeText(page, () =>
    saveAndCheck(page, `${name}.large`, findClippedLargeTexts),
  );
  await runInNarrowViewport(page, () =>
    saveAndCheck(page, `${name}.320`, findClippedTexts),
  );
}

/** Opens a sheet with the button `buttonName`, saves it and closes it. */
export async function captureSheet(page, buttonName, name) {
  await pressButton(page, buttonName);
  await captureScreen(page, name);
  await pressButton(page, 'Close');
}

/**
 * Saves, on a narrow phone, the loading and error states of the screen that `showScreen` opens and that `apiPath`
 * fills. The screen must not be cached yet. It is left loading again.
 */
export async function captureRequestStates(
  page,
  name,
  { apiPath, showScreen },
) {
  let failRequests;
  const failureTrigger = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(
    url => [url.pathname, getApiPath(url)].includes(apiPath),
    async route => {
      await failureTrigger;
      await route.fulfill({ status: 500 });
    },
  );
  await runInNarrowViewport(page, async () => {
    await showScreen();
    await expect(getControl(page, 'progressbar', 'Loading')).toBeVisible();
    await captureThemes(page, `${name}-loading`);
    failRequests();
    await expect(getControl(page, 'button', 'Retry')).toBeVisible();
    await captureThemes(page, `${name}-error`);
  });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressButton(page, 'Retry');
}

/** Saves, on a narrow phone, the current screen without a network. */
export async function captureOfflineState(page, name) {
  await page.context().setOffline(true);
  await expect(getText(page, "You're offline.")).toBeVisible();
  await runInNarrowViewport(page, () => captureThemes(page, `${name}-offline`));
  await page.context().setOffline(false);
}

/** Restarts the app without its query cache. Use it in the `showScreen` step of a screen that loads at start-up. */
export async function restartWithoutCache(page) {
  await page.addInitScript(() => {
    Object.keys(localStorage)
      .filter(key => key.includes(':query:'))
      .forEach(key => localStorage.removeItem(key));
  });
  await page.reload();
}
