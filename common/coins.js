export const COINS_PER_USD = 100;
