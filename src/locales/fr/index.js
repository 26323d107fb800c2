import 'dayjs/locale/fr';
import notificationTypes from '@dandali/common/locales/fr/notificationTypes.json';
import deletion from '@dandali/common/locales/fr/deletion.json';
import isoCountryNames from 'i18n-iso-countries/langs/fr.json';
import assessments from './assessments.json';
import auth from './auth.json';
import bookings from './bookings.json';
import businesses from './businesses.json';
import call from './call.json';
import common from './common.json';
import community from './community.json';
import content from './content.json';
import currencies from './currencies.json';
import finance from './finance.json';
import help from './help.json';
import hiring from './hiring.json';
import jobs from './jobs.json';
import language from './language.json';
import legal from './legal.json';
import me from './me.json';
import mentors from './mentors.json';
import messages from './messages.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import orders from './orders.json';
import payments from './payments.json';
import pitches from './pitches.json';
import privacy from './privacy.json';
import profile from './profile.json';
import programmes from './programmes.json';
import reviews from './reviews.json';
import rooms from './rooms.json';
import safety from './safety.json';
import settings from './settings.json';
import shop from './shop.json';
import square from './square.json';
import wallet from './wallet.json';

export const FRENCH_BUNDLES = [
  { isoCountryNames: isoCountryNames.countries },
  assessments,
  auth,
  bookings,
  businesses,
  call,
  common,
  community,
  content,
  currencies,
  deletion,
  finance,
  help,
  hiring,
  jobs,
  language,
  legal,
  me,
  mentors,
  messages,
  moderation,
  notificationTypes,
  notifications,
  orders,
  payments,
  pitches,
  privacy,
  profile,
  programmes,
  reviews,
  rooms,
  safety,
  settings,
  shop,
  square,
  wallet,
];
