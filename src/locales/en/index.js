import community from './community.json';
import programmes from './programmes.json';
import assessments from './assessments.json';
import businesses from './businesses.json';
import pitches from './pitches.json';
import call from './call.json';
import bookings from './bookings.json';
import mentors from './mentors.json';
import content from './content.json';
import reviews from './reviews.json';
import rooms from './rooms.json';
import messages from './messages.json';
import moderation from './moderation.json';
import orders from './orders.json';
import shop from './shop.json';
import finance from './finance.json';
import payments from './payments.json';
import safety from './safety.json';
import square from './square.json';
import auth from './auth.json';
import notificationTypes from '@dandali/common/locales/en/notificationTypes.json';
import isoCountryNames from 'i18n-iso-countries/langs/en.json';
import common from './common.json';
import currencies from './currencies.json';
import hiring from './hiring.json';
import jobs from './jobs.json';
import language from './language.json';
import legal from './legal.json';
import me from './me.json';
import notifications from './notifications.json';
import deletion from '@dandali/common/locales/en/deletion.json';
import privacy from './privacy.json';
import profile from './profile.json';
import help from './help.json';
import settings from './settings.json';
import wallet from './wallet.json';

export const ENGLISH_BUNDLES = [
  community,
  auth,
  { isoCountryNames: isoCountryNames.countries },
  common,
  currencies,
  hiring,
  jobs,
  language,
  legal,
  me,
  notifications,
  deletion,
  privacy,
  profile,
  square,
  safety,
  payments,
  finance,
  shop,
  moderation,
  orders,
  messages,
  reviews,
  rooms,
  content,
  mentors,
  bookings,
  call,
  pitches,
  businesses,
  assessments,
  programmes,
  help,
  settings,
  wallet,
  notificationTypes,
];
