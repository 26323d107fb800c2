export const fileStorage = null;
