import { Image } from 'react-native';

export function CachedImage({ uri, resizeMode, label, style }) {
  return (
    <Image
      source={{ uri }}
      resizeMode={resizeMode}
      aria-label={label}
      style={style}
    />
  );
}
