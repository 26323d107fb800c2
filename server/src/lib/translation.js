import { readdirSync, readFileSync } from 'node:fs';
import {
  DEFAULT_LANGUAGE,
  LANGUAGES,
  selectLanguage,
} from '@dandali/common/languages.js';
import i18next from 'i18next';

function readBundles(directoryUrl) {
  return readdirSync(directoryUrl)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName =>
      JSON.parse(readFileSync(new URL(fileName, directoryUrl), 'utf8')),
    );
}

const translations = i18next.createInstance();
await translations.init({
  fallbackLng: DEFAULT_LANGUAGE,
  resources: {},
  interpolation: { escapeValue: false },
});
for (const language of LANGUAGES) {
  const directoryUrl = new URL(`../../locales/${language}/`, import.meta.url);
  const sharedDirectoryUrl = new URL(
    `locales/${language}/`,
    import.meta.resolve('@dandali/common/package.json'),
  );
  for (const bundle of [directoryUrl, sharedDirectoryUrl].flatMap(
    readBundles,
  )) {
    translations.addResourceBundle(language, 'translation', bundle, true);
  }
}

/** Returns i18next's `t` for `language`. Its result is plain text, which a caller that produces HTML must escape. */
export function getTranslator(language) {
  return translations.getFixedT(language);
}

/** Selects a language from the Accept-Language header, which clients list in order of preference. */
export function getRequestLanguage(request) {
  const entries = request.headers['accept-language']?.split(',') ?? [];
  return selectLanguage(entries.map(entry => entry.split(';')[0].trim()));
}
