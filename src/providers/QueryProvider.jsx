import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { createCachePersister } from '../api/cachePersister';
import { useApi, useUserId } from '../api/context';
import { createQueryClient } from '../api/queryClient';

const DEHYDRATE_OPTIONS = {
  // The default would drop a query whose latest refetch failed, which is the data needed offline.
  shouldDehydrateQuery: ({ state, meta }) =>
    state.data !== undefined &&
    state.error?.statusCode !== 404 &&
    !meta?.isTransient,
};

function AccountQueryProvider({ userId, children }) {
  const { sessionStore } = useApi();
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() =>
    createCachePersister(userId ?? 'signedOut'),
  );

  useEffect(
    () => () => {
      persister.cancelWrite();
      if (sessionStore.getSession()?.userId !== userId) {
        persister.removeClient();
      }
    },
    [persister, sessionStore, userId],
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{ persister, dehydrateOptions: DEHYDRATE_OPTIONS }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

/** Gives each account its own persisted query cache, and erases it when the session ends. */
export function QueryProvider({ children }) {
  const userId = useUserId();
  return (
    <AccountQueryProvider key={userId} userId={userId}>
      {children}
    </AccountQueryProvider>
  );
}
