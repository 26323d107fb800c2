import { useEffect, useState } from 'react';
import { createApiClient } from '../api/client';
import { ApiContext } from '../api/context';
import { loadSessionStore } from '../api/sessionStore';
import { createSocket } from '../api/socket';
import { QueryProvider } from './QueryProvider';

async function createApi(apiUrl) {
  const options = { apiUrl, sessionStore: await loadSessionStore() };
  return {
    ...options,
    ...createApiClient(options),
    socket: createSocket(options),
  };
}

/** Renders `children` once the stored session has been read, which needs no network. */
export function SessionProvider({ apiUrl, children }) {
  const [api, setApi] = useState(null);

  useEffect(() => {
    createApi(apiUrl).then(setApi);
  }, [apiUrl]);

  if (!api) {
    return null;
  }
  return (
    <ApiContext value={api}>
      <QueryProvider>{children}</QueryProvider>
    </ApiContext>
  );
}
