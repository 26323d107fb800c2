import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { Card, Column, Hero } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';

export const BANNER_AVATAR_SIZE = 88;

/** A card under a brand banner that `avatar` overlaps. */
export function BannerCard({ avatar, children }) {
  const { colors } = useTheme();
  return (
    <Card gap={0} padding={0} style={styles.card}>
      <Hero style={styles.banner} />
      <Column gap={10} style={styles.content}>
        <View style={[styles.avatarFrame, { backgroundColor: colors.surface }]}>
          {avatar}
        </View>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero },
  banner: { height: 80, borderRadius: 0 },
  content: { marginTop: -BANNER_AVATAR_SIZE * 0.75, padding: 14 },
  avatarFrame: {
    alignSelf: 'flex-start',
    margin: -4,
    padding: 4,
    borderRadius: RADIUS.pill,
  },
});
