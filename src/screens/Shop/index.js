export const SHOP_SCREENS = {};

export const SHOP_TAB = null;
