import { selectLanguage } from '@dandali/common/languages.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useState } from 'react';
import { applyLanguage } from '../locales';
import { useDeviceAdapters } from './DeviceProvider';

const LANGUAGE_STORAGE_KEY = 'dandali:v1:language';
export const DEVICE_LANGUAGE_SETTING = 'device';

const LanguageContext = createContext(null);

function resolveLanguage(setting, locale) {
  return selectLanguage(
    setting === DEVICE_LANGUAGE_SETTING ? locale.getLanguageTags() : [setting],
  );
}

/** Renders `children` once the stored setting has been applied, so that no text shows in another language. */
export function LanguageProvider({ children }) {
  const { locale } = useDeviceAdapters();
  const [setting, setSetting] = useState(null);

  useEffect(() => {
    async function loadSetting() {
      const storedSetting =
        (await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY)) ??
        DEVICE_LANGUAGE_SETTING;
      applyLanguage(resolveLanguage(storedSetting, locale));
      setSetting(storedSetting);
    }
    loadSetting();
  }, [locale]);

  function changeSetting(nextSetting) {
    applyLanguage(resolveLanguage(nextSetting, locale));
    setSetting(nextSetting);
    return AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, nextSetting);
  }

  if (!setting) {
    return null;
  }
  return (
    <LanguageContext value={{ setting, changeSetting }}>
      {children}
    </LanguageContext>
  );
}

/** Returns `{ setting, changeSetting }`. The setting is a language code or DEVICE_LANGUAGE_SETTING. */
export function useLanguageSetting() {
  return useContext(LanguageContext);
}
