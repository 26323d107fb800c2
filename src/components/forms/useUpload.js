import {
  getMaxUploadMegabytes,
  MAX_UPLOAD_BYTES,
} from '@dandali/common/media.js';
import { useEffect, useRef, useState } from 'react';
import { useApi } from '../../api/context';
import { AppError } from '../../api/errors';
import { uploadMedia } from '../../api/media';
import { useParentForm } from './Form';

// Rejects an oversized file before the upload, so that it uses no mobile data.
function assertFileSize(file, kind) {
  if (file.size > MAX_UPLOAD_BYTES[kind]) {
    throw new AppError({
      code: 'FILE_TOO_LARGE',
      message: `file.size ${file.size} exceeds ${MAX_UPLOAD_BYTES[kind]}`,
      details: { maxMegabytes: getMaxUploadMegabytes(kind) },
    });
  }
}

/**
 * Uploads one file of `kind` for a field. `upload` is null when idle, and otherwise `{ file, progress, error }`.
 * The parent form cannot be submitted until the upload succeeds or is cancelled.
 */
export function useUpload({ kind, onUploaded }) {
  const { client } = useApi();
  const { setPendingUploadCount } = useParentForm();
  const [upload, setUpload] = useState(null);
  const abortControllerRef = useRef(null);
  const isPending = upload !== null;

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    setPendingUploadCount(count => count + 1);
    return () => setPendingUploadCount(count => count - 1);
  }, [isPending, setPendingUploadCount]);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startUpload(file) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setUpload({ file, progress: 0 });
    try {
      assertFileSize(file, kind);
      const media = await uploadMedia(client, {
        file,
        kind,
        signal,
        onProgress: progress =>
          setUpload(current => current && { ...current, progress }),
      });
      setUpload(null);
      onUploaded(media);
    } catch (error) {
      if (!signal.aborted) {
        setUpload({ file, error });
      }
    }
  }

  function cancelUpload() {
    abortControllerRef.current.abort();
    setUpload(null);
  }

  return { upload, startUpload, cancelUpload };
}
