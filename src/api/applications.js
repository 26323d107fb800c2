import { useApiMutation } from './hooks';
import { JOBS_KEY, OWN_JOBS_KEY } from './jobs';

const APPLICATIONS_KEY = ['applications'];
/** Jobs carry the viewer's application status and the applicant counts. */
export const APPLICATION_DEPENDENT_KEYS = [APPLICATIONS_KEY, JOBS_KEY];

export const JOB_APPLICATION_RESOURCE = {
  queryKey: APPLICATIONS_KEY,
  path: '/applications',
  parentPath: '/jobs',
  ownParentsKey: OWN_JOBS_KEY,
};

export function useCreateApplication(jobId) {
  return useApiMutation({
    sendRequest: (client, values) =>
      client.post(`/jobs/${jobId}/applications`, values),
    invalidatedKeys: APPLICATION_DEPENDENT_KEYS,
  });
}

export function useWithdrawApplication() {
  return useApiMutation({
    sendRequest: (client, applicationId) =>
      client.post(`/applications/${applicationId}/withdraw`, {}),
    invalidatedKeys: APPLICATION_DEPENDENT_KEYS,
  });
}
