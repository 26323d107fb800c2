import { StyleSheet } from 'react-native';
import { CARD_GAP, RADIUS } from '../../assets/theme';
import { Card, Column, Row, Skeleton, SkeletonBlock } from '../../components';

const PLACEHOLDER_INDEXES = [0, 1];

function HeadingPlaceholder() {
  return (
    <Column style={styles.heading}>
      <SkeletonBlock width="50%" height={16} />
    </Column>
  );
}

export function CommunitySkeleton() {
  return (
    <Skeleton>
      <HeadingPlaceholder />
      <Row gap={CARD_GAP}>
        {PLACEHOLDER_INDEXES.map(index => (
          <Card key={index} style={styles.mentor}>
            <SkeletonBlock width={60} height={60} borderRadius={RADIUS.pill} />
            <SkeletonBlock width="80%" height={14} />
            <SkeletonBlock width="55%" />
            <SkeletonBlock width={56} height={22} />
          </Card>
        ))}
      </Row>
      <HeadingPlaceholder />
      {PLACEHOLDER_INDEXES.map(index => (
        <Card key={index} padding={12}>
          <Row gap={12}>
            <SkeletonBlock width={76} height={76} />
            <Column flex={1} gap={12}>
              <SkeletonBlock width="75%" height={14} />
              <SkeletonBlock height={8} />
              <SkeletonBlock width="50%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 7, paddingBottom: 3 },
  mentor: { flex: 1, alignItems: 'center' },
});
