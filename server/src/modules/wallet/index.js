import { registerWalletRoutes } from './routes.js';

export default async function registerWalletModule(app) {
  registerWalletRoutes(app);
}
