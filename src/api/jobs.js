import { useQueryClient } from '@tanstack/react-query';
import { findListedItem, mergeCachedItem } from './cachedItems';
import { useApiMutation, useApiQuery, useTabListQuery } from './hooks';
import { runAfterFetches } from './invalidation';

export const JOBS_KEY = ['jobs'];
export const JOB_DETAILS_KEY = [...JOBS_KEY, 'detail'];
export const OWN_JOBS_KEY = [...JOBS_KEY, 'own'];
const JOB_LIST_KEY = [...JOBS_KEY, 'list'];

export function useJobs(filters) {
  const isUnfiltered = !Object.values(filters).some(Boolean);
  return useTabListQuery({
    queryKey: JOB_LIST_KEY,
    path: '/jobs',
    params: filters,
    meta: { isPinned: isUnfiltered },
  });
}

export function useJob(jobId) {
  return useApiQuery({
    queryKey: [...JOB_DETAILS_KEY, jobId],
    path: `/jobs/${jobId}`,
    enabled: Boolean(jobId),
  });
}

/** Returns the job's row in a cached list, which has no description. */
export function useListedJob(jobId) {
  return findListedItem(useQueryClient(), {
    queryKey: JOB_LIST_KEY,
    itemId: jobId,
  })?.item;
}

export function useSetJobSaved() {
  const queryClient = useQueryClient();
  function setCachedValue(itemId, isSaved) {
    const update = { queryKey: JOBS_KEY, itemId, changes: { isSaved } };
    mergeCachedItem(queryClient, update);
    runAfterFetches(queryClient, JOBS_KEY, () =>
      mergeCachedItem(queryClient, update),
    );
  }
  return useApiMutation({
    sendRequest: (client, { jobId, isSaved }) =>
      isSaved
        ? client.put(`/me/saved-jobs/${jobId}`, {})
        : client.delete(`/me/saved-jobs/${jobId}`),
    // Requests of one scope are sent in order, so the last one determines the stored value.
    scope: { id: 'savedJobs' },
    onMutate: ({ jobId, isSaved }) => setCachedValue(jobId, isSaved),
    onError: (error, { jobId, isSaved }) => setCachedValue(jobId, !isSaved),
    invalidatedKeys: [[...JOB_LIST_KEY, { saved: true }]],
  });
}
