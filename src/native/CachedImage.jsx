import FastImage from '@d11/react-native-fast-image';

/** FastImage caches by URI on disk, so a picture is downloaded once and shows offline. */
export function CachedImage({ uri, resizeMode, label, style }) {
  return (
    <FastImage
      source={{ uri }}
      resizeMode={resizeMode}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      style={style}
    />
  );
}
