export const FINANCE_SCREENS = {};
