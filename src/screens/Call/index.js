export const CALL_SCREENS = {};
