export const CONTENT_SCREENS = {};
