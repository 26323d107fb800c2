import { ROOM_ROUTES } from '../../utils/routes/rooms';
import { RoomEditorScreen } from './RoomEditorScreen';
import { RoomScreen } from './RoomScreen';
import { RoomsScreen } from './RoomsScreen';

export const ROOM_SCREENS = {
  [ROOM_ROUTES.list]: () => RoomsScreen,
  [ROOM_ROUTES.room]: () => RoomScreen,
  [ROOM_ROUTES.editor]: () => RoomEditorScreen,
};
