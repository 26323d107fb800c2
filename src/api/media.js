import { useQuery } from '@tanstack/react-query';
import { useApi } from './context';

const MIN_UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;
// 64 kbit/s.
const MIN_UPLOAD_BYTES_PER_MS = 8;
const LARGE_FILE_BYTES = 2 * 1024 * 1024;

// Android applies no timeout by default.
function getUploadTimeoutMs(file) {
  const slowestDurationMs = Math.ceil(
    (file.size ?? 0) / MIN_UPLOAD_BYTES_PER_MS,
  );
  return Math.max(MIN_UPLOAD_TIMEOUT_MS, slowestDurationMs);
}

/** Uploads `file`, a result of a picker adapter. `onProgress` receives a fraction from 0 to 1. */
export async function uploadMedia(client, { file, kind, onProgress, signal }) {
  if (file.size > LARGE_FILE_BYTES) {
    // Refreshes an expired access token first. Otherwise the retry after a 401 would send the file twice.
    await client.head('/me', { signal });
  }
  const form = new FormData();
  form.append('fileName', file.name);
  form.append('file', file);
  return client.post('/media', form, {
    params: { kind },
    timeout: getUploadTimeoutMs(file),
    signal,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
}

/** Returns the absolute URI of an uploaded image. `variant` is thumbnail, avatar, tile, card, feed or full. */
export function buildImageUri({ apiUrl }, url, variant) {
  // The URL of a moderated image has a signature in its query string.
  const separator = url.includes('?') ? '&' : '?';
  return `${apiUrl}${url}${separator}variant=${variant}`;
}

export function buildAuthorizationHeaders({ sessionStore }) {
  return { Authorization: `Bearer ${sessionStore.getSession()?.accessToken}` };
}

/** Returns the `{ uri, headers }` with which a native view requests `url` as the member. */
export function buildMediaSource(api, url) {
  return { uri: api.apiUrl + url, headers: buildAuthorizationHeaders(api) };
}

/** Resolves to the `{ uri, headers }` from which a native view can download a private document. */
export function useDocumentSource(url) {
  const api = useApi();
  return useQuery({
    queryKey: ['documentSource', url],
    async queryFn() {
      // Checks access, and refreshes an expired token, which the native view cannot do.
      await api.client.head(url);
      return buildMediaSource(api, url);
    },
    gcTime: 0,
    staleTime: Infinity,
    meta: { isTransient: true },
  });
}
