import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from './context';
import { useApiQuery } from './hooks';

const REMINDERS_KEY = ['reminders'];

/** Returns the member's upcoming reminders, or undefined until they are known. */
export function useReminders() {
  const queryClient = useQueryClient();
  // Only socket events fetch: each connection, since changes are not replayed, and each change.
  const { data, refetch } = useApiQuery({
    queryKey: REMINDERS_KEY,
    path: '/me/reminders',
    enabled: false,
  });

  async function fetchReminders() {
    // refetch would reuse a first fetch that is in flight, whose reply may predate the event.
    await queryClient.cancelQueries({ queryKey: REMINDERS_KEY });
    refetch();
  }

  useSocketEvent('connect', fetchReminders);
  useSocketEvent('reminders:changed', fetchReminders);
  return data?.items;
}
