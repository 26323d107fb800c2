export const SAFETY_SCREENS = {};
