import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../content/Card';
import { CountBadge } from '../content/CountBadge';
import { IconCircle } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

const MIN_WIDTH_FOR_FOUR_COLUMNS = 350;

/**
 * A card of `shortcuts` (`{ icon, label, onPress, badgeCount?, badgeLabel? }`) in four columns,
 * or in two on a narrow screen or with large text. `badgeLabel` is read by screen readers.
 */
export function ShortcutGrid({ shortcuts }) {
  const { width, fontScale } = useWindowDimensions();
  const hasFourColumns = width / fontScale >= MIN_WIDTH_FOR_FOUR_COLUMNS;
  return (
    <Card gap={0} padding={4} style={styles.grid}>
      {shortcuts.map(({ icon, label, onPress, badgeCount, badgeLabel }) => (
        <Touchable
          key={icon}
          aria-label={badgeCount ? `${label}, ${badgeLabel}` : label}
          onPress={onPress}
          style={hasFourColumns ? styles.quarterCell : styles.halfCell}
        >
          <View>
            <IconCircle name={icon} size={hasFourColumns ? 48 : 36} />
            <CountBadge count={badgeCount} style={styles.badge} />
          </View>
          <Text
            variant="tag"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  quarterCell: {
    width: '25%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
  },
  halfCell: {
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 7,
  },
  badge: { top: -3, right: -5 },
  label: { fontSize: 13 },
});
