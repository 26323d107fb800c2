import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Flex';
import { Icon, IconCircle } from './Icon';
import { Text } from './Text';

// These grow with the font scale, so that large text shows as many words.
const MIN_TEXT_WIDTH = 104;
const TITLE_LINE_COUNT = 2;
const SUBTITLE_LINE_COUNT = 4;

/**
 * A row with an icon circle (or `leading`), a title and a subtitle. `trailing` moves below them if it would leave
 * them too narrow. Other props go to Touchable.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  hasChevron = true,
  ...props
}) {
  const { fontScale } = useWindowDimensions();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon ? <IconCircle name={icon} tone={tone} /> : leading}
      <Row flex={1} gap={12} rowGap={6} canWrap>
        <Column
          style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
        >
          <Text
            variant="label"
            numberOfLines={Math.ceil(TITLE_LINE_COUNT * fontScale)}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="secondary"
              numberOfLines={Math.ceil(SUBTITLE_LINE_COUNT * fontScale)}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {props.onPress && hasChevron ? <Icon name="chevron-right" /> : null}
    </Container>
  );
}

/** One row's part of a card, so that a virtualized list can look like a ListGroup. */
export function GroupedItem({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
      {isLast ? null : <Divider bold style={styles.divider} />}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </GroupedItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  item: { borderLeftWidth: 1, borderRightWidth: 1 },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { marginHorizontal: 14 },
});
