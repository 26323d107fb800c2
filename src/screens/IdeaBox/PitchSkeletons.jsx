import { Card, Column, Row, Skeleton, SkeletonBlock } from '../../components';

const PLACEHOLDER_INDEXES = [0, 1, 2, 3];

export function PitchListSkeleton() {
  return (
    <Skeleton>
      {PLACEHOLDER_INDEXES.map(index => (
        <Card key={index} padding={12}>
          <Row gap={12}>
            <SkeletonBlock width={76} height={76} borderRadius={8} />
            <Column flex={1} gap={12}>
              <SkeletonBlock width="70%" height={14} />
              <SkeletonBlock height={8} />
              <SkeletonBlock width="45%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

export function PitchDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={190} />
      <SkeletonBlock width="70%" height={22} />
      <Card>
        <SkeletonBlock width="40%" height={26} />
        <SkeletonBlock height={8} />
        <SkeletonBlock width="80%" />
      </Card>
      <Card>
        {PLACEHOLDER_INDEXES.map(index => (
          <SkeletonBlock key={index} />
        ))}
      </Card>
    </Skeleton>
  );
}
