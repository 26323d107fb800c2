export const PROGRAMME_ROUTES = {
  list: 'Programmes',
  detail: 'ProgrammeDetail', // { programmeId }
  apply: 'ProgrammeApply', // { programmeId }
  application: 'ProgrammeApplication', // { applicationId }
  myProgrammes: 'MyProgrammes',
  editor: 'ProgrammeEditor', // { programmeId? } or { defaultValues? }
  applicants: 'ProgrammeApplicants', // { programmeId }
  applicant: 'ProgrammeApplicant', // { applicationId, applicationIds? }
};
