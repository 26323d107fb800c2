import { readFileSync } from 'node:fs';
import i18next from 'i18next';

function loadLocale(language) {
  const fileUrl = new URL(`../../locales/${language}.json`, import.meta.url);
  return { translation: JSON.parse(readFileSync(fileUrl, 'utf8')) };
}

/** Returns plain text for emails and SMS. A caller that produces HTML must escape the result. */
export const translateText = await i18next.createInstance().init({
  lng: 'en',
  resources: { en: loadLocale('en') },
  interpolation: { escapeValue: false },
});
