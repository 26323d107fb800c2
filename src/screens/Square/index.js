export const SQUARE_SCREENS = {};

export const SQUARE_TAB = null;
