export const JOB_ROUTES = {
  detail: 'JobDetail', // { jobId }
  applications: 'Applications',
  application: 'Application', // { applicationId }
};

export const HIRING_ROUTES = {
  myRoles: 'MyRoles',
  jobEditor: 'JobEditor', // { jobId? }
  companyEditor: 'CompanyEditor',
  applicants: 'Applicants', // { jobId }
  applicant: 'Applicant', // { applicationId }
};
