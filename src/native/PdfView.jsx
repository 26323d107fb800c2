import { nanoid } from 'nanoid/non-secure';
import { useEffect, useState } from 'react';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';

/** Shows the PDF at `source` (`{ uri, headers }`). */
export function PdfView({ source, onError, style }) {
  const [cacheFileName] = useState(() => `${nanoid()}.pdf`);

  // The library leaves its download in the cache directory, and the documents are private.
  useEffect(
    () => () => {
      ReactNativeBlobUtil.fs.unlink(
        `${ReactNativeBlobUtil.fs.dirs.CacheDir}/${cacheFileName}`,
      );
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
