// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ENGLISH_BUNDLES } from './en';

// React Native renders strings as text, so HTML escaping would show as entities.
i18next
  .use(initReactI18next)
  .init({ lng: 'en', resources: {}, interpolation: { escapeValue: false } });

// The merge is deep, because each feature adds its own keys under `errors` and `notificationTypes`.
for (const bundle of ENGLISH_BUNDLES) {
  i18next.addResourceBundle('en', 'translation', bundle, true);
}
