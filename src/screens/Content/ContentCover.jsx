import { StyleSheet } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { RemoteImage } from '../../components';

export function ContentCover({ url }) {
  return url ? (
    <RemoteImage url={url} variant="feed" style={styles.cover} />
  ) : null;
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 16 / 9, borderRadius: RADIUS.hero },
});
