import { DIRECT_THREADS_KEY } from '../../api/messages';
import { MESSAGE_ROUTES } from '../../utils/routes/messages';

export const MESSAGE_NOTIFICATION_TYPES = {
  message_received: {
    icon: 'message-outline',
    tone: 'primary',
    route: MESSAGE_ROUTES.thread,
    invalidatedKeys: [DIRECT_THREADS_KEY],
  },
};
