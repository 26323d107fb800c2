export const WALLET_ROUTES = { wallet: 'Wallet' };
