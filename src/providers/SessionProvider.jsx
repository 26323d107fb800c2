import { useEffect, useState } from 'react';
import { createApiClient } from '../api/client';
import { ApiContext } from '../api/context';
import { eraseDeviceData } from '../api/deviceData';
import { loadSessionStore } from '../api/sessionStore';
import { createSocket } from '../api/socket';
import { useDeviceAdapters } from './DeviceProvider';
import { QueryProvider } from './QueryProvider';

async function createApi(apiUrl, deviceAdapters) {
  const options = {
    apiUrl,
    sessionStore: await loadSessionStore(),
    eraseDeviceData: userId => eraseDeviceData(deviceAdapters, userId),
  };
  return {
    ...options,
    ...createApiClient(options),
    socket: createSocket(options),
    getDeviceId: deviceAdapters.getDeviceId,
  };
}

/** Renders `children` once the stored session has been read, which needs no network. */
export function SessionProvider({ apiUrl, children }) {
  const deviceAdapters = useDeviceAdapters();
  const [api, setApi] = useState(null);

  useEffect(() => {
    createApi(apiUrl, deviceAdapters).then(setApi);
  }, [apiUrl, deviceAdapters]);

  if (!api) {
    return null;
  }
  return (
    <ApiContext value={api}>
      <QueryProvider>{children}</QueryProvider>
    </ApiContext>
  );
}
