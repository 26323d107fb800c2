// Hooks that job applications and programme applications share. A `resource` describes one of the two:
// its `queryKey` and `path`, the `parentPath` of its jobs or programmes, and `ownParentsKey`, the reviewer's list of them.
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { updateCachedItem } from './cachedItems';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { invalidateQueries } from './invalidation';

function getDetailKey(resource, applicationId) {
  return [...resource.queryKey, 'detail', applicationId];
}

function getApplicantsKey(resource) {
  return [...resource.queryKey, 'applicants'];
}

export function useOwnApplications(resource, group) {
  return usePagedQuery({
    queryKey: [...resource.queryKey, 'own'],
    path: resource.path,
    params: { group },
    meta: { isPinned: true },
  });
}

export function useApplication(resource, applicationId) {
  return useApiQuery({
    queryKey: getDetailKey(resource, applicationId),
    path: `${resource.path}/${applicationId}`,
  });
}

export function useApplicants(resource, parentId, filters) {
  return usePagedQuery({
    queryKey: [...getApplicantsKey(resource), parentId],
    path: `${resource.parentPath}/${parentId}/applications`,
    params: filters,
    // The list reloads once when the reviewer returns to it, not after each decision made above it.
    subscribed: useIsFocused(),
  });
}

/** Merges the reply of `sendRequest` into the cached application, which saves fetching it again. */
function useApplicationUpdate(resource, applicationId, sendRequest) {
  const queryClient = useQueryClient();
  const queryKey = getDetailKey(resource, applicationId);
  return useApiMutation({
    sendRequest,
    scope: { id: applicationId },
    onSuccess: changes =>
      updateCachedItem(queryClient, {
        queryKey,
        itemId: applicationId,
        changes,
      }),
    onError() {
      invalidateQueries(queryClient, { queryKey });
    },
    invalidatedKeys: [getApplicantsKey(resource), resource.ownParentsKey],
  });
}

export function useDecideApplication(resource, applicationId) {
  return useApplicationUpdate(resource, applicationId, (client, status) =>
    client.patch(`${resource.path}/${applicationId}`, { status }),
  );
}

export function useSavePrivateNote(resource, applicationId) {
  return useApplicationUpdate(resource, applicationId, (client, values) =>
    client.put(`${resource.path}/${applicationId}/private-note`, values),
  );
}

export function useDecideApplications(resource) {
  return useApiMutation({
    sendRequest: (client, { applicationIds, status }) =>
      client.patch(resource.path, { applicationIds, status }),
    invalidatedKeys: [resource.queryKey, resource.ownParentsKey],
  });
}
