import { APPLICATION_TRANSITIONS } from '@dandali/common/applications.js';
import { PROGRAMME_APPLICATION_TRANSITIONS } from '@dandali/common/programmes.js';
import { JOB_APPLICATION_RESOURCE } from '../../api/applications';
import { PROGRAMME_APPLICATION_RESOURCE } from '../../api/programmes';
import { HIRING_ROUTES, JOB_ROUTES } from '../../utils/routes/jobs';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';

// A workflow holds what differs between the two kinds of application that these components serve.
// `type` is both the report target type and the reason for a direct message.

export const JOB_WORKFLOW = {
  type: 'application',
  resource: JOB_APPLICATION_RESOURCE,
  transitions: APPLICATION_TRANSITIONS,
  stepStatuses: ['submitted', 'viewed', 'shortlisted', 'hired'],
  acceptedStatus: 'hired',
  rejectedStatus: 'rejected',
  applicationRoute: JOB_ROUTES.application,
  applicantRoute: HIRING_ROUTES.applicant,
  messageLabelKey: 'applications.messageEmployer',
  explanationsKey: 'applications.explanations',
  getSubject: ({ job }) => ({ title: job.title, organisation: job.company }),
};

export const PROGRAMME_WORKFLOW = {
  type: 'programmeApplication',
  resource: PROGRAMME_APPLICATION_RESOURCE,
  transitions: PROGRAMME_APPLICATION_TRANSITIONS,
  stepStatuses: ['submitted', 'shortlisted', 'awarded'],
  acceptedStatus: 'awarded',
  rejectedStatus: 'declined',
  applicationRoute: PROGRAMME_ROUTES.application,
  applicantRoute: PROGRAMME_ROUTES.applicant,
  messageLabelKey: 'applications.messageProvider',
  explanationsKey: 'programmes.explanations',
  getSubject: ({ programme }) => programme,
};
