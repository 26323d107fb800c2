import { BUSINESS_ROUTES } from './routes/businesses';
import { HIRING_ROUTES } from './routes/jobs';
import { MENTOR_ROUTES } from './routes/mentors';
import { PITCH_ROUTES } from './routes/pitches';
import { PROGRAMME_ROUTES } from './routes/programmes';

/** The roles that members enable themselves. `route` is the role's main screen, which also offers to enable it. */
export const MEMBER_ROLES = [
  {
    name: 'seller',
    icon: 'storefront-outline',
    route: BUSINESS_ROUTES.myBusiness,
  },
  { name: 'mentor', icon: 'account-star-outline', route: MENTOR_ROUTES.setup },
  {
    name: 'employer',
    icon: 'account-search-outline',
    route: HIRING_ROUTES.myRoles,
  },
  {
    name: 'founder',
    icon: 'lightbulb-on-outline',
    route: PITCH_ROUTES.myPitches,
  },
  {
    name: 'provider',
    icon: 'school-outline',
    route: PROGRAMME_ROUTES.myProgrammes,
  },
];
