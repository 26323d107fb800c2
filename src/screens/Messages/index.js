export const MESSAGE_SCREENS = {};
