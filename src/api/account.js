import { useQueryClient } from '@tanstack/react-query';
import { BUSINESSES_KEY } from './businesses';
import { useApi } from './context';
import { useApiMutation, useApiQuery } from './hooks';
import { restartFetches } from './invalidation';
import { JOBS_KEY } from './jobs';
import { LISTINGS_KEY } from './listings';
import { MENTORS_KEY } from './mentors';
import { PROGRAMMES_KEY } from './programmes';

export const ACCOUNT_KEY = ['account'];
export const PROFILES_KEY = ['profiles'];

/** The signed-in member. Socket events keep it current, so mounting a screen does not refetch it. */
export function useAccount() {
  return useApiQuery({
    queryKey: ACCOUNT_KEY,
    path: '/me',
    staleTime: Infinity,
    meta: { isPinned: true },
  });
}

/** Returns a function that merges its argument into the cached account. */
export function useAccountCacheUpdate() {
  const queryClient = useQueryClient();
  return changes => {
    queryClient.setQueriesData(
      { queryKey: ACCOUNT_KEY },
      account => account && { ...account, ...changes },
    );
    restartFetches(queryClient, ACCOUNT_KEY);
  };
}

export function useProfile(userId) {
  return useApiQuery({
    queryKey: [...PROFILES_KEY, userId],
    path: `/users/${userId}`,
  });
}

export function useCompleteProfile() {
  const { sessionStore } = useApi();
  return useApiMutation({
    sendRequest: (client, values) => client.patch('/me', values),
    onSuccess: () => sessionStore.updateSession({ isProfileComplete: true }),
  });
}

export function useUpdateProfile() {
  return useApiMutation({
    sendRequest: (client, changes) => client.patch('/me', changes),
    onSuccess: useAccountCacheUpdate(),
    invalidatedKeys: [PROFILES_KEY, JOBS_KEY],
  });
}

export function useEnableRole() {
  return useApiMutation({
    sendRequest: (client, role) => client.put(`/me/roles/${role}`, {}),
    onSuccess: useAccountCacheUpdate(),
  });
}

export function useDisableRole() {
  return useApiMutation({
    sendRequest: (client, role) => client.delete(`/me/roles/${role}`),
    onSuccess: useAccountCacheUpdate(),
    invalidatedKeys: [
      BUSINESSES_KEY,
      JOBS_KEY,
      LISTINGS_KEY,
      MENTORS_KEY,
      PROFILES_KEY,
      PROGRAMMES_KEY,
    ],
  });
}
