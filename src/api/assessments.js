import { useQueryClient } from '@tanstack/react-query';
import { PROFILES_KEY } from './account';
import { updateCachedItem } from './cachedItems';
import { useApiMutation, useApiQuery } from './hooks';
import { invalidateQueries } from './invalidation';
import { JOB_DETAILS_KEY } from './jobs';

export const ASSESSMENTS_KEY = ['assessments'];
export const ATTEMPTS_KEY = ['assessmentAttempts'];
/** The queries that show the member's badges. */
export const BADGE_DEPENDENT_KEYS = [
  ASSESSMENTS_KEY,
  PROFILES_KEY,
  JOB_DETAILS_KEY,
];

export function useAssessments(options) {
  return useApiQuery({
    queryKey: ASSESSMENTS_KEY,
    path: '/assessments',
    ...options,
  });
}

export function useAssessment(track) {
  return useAssessments({
    select: ({ items }) => items.find(item => item.track === track),
  });
}

/** It is fetched on each visit and never stored, because a cached `remainingMs` or answer would be wrong. */
export function useAttempt(attemptId) {
  return useApiQuery({
    queryKey: [...ATTEMPTS_KEY, attemptId],
    path: `/assessment-attempts/${attemptId}`,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useStartAttempt() {
  return useApiMutation({
    sendRequest: (client, track) =>
      client.post(`/assessments/${track}/attempts`, {}),
    invalidatedKeys: [ASSESSMENTS_KEY],
  });
}

/** Each request holds all the answers, so it also saves those of an earlier request that failed. */
export function useSaveAnswers(attemptId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, answers) =>
      client.patch(`/assessment-attempts/${attemptId}`, { answers }),
    scope: { id: attemptId },
    onError(error) {
      if (error.code === 'ATTEMPT_ENDED') {
        invalidateQueries(queryClient, { queryKey: ATTEMPTS_KEY });
      }
    },
  });
}

export function useSubmitAttempt(attemptId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, answers) =>
      client.post(`/assessment-attempts/${attemptId}/submit`, { answers }),
    onSuccess: attempt =>
      updateCachedItem(queryClient, {
        queryKey: ATTEMPTS_KEY,
        itemId: attemptId,
        changes: attempt,
      }),
  });
}
