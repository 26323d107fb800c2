import { parseLinkUrl } from '@dandali/common/links.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useDeviceAdapters } from './DeviceProvider';

// The link is stored, because a phone with little memory ends the app while the member reads their sign-in code.
const STORAGE_KEY = 'dandali:v1:pendingLink';

const LinkContext = createContext(null);

/** Holds the latest link that the app received until its screen can be opened, which requires a session. */
export function LinkProvider({ apiUrl, children }) {
  const { links } = useDeviceAdapters();
  const [pendingLink, setPendingLink] = useState(null);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(storedJson =>
      setPendingLink(receivedLink => receivedLink ?? JSON.parse(storedJson)),
    );
    return links.subscribe(url => {
      const link = parseLinkUrl(url, apiUrl);
      if (link) {
        AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(link));
        setPendingLink(link);
      }
    });
  }, [apiUrl, links]);

  const clearPendingLink = useCallback(() => {
    AsyncStorage.removeItem(STORAGE_KEY);
    setPendingLink(null);
  }, []);

  const value = useMemo(
    () => ({ pendingLink, clearPendingLink }),
    [pendingLink, clearPendingLink],
  );
  return <LinkContext value={value}>{children}</LinkContext>;
}

/** Returns `{ pendingLink, clearPendingLink }`. `pendingLink` is `{ type, id }` or null. */
export function usePendingLink() {
  return useContext(LinkContext);
}
