import { nanoid } from 'nanoid/non-secure';
import { useEffect, useState } from 'react';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';

// An unfinished download is in a .tmp file. On Android, unlink rejects for whichever file does not exist.
function deleteDownload(cacheFileName) {
  const { fs } = ReactNativeBlobUtil;
  const path = `${fs.dirs.CacheDir}/${cacheFileName}`;
  return Promise.allSettled([fs.unlink(path), fs.unlink(`${path}.tmp`)]);
}

/** Shows the PDF at `source` (`{ uri, headers }`). */
export function PdfView({ source, onError, style }) {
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
      onError={onError}
      style={style}
    />
  );
}
