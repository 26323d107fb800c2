import { registerMemberRoutes, registerStaffRoutes } from './routes.js';

export default async function registerWithdrawalsModule(app) {
  registerMemberRoutes(app);
  registerStaffRoutes(app);
}
