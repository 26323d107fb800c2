// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import dayjs from 'dayjs';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ENGLISH_BUNDLES } from './en';
import { FRENCH_BUNDLES } from './fr';

// With Metro's inline requires, a language's modules are evaluated when its function is first called.
const BUNDLE_LOADERS = {
  en: () => ENGLISH_BUNDLES,
  fr: () => FRENCH_BUNDLES,
};

// React Native renders strings as text, so HTML escaping would show as entities.
i18next
  .use(initReactI18next)
  .init({ resources: {}, interpolation: { escapeValue: false } });

/** Switches text and dates to `language`, and re-renders every component that calls `useTranslation`. */
export function applyLanguage(language) {
  if (!i18next.hasResourceBundle(language, 'translation')) {
    // The merge is deep, because each feature adds its own keys under `errors` and `fieldErrors`.
    for (const bundle of BUNDLE_LOADERS[language]()) {
      i18next.addResourceBundle(language, 'translation', bundle, true);
    }
  }
  dayjs.locale(language);
  return i18next.changeLanguage(language);
}
