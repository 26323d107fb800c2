import { StyleSheet, useWindowDimensions } from 'react-native';
import { CARD_GAP } from '../../assets/theme';
import { Card } from '../content/Card';
import { IconCircle } from '../content/Icon';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Flex';

const MIN_TILE_WIDTH = 150;

/** A pressable card in a TileGrid. `trailing` goes opposite the icon. */
export function Tile({ icon, tone, title, subtitle, trailing, onPress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Row justify="space-between">
        <IconCircle name={icon} tone={tone} size={48} />
        {trailing}
      </Row>
      <Column gap={2}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </Column>
    </Card>
  );
}

/** Tiles in two columns, or in one on a narrow screen or with large text. */
export function TileGrid({ children }) {
  return (
    <Row gap={CARD_GAP} align="stretch" canWrap>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, maxWidth: '100%' } });
