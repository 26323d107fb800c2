import { useQueryClient } from '@tanstack/react-query';
import { PROFILES_KEY } from './account';
import { BOOKING_DEPENDENT_KEYS } from './bookings';
import { BUSINESSES_KEY } from './businesses';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { useCreateRequest } from './idempotency';
import { ORDER_DEPENDENT_KEYS } from './orders';

const REVIEWS_KEY = ['reviews'];
const TRACK_RECORD_KEY = ['trackRecord'];

/** Every query that embeds a review or a rating. */
export const REVIEW_DEPENDENT_KEYS = [
  REVIEWS_KEY,
  TRACK_RECORD_KEY,
  PROFILES_KEY,
  BUSINESSES_KEY,
  ...ORDER_DEPENDENT_KEYS,
  ...BOOKING_DEPENDENT_KEYS,
];

export function useReviews({ subjectType, subjectId }) {
  return usePagedQuery({
    queryKey: [...REVIEWS_KEY, 'list'],
    path: '/reviews',
    params: { subjectType, subjectId },
  });
}

export function useReview(reviewId) {
  return useApiQuery({
    queryKey: [...REVIEWS_KEY, 'detail', reviewId],
    path: `/reviews/${reviewId}`,
  });
}

export function useCreateReview(purchaseId) {
  const createReview = useCreateRequest('/reviews', { updateMethod: 'PUT' });
  return useApiMutation({
    sendRequest: (client, values) =>
      createReview(client, { ...values, purchaseId }),
    invalidatedKeys: REVIEW_DEPENDENT_KEYS,
  });
}

export function useUpdateReview(reviewId) {
  return useApiMutation({
    sendRequest: (client, values) => client.put(`/reviews/${reviewId}`, values),
    invalidatedKeys: REVIEW_DEPENDENT_KEYS,
  });
}

export function useSaveReply(reviewId) {
  return useApiMutation({
    sendRequest: (client, values) =>
      client.put(`/reviews/${reviewId}/reply`, values),
    invalidatedKeys: REVIEW_DEPENDENT_KEYS,
  });
}

export function useOwnTrackRecord() {
  return useApiQuery({ queryKey: TRACK_RECORD_KEY, path: '/me/track-record' });
}

export function useSetPartVisibility(part) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, isPublic) =>
      client.put(`/me/track-record/${part}`, { isPublic }),
    // Mutations with one scope run in order, so the last reply holds every change.
    scope: { id: 'trackRecord' },
    onSuccess: trackRecord =>
      queryClient.setQueriesData({ queryKey: TRACK_RECORD_KEY }, trackRecord),
    invalidatedKeys: [PROFILES_KEY, TRACK_RECORD_KEY],
  });
}
