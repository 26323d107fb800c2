import axios from 'axios';
import i18next from 'i18next';
import { convertAxiosError } from './errors';

const REQUEST_TIMEOUT_MS = 20000;

/**
 * Returns `client`, an axios instance whose methods resolve with the response body or reject with an
 * AppError, and `refreshTokens`. Only a 401 from the refresh route ends the session.
 */
export function createApiClient({ apiUrl, sessionStore, eraseDeviceData }) {
  const defaults = {
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
  };
  const client = axios.create(defaults);
  let pendingRefresh = null;

  async function exchangeRefreshToken() {
    const { refreshToken, userId } = sessionStore.getSession() ?? {};
    const response = await axios.post(
      '/auth/refresh',
      { refreshToken, userId },
      {
        ...defaults,
        validateStatus: status => status === 200 || status === 401,
      },
    );
    // The member may have signed out, or into another account, while the request was in flight.
    if (sessionStore.getSession()?.refreshToken !== refreshToken) {
      return false;
    }
    if (response.status === 401) {
      await sessionStore.setSession(null);
      if (response.data.code === 'ACCOUNT_DELETED') {
        await eraseDeviceData(userId);
      }
      return false;
    }
    await sessionStore.updateSession(response.data);
    return true;
  }

  /** Resolves with true if the session continues. Concurrent callers share one request. */
  function refreshTokens() {
    pendingRefresh ??= exchangeRefreshToken()
      .catch(error => Promise.reject(convertAxiosError(error)))
      .finally(() => {
        pendingRefresh = null;
      });
    return pendingRefresh;
  }

  function canRetryAfterRefresh({ response, config }) {
    const session = sessionStore.getSession();
    return (
      response?.status === 401 &&
      !config.isRetry &&
      session !== null &&
      session.userId === config.userId
    );
  }

  client.interceptors.request.use(config => {
    const session = sessionStore.getSession();
    if (session) {
      config.headers.set('Authorization', `Bearer ${session.accessToken}`);
    }
    config.headers.set('Accept-Language', i18next.language);
    return { ...config, userId: session?.userId };
  });

  client.interceptors.response.use(
    response => response.data,
    async error => {
      if (canRetryAfterRefresh(error) && (await refreshTokens())) {
        return client.request({ ...error.config, isRetry: true });
      }
      throw convertAxiosError(error);
    },
  );

  return { client, refreshTokens };
}
