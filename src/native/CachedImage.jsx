import FastImage from '@d11/react-native-fast-image';

/** FastImage caches by URI on disk, so a picture is downloaded once and shows offline. */
export function CachedImage({
  uri,
  headers,
  resizeMode,
  label,
  onError,
  style,
}) {
  return (
    <FastImage
      source={{ uri, headers }}
      onError={onError}
      resizeMode={resizeMode}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      style={style}
    />
  );
}
