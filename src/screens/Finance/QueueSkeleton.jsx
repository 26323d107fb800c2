import { RADIUS } from '../../assets/theme';
import { Card, Skeleton, SkeletonBlock } from '../../components';
import {
  DetailRowPlaceholder,
  RowPlaceholder,
} from '../../components/states/Placeholders';

export function QueueSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map(index => (
        <Card key={index} gap={14}>
          <RowPlaceholder borderRadius={RADIUS.pill} />
          <SkeletonBlock height={68} />
          <DetailRowPlaceholder />
        </Card>
      ))}
    </Skeleton>
  );
}
