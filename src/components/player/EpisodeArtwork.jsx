import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from '../content/Icon';
import { RemoteImage } from '../content/RemoteImage';
import { Column } from '../layout/Flex';

const MAX_THUMBNAIL_SIZE = 96;

/** The square cover of a podcast, or a placeholder if it has none. */
export function EpisodeArtwork({ url, size }) {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: Math.min(size / 5, 14),
  };
  if (url) {
    return (
      <RemoteImage
        url={url}
        variant={size > MAX_THUMBNAIL_SIZE ? 'card' : 'avatar'}
        style={shape}
      />
    );
  }
  return (
    <Column
      align="center"
      justify="center"
      style={[shape, { backgroundColor: colors.warningContainer }]}
    >
      <Icon name="podcast" size={size / 2} color="warning" />
    </Column>
  );
}
