import { ACCOUNT_KEY } from './account';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { useIdempotencyKey } from './idempotency';
import { MENTORS_KEY } from './mentors';

export const BOOKINGS_KEY = ['bookings'];
export const BOOKING_DEPENDENT_KEYS = [BOOKINGS_KEY, MENTORS_KEY];

export function useBookings(group) {
  return usePagedQuery({
    queryKey: [...BOOKINGS_KEY, 'list'],
    path: '/bookings',
    params: { group },
    meta: { isPinned: group === 'upcoming' },
  });
}

export function useBooking(bookingId) {
  return useApiQuery({
    queryKey: [...BOOKINGS_KEY, 'detail', bookingId],
    path: `/bookings/${bookingId}`,
  });
}

export function useCreateBooking() {
  const idempotencyKey = useIdempotencyKey();
  return useApiMutation({
    sendRequest: (client, values) =>
      client.post('/bookings', { ...values, idempotencyKey }),
    invalidatedKeys: [...BOOKING_DEPENDENT_KEYS, ACCOUNT_KEY],
  });
}

export function useCancelBooking(bookingId) {
  return useApiMutation({
    sendRequest: (client, values) =>
      client.post(`/bookings/${bookingId}/cancel`, values),
    invalidatedKeys: BOOKING_DEPENDENT_KEYS,
  });
}
