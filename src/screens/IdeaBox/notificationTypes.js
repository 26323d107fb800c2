import { PITCHES_KEY } from '../../api/pitches';
import { PITCH_ROUTES } from '../../utils/routes/pitches';

const pitchChange = {
  route: PITCH_ROUTES.detail,
  invalidatedKeys: [PITCHES_KEY],
};
const pitchSuccess = { ...pitchChange, icon: 'party-popper', tone: 'success' };

export const PITCH_NOTIFICATION_TYPES = {
  backing_received: {
    ...pitchChange,
    icon: 'heart-outline',
    tone: 'success',
    route: PITCH_ROUTES.backers,
  },
  backing_refunded: {
    ...pitchChange,
    icon: 'cash-refund',
    tone: 'primary',
    route: PITCH_ROUTES.backing,
  },
  pitch_goal_reached: pitchSuccess,
  pitch_succeeded: pitchSuccess,
  backed_pitch_succeeded: pitchSuccess,
  pitch_missed_goal: {
    ...pitchChange,
    icon: 'flag-checkered',
    tone: 'neutral',
  },
  pitch_update_posted: {
    ...pitchChange,
    icon: 'bullhorn-outline',
    tone: 'primary',
  },
};
