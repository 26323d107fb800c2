import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { AppError } from '../api/errors';

const PROGRESS_INTERVAL_MS = 500;
// On Android the library sets no read timeout for a download to a file.
const STALL_TIMEOUT_MS = 60000;

function getCachePath(fileName) {
  return `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
}

async function fetchToPath({ uri, headers }, path, { signal, onProgress }) {
  const task = BlobUtil.config({ path }).fetch('GET', uri, headers);
  const cancelTask = () => task.cancel();
  let stallTimer = setTimeout(cancelTask, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', cancelTask);
  task.progress({ interval: PROGRESS_INTERVAL_MS }, () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(cancelTask, STALL_TIMEOUT_MS);
    // For a chunked response both platforms report 0 bytes written. A failed stat only skips one update.
    BlobUtil.fs.stat(path).then(
      ({ size }) => onProgress(size),
      () => {},
    );
  });
  try {
    return await task;
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Large files that go from the server to a location of the member's choice, through the cache directory. */
export const downloads = {
  /** Resolves with the HTTP status code of `source` (`{ uri, headers }`). `onProgress` receives a byte count. */
  async downloadFile(source, { fileName, ...options }) {
    try {
      const response = await fetchToPath(
        source,
        getCachePath(fileName),
        options,
      );
      return response.info().status;
    } catch (error) {
      throw new AppError({
        code: 'DOWNLOAD_FAILED',
        message: `Download of ${fileName} failed: ${error.message}`,
      });
    }
  },

  /** Opens the system's save dialog for a downloaded file. Resolves with false after a cancellation. */
  async saveFile({ fileName, mimeType }) {
    try {
      const [{ error }] = await saveDocuments({
        sourceUris: [encodeURI(`file://${getCachePath(fileName)}`)],
        fileName,
        mimeType,
        copy: true,
      });
      if (error) {
        throw new Error(error);
      }
      return true;
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return false;
      }
      throw new AppError({
        code: 'FILE_SAVE_FAILED',
        message: `Saving ${fileName} failed: ${error.message}`,
      });
    }
  },

  async deleteFile(fileName) {
    const path = getCachePath(fileName);
    // unlink rejects on Android if the file does not exist.
    if (await BlobUtil.fs.exists(path)) {
      await BlobUtil.fs.unlink(path);
    }
  },
};
