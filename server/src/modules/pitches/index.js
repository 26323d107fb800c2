import {
  confirmBacking,
  expireUnpaidBackings,
  isBackedPitchHidden,
  lockBacking,
} from './backings.js';
import { closePitchIfRemoved, settleDuePitches } from './closing.js';
import { registerFounderRoutes } from './founderRoutes.js';
import { createFounderProfile } from './founders.js';
import { registerPitchRoutes } from './routes.js';
import { announcePitchUpdates } from './updates.js';

export default async function registerPitchesModule(app) {
  const { roleInitializers, purchaseTypes, reportTargets } = app.context;
  registerPitchRoutes(app);
  registerFounderRoutes(app);
  app.periodicTasks.push(
    settleDuePitches,
    expireUnpaidBackings,
    announcePitchUpdates,
  );

  roleInitializers.set('founder', createFounderProfile);
  purchaseTypes.set('backing', {
    lockTarget: lockBacking,
    confirmTarget: confirmBacking,
    isItemHidden: isBackedPitchHidden,
  });
  reportTargets.set('pitch', {
    table: 'pitches',
    authorColumn: 'founderId',
    titleColumn: 'title',
    textColumn: 'summary',
    imageColumn: 'coverId',
    canView: (db, { row }) => row.status !== 'draft',
    onStatusChange: closePitchIfRemoved,
  });
  reportTargets.set('pitchUpdate', {
    table: 'pitchUpdates',
    authorColumn: 'authorId',
    textColumn: 'body',
  });
}
