import { StyleSheet } from 'react-native';
import { CARD_GAP, PAGE_MARGIN } from '../../assets/theme';
import {
  Card,
  Column,
  PagedList,
  Row,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { ListingCard } from './ListingCard';

const CELL_MARGIN = CARD_GAP / 2;
export const GRID_PADDING = PAGE_MARGIN - CELL_MARGIN;
const PLACEHOLDER_ROW_INDEXES = [0, 1, 2];

function CardPlaceholder() {
  return (
    <Card gap={0} padding={0} style={styles.placeholder}>
      <SkeletonBlock height={136} borderRadius={0} />
      <Column gap={9} style={styles.placeholderDetails}>
        <SkeletonBlock width="85%" />
        <SkeletonBlock width="50%" height={16} />
        <SkeletonBlock width="65%" />
      </Column>
    </Card>
  );
}

function GridSkeleton() {
  return (
    <Skeleton>
      {PLACEHOLDER_ROW_INDEXES.map(index => (
        <Row key={index} gap={CARD_GAP}>
          <CardPlaceholder />
          <CardPlaceholder />
        </Row>
      ))}
    </Skeleton>
  );
}

/** A two-column PagedList of listings. */
export function ListingGrid(props) {
  return (
    <PagedList
      numColumns={2}
      horizontalPadding={GRID_PADDING}
      skeleton={<GridSkeleton />}
      renderItem={listing => (
        <ListingCard listing={listing} style={styles.cell} />
      )}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, marginHorizontal: CELL_MARGIN },
  placeholder: { flex: 1 },
  placeholderDetails: { padding: 12 },
});
