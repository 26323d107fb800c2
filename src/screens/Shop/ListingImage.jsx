import { StyleSheet, View } from 'react-native';
import { Icon, RemoteImage } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { KIND_ICONS } from './listingLabels';

/** The first photo of `listing`, or the icon of its kind. `style` must give the size. */
export function ListingImage({ listing, variant, iconSize, style }) {
  const { colors } = useTheme();
  if (listing.imageUrl) {
    return (
      <RemoteImage url={listing.imageUrl} variant={variant} style={style} />
    );
  }
  return (
    <View
      style={[
        styles.placeholder,
        { backgroundColor: colors.primaryContainer },
        style,
      ]}
    >
      <Icon name={KIND_ICONS[listing.kind]} size={iconSize} color="primary" />
    </View>
  );
}

export function ListingThumbnail({ listing, size = 64 }) {
  return (
    <ListingImage
      listing={listing}
      variant="avatar"
      iconSize={size / 2}
      style={[styles.thumbnail, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  thumbnail: { borderRadius: 10 },
});
