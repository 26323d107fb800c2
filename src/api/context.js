import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';

export const ApiContext = createContext(null);

/** Returns `{ apiUrl, client, socket, sessionStore, refreshTokens, eraseDeviceData, getDeviceId }`. */
export function useApi() {
  return useContext(ApiContext);
}

export function useSession() {
  const { sessionStore } = useApi();
  return useSyncExternalStore(sessionStore.subscribe, sessionStore.getSession);
}

export function useUserId() {
  const { sessionStore } = useApi();
  return useSyncExternalStore(
    sessionStore.subscribe,
    () => sessionStore.getSession()?.userId,
  );
}

export function useSocketEvent(eventName, listener) {
  const { socket } = useApi();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    function forwardEvent(...args) {
      handleEvent(...args);
    }
    socket.on(eventName, forwardEvent);
    return () => socket.off(eventName, forwardEvent);
  }, [socket, eventName]);
}
