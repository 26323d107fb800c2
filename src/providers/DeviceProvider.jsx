import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

const DeviceContext = createContext(null);

/** Provides the device adapters, and reports connectivity and foreground state to React Query. */
export function DeviceProvider({ deviceAdapters, children }) {
  useEffect(
    () =>
      deviceAdapters.connectivity.subscribe(isOnline =>
        onlineManager.setOnline(isOnline),
      ),
    [deviceAdapters],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <DeviceContext value={deviceAdapters}>{children}</DeviceContext>;
}

export function useDeviceAdapters() {
  return useContext(DeviceContext);
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}
