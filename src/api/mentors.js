import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';

export const MENTORS_KEY = ['mentors'];

export function useMentors(filters) {
  return usePagedQuery({
    queryKey: [...MENTORS_KEY, 'list'],
    path: '/mentors',
    params: filters,
  });
}

export function useMentor(mentorId) {
  return useApiQuery({
    queryKey: [...MENTORS_KEY, 'detail', mentorId],
    path: `/mentors/${mentorId}`,
  });
}

export function useOwnMentorProfile() {
  return useApiQuery({
    queryKey: [...MENTORS_KEY, 'own'],
    path: '/me/mentor-profile',
  });
}

export function useUpdateMentorProfile() {
  return useApiMutation({
    sendRequest: (client, values) => client.put('/me/mentor-profile', values),
    invalidatedKeys: [MENTORS_KEY],
  });
}

export function useTimeZones({ isEnabled }) {
  return useApiQuery({
    queryKey: ['timeZones'],
    path: '/time-zones',
    enabled: isEnabled,
    staleTime: Infinity,
  });
}
