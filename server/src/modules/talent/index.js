import { NotFoundError } from '../../lib/errors.js';
import { registerTalentRoutes } from './routes.js';
import { selectContactableTalent } from './service.js';

async function getTalentId({ db }, { userId: viewerId, sourceId: userId }) {
  if (!(await selectContactableTalent(db, { viewerId, userId }).first())) {
    throw new NotFoundError(
      `User ${userId} is not in the talent pool of viewerId ${viewerId}`,
    );
  }
  return userId;
}

export default async function registerTalentModule(app) {
  registerTalentRoutes(app);
  app.context.directThreadReasons.set('talent', getTalentId);
}
