import { useIsFocused } from '@react-navigation/native';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { useCreateRequest } from './idempotency';

export const PROGRAMMES_KEY = ['programmes'];
const OWN_PROGRAMMES_KEY = [...PROGRAMMES_KEY, 'own'];
const PROGRAMME_APPLICATIONS_KEY = ['programmeApplications'];
/** Programmes carry the viewer's application status and the applicant counts. */
export const PROGRAMME_APPLICATION_DEPENDENT_KEYS = [
  PROGRAMME_APPLICATIONS_KEY,
  PROGRAMMES_KEY,
];

export const PROGRAMME_APPLICATION_RESOURCE = {
  queryKey: PROGRAMME_APPLICATIONS_KEY,
  path: '/programme-applications',
  parentPath: '/programmes',
  ownParentsKey: OWN_PROGRAMMES_KEY,
};

export function useProgrammes(filters) {
  return usePagedQuery({
    queryKey: [...PROGRAMMES_KEY, 'list'],
    path: '/programmes',
    params: filters,
  });
}

export function useProgramme(programmeId) {
  return useApiQuery({
    queryKey: [...PROGRAMMES_KEY, 'detail', programmeId],
    path: `/programmes/${programmeId}`,
  });
}

export function useOwnProgrammes() {
  return usePagedQuery({
    queryKey: OWN_PROGRAMMES_KEY,
    path: '/me/programmes',
    subscribed: useIsFocused(),
  });
}

/** Updates the programme with `programmeId`, or creates one if it is undefined. */
export function useSaveProgramme(programmeId) {
  const createProgramme = useCreateRequest('/programmes');
  return useApiMutation({
    sendRequest: (client, values) =>
      programmeId
        ? client.patch(`/programmes/${programmeId}`, values)
        : createProgramme(client, values),
    invalidatedKeys: [PROGRAMMES_KEY],
  });
}

export function useCreateProgrammeApplication(programmeId) {
  return useApiMutation({
    sendRequest: (client, values) =>
      client.post(`/programmes/${programmeId}/applications`, values),
    invalidatedKeys: PROGRAMME_APPLICATION_DEPENDENT_KEYS,
  });
}
