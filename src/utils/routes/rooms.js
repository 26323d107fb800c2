export const ROOM_ROUTES = {
  list: 'Rooms',
  room: 'Room', // { roomId }
  editor: 'RoomEditor', // { roomId? }
};
