import { useState } from 'react';
import { useApi } from '../../api/context';
import { buildAuthorizationHeaders, buildImageUri } from '../../api/media';
import { useDeviceAdapters, useIsOnline } from '../../providers/DeviceProvider';
import { usePreferences } from '../../providers/PreferencesProvider';
import { useTheme } from '../../providers/ThemeProvider';

// `full` has no replacement, because it loads only when the member zooms.
const DATA_SAVER_VARIANTS = { avatar: 'thumbnail', card: 'tile', feed: 'card' };

/**
 * An uploaded image. `style` must give its size, so that the layout does not shift when it loads.
 * A failed load is retried once, and again whenever the network returns.
 */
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
  const api = useApi();
  const isOnline = useIsOnline();
  // Holds the URI instead of a flag, so that a recycled list row starts without a failure.
  const [failedUri, setFailedUri] = useState(null);
  const smallerVariant = DATA_SAVER_VARIANTS[variant] ?? variant;
  const uri = buildImageUri(api, url, isDataSaverOn ? smallerVariant : variant);
  // The retry has the access token, which the image of a hidden item needs.
  const isRetry = failedUri === uri && isOnline;
  return (
    <CachedImage
      key={isRetry ? 'retry' : 'initial'}
      uri={uri}
      headers={isRetry ? buildAuthorizationHeaders(api) : undefined}
      onError={() => setFailedUri(uri)}
      resizeMode={resizeMode}
      label={label}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
    />
  );
}
