import { getInitials } from '@dandali/common/text.js';
import { StyleSheet, View } from 'react-native';
import { MONOGRAM_COLORS } from '../../assets/theme';
import { usePreferences } from '../../providers/PreferencesProvider';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

// The data saver shows initials up to this size, because the avatars of a list cost more than its text.
const MAX_LIST_PORTRAIT_SIZE = 40;

function getMonogramColor(name) {
  const checksum = Array.from(name).reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 9973,
    0,
  );
  return MONOGRAM_COLORS[checksum % MONOGRAM_COLORS.length];
}

function Portrait({ name, url, size, borderRadius }) {
  const shape = { width: size, height: size, borderRadius };
  const { isDataSaverOn } = usePreferences();
  const isPhotoSkipped = isDataSaverOn && size <= MAX_LIST_PORTRAIT_SIZE;
  if (url && !isPhotoSkipped) {
    return <RemoteImage url={url} variant="avatar" style={shape} />;
  }
  return (
    <View
      aria-hidden
      style={[
        styles.monogram,
        shape,
        { backgroundColor: getMonogramColor(name) },
      ]}
    >
      <Text
        variant="title"
        color="onHero"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** A member's round photo, or their initials. */
export function Avatar({ name, url, size = 40 }) {
  return <Portrait name={name} url={url} size={size} borderRadius={size / 2} />;
}

/** An organisation's square logo, or its initials. */
export function CompanyLogo({ name, url, size = 46 }) {
  return <Portrait name={name} url={url} size={size} borderRadius={size / 4} />;
}

const styles = StyleSheet.create({
  monogram: { alignItems: 'center', justifyContent: 'center' },
});
