import { registerAccountRoutes } from './routes.js';

export default async function registerAccountModule(app) {
  registerAccountRoutes(app);
}
