import { useSocketEvent } from './context';
import { useApiQuery } from './hooks';

/** Returns the member's upcoming reminders, or undefined until they are known. */
export function useReminders() {
  // Only socket events fetch: each connection, since changes are not replayed, and each change.
  const { data, refetch } = useApiQuery({
    queryKey: ['reminders'],
    path: '/me/reminders',
    enabled: false,
  });
  useSocketEvent('connect', () => refetch());
  useSocketEvent('reminders:changed', () => refetch());
  return data?.items;
}
