import { useImageUri } from '../../api/media';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';

/** An uploaded image. `style` must give its size, so that the layout does not shift when it loads. */
export function RemoteImage({
  url,
  variant,
  resizeMode = 'cover',
  label,
  style,
}) {
  const { CachedImage } = useDeviceAdapters();
  const { colors } = useTheme();
  const uri = useImageUri(url, variant);
  return (
    <CachedImage
      uri={uri}
      resizeMode={resizeMode}
      label={label}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
    />
  );
}
