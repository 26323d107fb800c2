import { CONTENTS_KEY } from '../../api/content';
import { CONTENT_ROUTES } from '../../utils/routes/content';

const eventUpdate = {
  tone: 'warning',
  route: CONTENT_ROUTES.event,
  invalidatedKeys: [CONTENTS_KEY],
};

const eventCancellation = {
  icon: 'calendar-remove-outline',
  tone: 'error',
  route: CONTENT_ROUTES.events,
  invalidatedKeys: [CONTENTS_KEY],
};

export const CONTENT_NOTIFICATION_TYPES = {
  event_rescheduled: { ...eventUpdate, icon: 'calendar-clock-outline' },
  event_relocated: { ...eventUpdate, icon: 'map-marker-outline' },
  event_cancelled: eventCancellation,
  event_removed: eventCancellation,
  rsvp_received: {
    icon: 'calendar-account-outline',
    tone: 'success',
    route: CONTENT_ROUTES.attendees,
    invalidatedKeys: [CONTENTS_KEY],
  },
  event_reminder: {
    icon: 'bell-ring-outline',
    tone: 'primary',
    route: CONTENT_ROUTES.event,
    invalidatedKeys: [],
  },
};
