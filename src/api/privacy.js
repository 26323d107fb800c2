import i18next from 'i18next';
import { useApi } from './context';
import { EXPORT_FILE } from './deviceData';
import { AppError } from './errors';
import { useApiMutation, useApiQuery } from './hooks';
import { buildMediaSource } from './media';
import { WALLET_KEY } from './wallet';

export function useExportSummary() {
  return useApiQuery({
    queryKey: ['exportSummary'],
    path: '/me/export/summary',
    staleTime: 0,
  });
}

/** Downloads the archive through the `downloads` adapter. `options` are its `signal` and `onProgress`. */
export async function downloadExport(
  api,
  downloads,
  { includesFiles, ...options },
) {
  // Refreshes an expired access token, which the adapter cannot do.
  await api.client.head('/me', { signal: options.signal });
  const { uri, headers } = buildMediaSource(
    api,
    `/me/export?includesFiles=${includesFiles}`,
  );
  const statusCode = await downloads.downloadFile(
    { uri, headers: { ...headers, 'Accept-Language': i18next.language } },
    { fileName: EXPORT_FILE.fileName, ...options },
  );
  if (statusCode !== 200) {
    throw new AppError({
      code: statusCode === 429 ? 'RATE_LIMITED' : 'INTERNAL_ERROR',
      message: `GET /me/export returned status ${statusCode}`,
      statusCode,
    });
  }
}

/** The key is under WALLET_KEY, so that a withdrawal or a payout refreshes the preview. */
export function useDeletionPreview() {
  return useApiQuery({
    queryKey: [...WALLET_KEY, 'deletionPreview'],
    path: '/me/deletion-preview',
    staleTime: 0,
  });
}

export function useDeleteAccount() {
  const { sessionStore, refreshTokens, eraseDeviceData } = useApi();

  async function hasSessionEnded() {
    return sessionStore.getSession() === null || !(await refreshTokens());
  }

  return useApiMutation({
    async sendRequest(client, { shouldErasePosts }) {
      const { userId } = sessionStore.getSession();
      try {
        await client.delete('/me', { params: { shouldErasePosts } });
      } catch (error) {
        const isLostReply = !error.statusCode && (await hasSessionEnded());
        if (!isLostReply) {
          throw error;
        }
      }
      await sessionStore.setSession(null);
      await eraseDeviceData(userId);
    },
  });
}
