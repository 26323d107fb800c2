export const PITCH_SCREENS = {};
