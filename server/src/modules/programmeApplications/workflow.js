import { PROGRAMME_APPLICATION_TRANSITIONS } from '@dandali/common/programmes.js';
import { selectVisibleApplications } from '../applicants/queries.js';
import { joinAuthor } from '../users/authors.js';

export const APPLICATION_TABLE = 'programmeApplications';

export function selectApplications(db, viewerId) {
  return selectVisibleApplications(db, { table: APPLICATION_TABLE, viewerId })
    .join('programmes', 'programmes.id', 'programmeApplications.programmeId')
    .select('programmeApplications.*', {
      reviewerId: 'programmes.providerId',
      programmeTitle: 'programmes.title',
    })
    .select('programmes.organisationName', 'programmes.logoId')
    .modify(joinAuthor, 'programmes.providerId', 'provider');
}

export const PROGRAMME_WORKFLOW = {
  table: APPLICATION_TABLE,
  textColumn: 'statement',
  transitions: PROGRAMME_APPLICATION_TRANSITIONS,
  impliedStatuses: [],
  selectApplications,
  buildNotification: ({ id, programmeTitle }, status) => ({
    type: `programme_application_${status}`,
    params: { applicationId: id, programmeTitle },
  }),
};
