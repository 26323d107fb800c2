import { registerProviderRoutes } from './providerRoutes.js';
import { createProviderProfile } from './providers.js';
import { registerProgrammeRoutes } from './routes.js';

export default async function registerProgrammesModule(app) {
  registerProgrammeRoutes(app);
  registerProviderRoutes(app);
  app.context.roleInitializers.set('provider', createProviderProfile);
  app.context.reportTargets.set('programme', {
    table: 'programmes',
    authorColumn: 'providerId',
    titleColumn: 'title',
    textColumn: 'eligibility',
    detailColumns: [
      'organisationName',
      'award',
      'description',
      'requiredDocuments',
    ],
    imageColumn: 'logoId',
  });
}
