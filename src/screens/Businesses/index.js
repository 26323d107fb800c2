export const BUSINESS_SCREENS = {};
