import { useImageUri } from '../../api/media';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { usePreferences } from '../../providers/PreferencesProvider';
import { useTheme } from '../../providers/ThemeProvider';

// `full` has no replacement, because it loads only when the member zooms.
const DATA_SAVER_VARIANTS = { avatar: 'thumbnail', card: 'tile', feed: 'card' };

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
  const { isDataSaverOn } = usePreferences();
  const smallerVariant = DATA_SAVER_VARIANTS[variant] ?? variant;
  const uri = useImageUri(url, isDataSaverOn ? smallerVariant : variant);
  return (
    <CachedImage
      uri={uri}
      resizeMode={resizeMode}
      label={label}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
    />
  );
}
