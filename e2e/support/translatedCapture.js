import { DEFAULT_LANGUAGE, selectLanguage } from '@dandali/common/languages.js';
import {
  APP_LOCALE_DIRECTORIES,
  PLACEHOLDER_PATTERN,
  readTranslations,
} from '@dandali/dev/testing/translations.js';
import { inspectTexts } from './clippedText.js';

const RENDER_DELAY_MS = 100;

// These receive their text when they appear, so a change of language does not reach them.
const STORED_TEXT_SELECTOR = [
  '[role=alertdialog] *',
  '[role=dialog] [role=heading]',
  '[role=dialog] [role=button] *',
  '[data-testid=toastAnimatedContainer] *',
  '[aria-live]',
]
  .map(selector => `${selector}:not(:has(*))`)
  .join(', ');

function buildPartPattern(part) {
  if (!part.startsWith('{{')) {
    return part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  }
  return part.includes(', number') ? '([\\d,.]+)' : '(.+)';
}

function buildTextPattern(template) {
  const parts = template.split(/(\{\{.*?\}\})/);
  return new RegExp(`^${parts.map(buildPartPattern).join('')}$`, 's');
}

/** Finds the most specific template that produced `text`, and fills its translation with the same values. */
function translateRenderedText(text, { defaultTexts, translatedTexts }) {
  const [match] = [...defaultTexts]
    .map(([key, template]) => ({
      key,
      template,
      values: text.match(buildTextPattern(template))?.slice(1),
    }))
    .filter(({ values }) => values)
    .sort(
      (first, second) =>
        first.values.join('').length - second.values.join('').length,
    );
  if (!match) {
    return text;
  }
  const names = Array.from(
    match.template.matchAll(PLACEHOLDER_PATTERN),
    placeholder => placeholder[1],
  );
  // An English `_one` form writes its count as "1" instead of a placeholder.
  return translatedTexts
    .get(match.key)
    .replace(
      PLACEHOLDER_PATTERN,
      (placeholder, name) => match.values[names.indexOf(name)] ?? '1',
    );
}

/** A server-rendered page has no `applyLanguage`, and keeps the language of its request. */
function switchLanguage(page, language) {
  return page.evaluate(code => window.applyLanguage?.(code), language);
}

function replaceStoredTexts(page, replacements) {
  return page.locator(STORED_TEXT_SELECTOR).evaluateAll((elements, entries) => {
    const textMap = new Map(entries);
    for (const { firstChild } of elements) {
      if (textMap.has(firstChild?.data)) {
        firstChild.data = textMap.get(firstChild.data);
      }
    }
  }, replacements);
}

/**
 * Runs in the page. A member's text may be shortened by design, so it is allowed if it is also clipped in
 * the default language, or if it follows a label, as in "You: <message>".
 */
function describeNewProblems([defaultResults, translatedResults, appTexts]) {
  function isAllowed({ element, text }) {
    const excerpt = text.match(/: .+/)?.[0];
    return defaultResults.some(
      result =>
        (result.problem &&
          (result.element === element || result.text === text)) ||
        (excerpt && result.text.endsWith(excerpt)),
    );
  }

  return translatedResults
    .filter(({ problem }) => problem)
    .filter(result => appTexts.includes(result.text) || !isAllowed(result))
    .map(({ text, problem }) => `${problem}: ${text}`);
}

/**
 * Switches the page to `language`, calls `capture`, and switches back, so that a spec keeps its English
 * selectors. Returns a description of each text that is clipped in `language`.
 */
export async function captureInLanguage(page, language, capture) {
  const defaultTexts = readTranslations(
    APP_LOCALE_DIRECTORIES,
    DEFAULT_LANGUAGE,
  );
  const translatedTexts = readTranslations(APP_LOCALE_DIRECTORIES, language);
  const storedTexts = await page
    .locator(STORED_TEXT_SELECTOR)
    .allTextContents();
  const replacements = storedTexts.map(text => [
    text,
    translateRenderedText(text, { defaultTexts, translatedTexts }),
  ]);
  const deviceLanguage = selectLanguage(
    await page.evaluate(() => navigator.languages),
  );

  // A successful write would refresh the overview tabs, and change the state that is being captured.
  await page
    .context()
    .route('**/me/language', route => route.fulfill({ status: 422 }));
  await switchLanguage(page, language);
  await replaceStoredTexts(page, replacements);
  await capture();
  const translatedResults = await page.evaluateHandle(inspectTexts);

  await replaceStoredTexts(
    page,
    replacements.map(pair => pair.toReversed()),
  );
  await switchLanguage(page, deviceLanguage);
  await page.waitForTimeout(RENDER_DELAY_MS);
  const defaultResults = await page.evaluateHandle(inspectTexts);
  return page.evaluate(describeNewProblems, [
    defaultResults,
    translatedResults,
    [...translatedTexts.values()],
  ]);
}
