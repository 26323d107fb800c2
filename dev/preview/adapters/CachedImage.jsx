import { useEffect, useState } from 'react';
import { Image } from 'react-native';

// A browser cannot add a header to the request of an image element.
function AuthorizedImage({ uri, authorization, ...props }) {
  const [objectUrl, setObjectUrl] = useState(null);
  useEffect(() => {
    fetch(uri, { headers: { authorization } })
      .then(response => response.blob())
      .then(blob => setObjectUrl(URL.createObjectURL(blob)))
      .catch(() => setObjectUrl(null));
  }, [uri, authorization]);
  return <Image source={objectUrl} {...props} />;
}

export function CachedImage({ uri, headers, label, ...props }) {
  if (headers) {
    return (
      <AuthorizedImage
        uri={uri}
        authorization={headers.Authorization}
        aria-label={label}
        {...props}
      />
    );
  }
  return <Image source={{ uri }} aria-label={label} {...props} />;
}
