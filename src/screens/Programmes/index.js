export const PROGRAMME_SCREENS = {};
