import { SAFETY_ROUTES } from '../../utils/routes/safety';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { ContentReviewScreen } from './ContentReviewScreen';

export const SAFETY_SCREENS = {
  [SAFETY_ROUTES.blockedMembers]: () => BlockedMembersScreen,
  [SAFETY_ROUTES.contentReview]: () => ContentReviewScreen,
};
