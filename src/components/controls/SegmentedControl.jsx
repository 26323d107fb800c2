import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

/** Switches between two or three `options` (`{ value, label }`). */
export function SegmentedControl({ options, value, onChange }) {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="chip"
                color={isSelected ? 'primary' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.card },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.card - 3,
  },
});
