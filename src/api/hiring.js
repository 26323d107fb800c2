import { APPLICATION_DEPENDENT_KEYS, APPLICATIONS_KEY } from './applications';
import {
  useApiMutation,
  useApiQuery,
  useIdempotencyKey,
  usePagedQuery,
} from './hooks';
import { JOBS_KEY } from './jobs';

export function useOwnJobs() {
  return usePagedQuery({ queryKey: [...JOBS_KEY, 'own'], path: '/me/jobs' });
}

export function useCompany() {
  return useApiQuery({
    queryKey: [...JOBS_KEY, 'company'],
    path: '/me/company',
  });
}

export function useUpdateCompany() {
  return useApiMutation({
    sendRequest: (client, values) => client.put('/me/company', values),
    invalidatedKeys: [JOBS_KEY],
  });
}

export function useCreateJob() {
  const idempotencyKey = useIdempotencyKey();
  return useApiMutation({
    sendRequest: (client, values) =>
      client.post('/jobs', { ...values, idempotencyKey }),
    invalidatedKeys: [JOBS_KEY],
  });
}

export function useUpdateJob(jobId) {
  return useApiMutation({
    sendRequest: (client, changes) => client.patch(`/jobs/${jobId}`, changes),
    invalidatedKeys: [JOBS_KEY],
  });
}

export function useApplicants(jobId, status) {
  return usePagedQuery({
    queryKey: [...APPLICATIONS_KEY, 'job', jobId],
    path: `/jobs/${jobId}/applications`,
    params: { status },
  });
}

export function useSetApplicationStatus(applicationId) {
  return useApiMutation({
    sendRequest: (client, status) =>
      client.patch(`/applications/${applicationId}`, { status }),
    scope: { id: applicationId },
    invalidatedKeys: APPLICATION_DEPENDENT_KEYS,
  });
}
