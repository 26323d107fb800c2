import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { formatBadgeCount } from '../../utils/format';
import { Text } from './Text';

/** The red counter on an icon, positioned by `style`. It renders nothing unless `count` is positive. */
export function CountBadge({ count, style }) {
  const { colors } = useTheme();
  return count > 0 ? (
    <View style={[styles.badge, { backgroundColor: colors.badge }, style]}>
      <Text variant="tag" color="onHero" allowFontScaling={false}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
  },
});
