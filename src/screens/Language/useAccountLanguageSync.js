import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { useSaveAccountLanguage } from '../../api/language';
import { useIsOnline } from '../../providers/DeviceProvider';

/** Stores the app's language on the account, for emails. A change made offline is sent on reconnection. */
export function useAccountLanguageSync() {
  const { language } = useTranslation().i18n;
  const accountLanguage = useAccount().data?.language;
  const isOnline = useIsOnline();
  const { mutate: saveLanguage } = useSaveAccountLanguage();

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) {
      saveLanguage(language);
    }
  }, [isOnline, accountLanguage, language, saveLanguage]);
}
