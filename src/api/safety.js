import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { invalidateQueries } from './invalidation';

// The empty key matches every query. A change of visibility can affect any list or detail.
export const ALL_QUERIES_KEY = [];

export function useCreateReport() {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, values) => client.post('/reports', values),
    onSuccess(report) {
      if (report.hasHiddenTarget) {
        invalidateQueries(queryClient, { queryKey: ALL_QUERIES_KEY });
      }
    },
  });
}

export function useContentReview({ targetType, targetId }) {
  return useApiQuery({
    queryKey: ['contentReview', targetType, targetId],
    path: `/me/moderation/${targetType}/${targetId}`,
  });
}

export function useBlockedMembers() {
  return usePagedQuery({ queryKey: ['blocks'], path: '/me/blocks' });
}

export function useBlockMember() {
  return useApiMutation({
    sendRequest: (client, userId) => client.put(`/me/blocks/${userId}`, {}),
    invalidatedKeys: [ALL_QUERIES_KEY],
  });
}

export function useUnblockMember() {
  return useApiMutation({
    sendRequest: (client, userId) => client.delete(`/me/blocks/${userId}`),
    invalidatedKeys: [ALL_QUERIES_KEY],
  });
}
