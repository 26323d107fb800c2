import { MENTOR_ROUTES } from '../../utils/routes/mentors';
import { MentorScreen } from './MentorScreen';
import { MentorSetupScreen } from './MentorSetupScreen';
import { MentorsScreen } from './MentorsScreen';

export const MENTOR_SCREENS = {
  [MENTOR_ROUTES.list]: () => MentorsScreen,
  [MENTOR_ROUTES.detail]: () => MentorScreen,
  [MENTOR_ROUTES.setup]: () => MentorSetupScreen,
};
