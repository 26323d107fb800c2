export const ORDER_SCREENS = {};
