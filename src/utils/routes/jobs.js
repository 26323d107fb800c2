export const JOB_ROUTES = {
  detail: 'JobDetail', // { jobId }
  applications: 'Applications', // { kind?: 'job' | 'programme' }
  application: 'Application', // { applicationId }
};

export const HIRING_ROUTES = {
  myRoles: 'MyRoles',
  jobEditor: 'JobEditor', // { jobId? }
  companyEditor: 'CompanyEditor',
  applicants: 'Applicants', // { jobId }
  applicant: 'Applicant', // { applicationId, applicationIds? }
  talentSearch: 'TalentSearch',
};
