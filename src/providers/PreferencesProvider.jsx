import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';

const PREFERENCES_STORAGE_KEY = 'dandali:v1:preferences';
const DEFAULT_PREFERENCES = { appearance: 'system', isDataSaverOn: false };

const PreferencesContext = createContext(null);

/** Renders `children` once the device's preferences have been read, so that no image loads before the data saver applies. */
export function PreferencesProvider({ children }) {
  const [preferences, setPreferences] = useState(null);

  useEffect(() => {
    AsyncStorage.getItem(PREFERENCES_STORAGE_KEY).then(json =>
      setPreferences({ ...DEFAULT_PREFERENCES, ...JSON.parse(json) }),
    );
  }, []);

  const value = useMemo(
    () => ({
      ...preferences,
      updatePreferences(changes) {
        const nextPreferences = { ...preferences, ...changes };
        setPreferences(nextPreferences);
        return AsyncStorage.setItem(
          PREFERENCES_STORAGE_KEY,
          JSON.stringify(nextPreferences),
        );
      },
    }),
    [preferences],
  );

  return preferences ? (
    <PreferencesContext value={value}>{children}</PreferencesContext>
  ) : null;
}

/** Returns `{ appearance, isDataSaverOn, updatePreferences }`. `appearance` is "system", "light" or "dark". */
export function usePreferences() {
  return useContext(PreferencesContext);
}
