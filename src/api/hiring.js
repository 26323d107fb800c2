import { useIsFocused } from '@react-navigation/native';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { useCreateRequest } from './idempotency';
import { JOBS_KEY, OWN_JOBS_KEY } from './jobs';

export function useOwnJobs() {
  return usePagedQuery({
    queryKey: OWN_JOBS_KEY,
    path: '/me/jobs',
    subscribed: useIsFocused(),
  });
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
  return useApiMutation({
    sendRequest: useCreateRequest('/jobs'),
    invalidatedKeys: [JOBS_KEY],
  });
}

export function useUpdateJob(jobId) {
  return useApiMutation({
    sendRequest: (client, changes) => client.patch(`/jobs/${jobId}`, changes),
    invalidatedKeys: [JOBS_KEY],
  });
}

export function useTalentSearch(filters) {
  return usePagedQuery({
    queryKey: ['talent'],
    path: '/talent',
    params: filters,
  });
}
