export const ROOM_SCREENS = {};
