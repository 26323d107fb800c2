import { nanoid } from 'nanoid/non-secure';
import { useEffect, useState } from 'react';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';

// The library's errors have no code. Both platforms use this message.
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password.';

// An unfinished download is in a .tmp file. On Android, unlink rejects for whichever file does not exist.
function deleteDownload(cacheFileName) {
  const { fs } = ReactNativeBlobUtil;
  const path = `${fs.dirs.CacheDir}/${cacheFileName}`;
  return Promise.allSettled([fs.unlink(path), fs.unlink(`${path}.tmp`)]);
}

/**
 * Shows the PDF at `source` (`{ uri, headers }`), and `renderProgress(fraction)` while it downloads.
 * Calls `onLoad(pageCount)`, `onPageChange(pageNumber)` and `onError({ isPasswordRequired })`.
 */
export function PdfView({
  source,
  renderProgress,
  onLoad,
  onPageChange,
  onError,
  style,
}) {
  const [cacheFileName] = useState(() => `${nanoid()}.pdf`);

  // The library leaves its download in the cache directory, and the documents are private.
  useEffect(
    () => () => {
      deleteDownload(cacheFileName);
    },
    [cacheFileName],
  );

  // trustAllCerts defaults to true, which skips TLS verification and breaks downloads on Android.
  return (
    <Pdf
      source={{ ...source, cacheFileName }}
      trustAllCerts={false}
      // The fraction is negative when the response has no Content-Length.
      renderActivityIndicator={fraction =>
        renderProgress(Math.max(fraction, 0))
      }
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={pageNumber => onPageChange(pageNumber)}
      onError={({ message }) =>
        onError({ isPasswordRequired: message === PASSWORD_ERROR_MESSAGE })
      }
      style={style}
    />
  );
}
