import { useApi, useUserId } from './context';
import { useApiMutation, useApiQuery } from './hooks';

const SIGN_OUT_TIMEOUT_MS = 5000;

export function useServerConfig() {
  return useApiQuery({ queryKey: ['config'], path: '/config' });
}

export function useRequestCode() {
  return useApiMutation({
    sendRequest: (client, destination) =>
      client.post('/auth/request-code', destination),
  });
}

export function useVerifyCode() {
  const { sessionStore, getDeviceId } = useApi();
  return useApiMutation({
    sendRequest: async (client, values) =>
      client.post('/auth/verify', { ...values, deviceId: await getDeviceId() }),
    onSuccess: session => sessionStore.setSession(session),
  });
}

export function useSignOutEverywhere() {
  const { sessionStore, eraseDeviceData } = useApi();
  const userId = useUserId();
  return useApiMutation({
    async sendRequest(client) {
      await client.post('/auth/sign-out-all', {});
      await sessionStore.setSession(null);
      await eraseDeviceData(userId);
    },
  });
}

export function useSignOut() {
  const { sessionStore, eraseDeviceData } = useApi();
  return useApiMutation({
    async sendRequest(client) {
      const { userId } = sessionStore.getSession();
      // Sign-out must work offline, for example before handing over a shared phone. The tokens are erased either way.
      await Promise.allSettled([
        client.post('/auth/sign-out', {}, { timeout: SIGN_OUT_TIMEOUT_MS }),
      ]);
      await sessionStore.setSession(null);
      await eraseDeviceData(userId);
    },
  });
}
