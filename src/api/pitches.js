import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import {
  useAppendRequest,
  useCreateRequest,
  useIdempotencyKey,
} from './idempotency';

export const PITCHES_KEY = ['pitches'];

function usePitchMutation(sendRequest) {
  return useApiMutation({ sendRequest, invalidatedKeys: [PITCHES_KEY] });
}

export function usePitches(filters) {
  return usePagedQuery({
    queryKey: [...PITCHES_KEY, 'list'],
    path: '/pitches',
    params: filters,
  });
}

export function usePitch(pitchId) {
  return useApiQuery({
    queryKey: [...PITCHES_KEY, 'detail', pitchId],
    path: `/pitches/${pitchId}`,
  });
}

export function useOwnPitches() {
  return usePagedQuery({
    queryKey: [...PITCHES_KEY, 'own'],
    path: '/me/pitches',
  });
}

export function useCreatePitch() {
  return usePitchMutation(useCreateRequest('/pitches'));
}

export function useUpdatePitch(pitchId) {
  return usePitchMutation((client, changes) =>
    client.patch(`/pitches/${pitchId}`, changes),
  );
}

export function usePublishPitch(pitchId) {
  return usePitchMutation(client =>
    client.post(`/pitches/${pitchId}/publish`, {}),
  );
}

export function useCancelPitch(pitchId) {
  return usePitchMutation(client =>
    client.post(`/pitches/${pitchId}/cancel`, {}),
  );
}

export function useDeletePitch(pitchId) {
  return usePitchMutation(client => client.delete(`/pitches/${pitchId}`));
}

export function usePitchUpdates(pitchId) {
  return usePagedQuery({
    queryKey: [...PITCHES_KEY, 'updates', pitchId],
    path: `/pitches/${pitchId}/updates`,
  });
}

export function useCreatePitchUpdate(pitchId) {
  return usePitchMutation(useAppendRequest(`/pitches/${pitchId}/updates`));
}

export function useDeletePitchUpdate() {
  return usePitchMutation((client, updateId) =>
    client.delete(`/pitch-updates/${updateId}`),
  );
}

export function useReceivedBackings(pitchId) {
  return usePagedQuery({
    queryKey: [...PITCHES_KEY, 'backers', pitchId],
    path: `/pitches/${pitchId}/backings`,
  });
}

export function useOwnBackings() {
  return usePagedQuery({
    queryKey: [...PITCHES_KEY, 'backings'],
    path: '/me/backings',
  });
}

export function useBacking(backingId) {
  return useApiQuery({
    queryKey: [...PITCHES_KEY, 'backing', backingId],
    path: `/backings/${backingId}`,
  });
}

export function useCreateBacking(pitchId) {
  const formKey = useIdempotencyKey();
  // The key includes the amount, so that a retry with another amount never returns the earlier backing.
  return usePitchMutation((client, { amountMinor, currency }) =>
    client.post(`/pitches/${pitchId}/backings`, {
      amountMinor,
      currency,
      idempotencyKey: `${formKey}-${currency}-${amountMinor}`,
    }),
  );
}
