import { MESSAGE_ROUTES } from '../../utils/routes/messages';
import { DirectThreadScreen } from './DirectThreadScreen';
import { MessagesScreen } from './MessagesScreen';

export const MESSAGE_SCREENS = {
  [MESSAGE_ROUTES.list]: () => MessagesScreen,
  [MESSAGE_ROUTES.thread]: () => DirectThreadScreen,
};
