import { z } from 'zod';

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', fr: 'Français' };
export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
export const DEFAULT_LANGUAGE = 'en';

export const languageSchema = z.enum(LANGUAGES);

/** Returns the first supported language in `languageTags`, such as `['wo-SN', 'fr-SN']`, or the default. */
export function selectLanguage(languageTags) {
  return (
    languageTags
      .map(tag => tag.split('-')[0].toLowerCase())
      .find(language => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE
  );
}
