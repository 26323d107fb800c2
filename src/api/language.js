import { useAccountCacheUpdate } from './account';
import { useApiMutation } from './hooks';

export function useSaveAccountLanguage() {
  return useApiMutation({
    sendRequest: (client, language) => client.put('/me/language', { language }),
    onSuccess: useAccountCacheUpdate(),
  });
}
