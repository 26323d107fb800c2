import 'dayjs/locale/fr';
import isoCountryNames from 'i18n-iso-countries/langs/fr.json';
import language from './language.json';

export const FRENCH_BUNDLES = [
  { isoCountryNames: isoCountryNames.countries },
  language,
];
