import { useQuery } from '@tanstack/react-query';
import { useApi } from './context';

// Android applies no timeout by default. This one allows 5 MB at about 70 kbit/s.
const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;

/** Uploads `file`, a result of a picker adapter. `onProgress` receives a fraction from 0 to 1. */
export function uploadMedia(client, { file, kind, onProgress, signal }) {
  const form = new FormData();
  form.append('fileName', file.name);
  form.append('file', file);
  return client.post('/media', form, {
    params: { kind },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
}

/** Returns the absolute URI of an uploaded image. `variant` is avatar, card, feed or full. */
export function useImageUri(url, variant) {
  return `${useApi().apiUrl}${url}?variant=${variant}`;
}

/** Resolves to the `{ uri, headers }` from which a native view can download a private document. */
export function useDocumentSource(url) {
  const { apiUrl, client, sessionStore } = useApi();
  return useQuery({
    queryKey: ['documentSource', url],
    async queryFn() {
      // Checks access, and refreshes an expired token, which the native view cannot do.
      await client.head(url);
      return {
        uri: apiUrl + url,
        headers: {
          Authorization: `Bearer ${sessionStore.getSession().accessToken}`,
        },
      };
    },
    gcTime: 0,
    staleTime: Infinity,
    meta: { isTransient: true },
  });
}
