import { registerBusinessRoutes } from './routes.js';
import { createDraftBusiness } from './service.js';

export default async function registerBusinessesModule(app) {
  registerBusinessRoutes(app);
  app.context.roleInitializers.set('seller', createDraftBusiness);
  app.context.reportTargets.set('business', {
    table: 'businesses',
    authorColumn: 'ownerId',
    titleColumn: 'name',
    textColumn: 'description',
    detailColumns: ['city', 'openingHours'],
    imageColumn: 'logoId',
    canView: (db, { row }) => row.published,
  });
}
