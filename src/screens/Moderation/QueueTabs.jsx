import { StyleSheet } from 'react-native';
import { PAGE_MARGIN, RADIUS } from '../../assets/theme';
import { Hero, Icon, Row, Text, Touchable } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { formatNumber } from '../../utils/format';

function QueueTab({ option: { icon, label, count }, isSelected, onPress }) {
  const { colors } = useTheme();
  const color = isSelected ? 'brand' : 'onHero';
  const countText = count === undefined ? null : formatNumber(count);
  return (
    <Touchable
      role="tab"
      aria-label={countText ? `${label} ${countText}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && { backgroundColor: colors.onHero }]}
    >
      <Row gap={6} style={styles.figure}>
        <Icon name={icon} color={color} />
        {countText ? (
          <Text variant="title" color={color}>
            {countText}
          </Text>
        ) : null}
      </Row>
      <Text variant="secondaryStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Tabs that show the size of each queue. `options` are `{ value, icon, label, count? }`. */
export function QueueTabs({ options, value, onChange }) {
  return (
    <Hero style={styles.hero}>
      <Row role="tablist" gap={0} align="stretch" canWrap>
        {options.map(option => (
          <QueueTab
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginTop: 4,
    marginBottom: 8,
    marginHorizontal: PAGE_MARGIN,
    padding: 5,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 8,
    paddingHorizontal: 6,
    borderRadius: RADIUS.card,
  },
  figure: { minHeight: 28 },
});
