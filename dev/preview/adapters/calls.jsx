export const calls = null;
