import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { JOBS_KEY } from './jobs';

export const APPLICATIONS_KEY = ['applications'];
/** Jobs carry the viewer's application status and the applicant counts. */
export const APPLICATION_DEPENDENT_KEYS = [APPLICATIONS_KEY, JOBS_KEY];

export function useApplications(group) {
  return usePagedQuery({
    queryKey: [...APPLICATIONS_KEY, 'own'],
    path: '/applications',
    params: { group },
    meta: { isPinned: true },
  });
}

export function useApplication(applicationId) {
  return useApiQuery({
    queryKey: [...APPLICATIONS_KEY, 'detail', applicationId],
    path: `/applications/${applicationId}`,
  });
}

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
