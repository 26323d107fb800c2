import auth from './auth.json';
import common from './common.json';
import hiring from './hiring.json';
import jobs from './jobs.json';
import legal from './legal.json';
import me from './me.json';
import notifications from './notifications.json';
import profile from './profile.json';
import wallet from './wallet.json';

export const ENGLISH_BUNDLES = [
  auth,
  common,
  hiring,
  jobs,
  legal,
  me,
  notifications,
  profile,
  wallet,
];
