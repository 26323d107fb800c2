import { StackActions } from '@react-navigation/native';
import { navigationRef } from './navigation';
import { ACCOUNT_ROUTES } from './routes/account';
import { BUSINESS_ROUTES } from './routes/businesses';
import { CONTENT_ROUTES } from './routes/content';
import { JOB_ROUTES } from './routes/jobs';
import { MENTOR_ROUTES } from './routes/mentors';
import { PITCH_ROUTES } from './routes/pitches';
import { PROGRAMME_ROUTES } from './routes/programmes';
import { SHOP_ROUTES } from './routes/shop';
import { SQUARE_ROUTES } from './routes/square';

// An invitation has no screen: the sign-in form reads its code.
const SCREENS_BY_LINK_TYPE = {
  business: { routeName: BUSINESS_ROUTES.profile, idParam: 'businessId' },
  listing: { routeName: SHOP_ROUTES.detail, idParam: 'listingId' },
  job: { routeName: JOB_ROUTES.detail, idParam: 'jobId' },
  mentor: { routeName: MENTOR_ROUTES.detail, idParam: 'mentorId' },
  pitch: { routeName: PITCH_ROUTES.detail, idParam: 'pitchId' },
  programme: { routeName: PROGRAMME_ROUTES.detail, idParam: 'programmeId' },
  article: { routeName: CONTENT_ROUTES.article, idParam: 'contentId' },
  podcast: { routeName: CONTENT_ROUTES.podcast, idParam: 'contentId' },
  event: { routeName: CONTENT_ROUTES.event, idParam: 'contentId' },
  post: { routeName: SQUARE_ROUTES.post, idParam: 'postId' },
  profile: { routeName: ACCOUNT_ROUTES.profile, idParam: 'userId' },
};

export function hasLinkScreen(link) {
  return link.type in SCREENS_BY_LINK_TYPE;
}

/** Opens the screen of `link` above the current one, unless it is already showing. */
export function openLinkScreen({ type, id }) {
  const { routeName, idParam } = SCREENS_BY_LINK_TYPE[type];
  const currentRoute = navigationRef.getCurrentRoute();
  if (currentRoute.name !== routeName || currentRoute.params[idParam] !== id) {
    navigationRef.dispatch(StackActions.push(routeName, { [idParam]: id }));
  }
}
