import { RADIUS } from '../../assets/theme';
import { Card, Row, Skeleton, SkeletonBlock } from '../../components';
import {
  DetailRowPlaceholder,
  RowPlaceholder,
  StepTrackerPlaceholder,
} from '../../components/states/Placeholders';

export function CartSkeleton() {
  return (
    <Skeleton>
      <Card gap={16}>
        <Row>
          <SkeletonBlock width={28} height={28} borderRadius={RADIUS.pill} />
          <SkeletonBlock width="40%" height={14} />
        </Row>
        <RowPlaceholder size={72} />
        <RowPlaceholder size={72} />
        <DetailRowPlaceholder />
        <SkeletonBlock height={48} />
      </Card>
    </Skeleton>
  );
}

export function OrderListSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map(index => (
        <Card key={index} gap={18}>
          <DetailRowPlaceholder />
          <RowPlaceholder size={64} />
          <StepTrackerPlaceholder />
        </Card>
      ))}
    </Skeleton>
  );
}

export function OrderSkeleton() {
  return (
    <Skeleton>
      <Card gap={20}>
        <RowPlaceholder borderRadius={RADIUS.pill} />
        <StepTrackerPlaceholder />
        <SkeletonBlock height={44} />
      </Card>
      <Card gap={20}>
        <RowPlaceholder size={52} />
        <DetailRowPlaceholder />
        <DetailRowPlaceholder />
      </Card>
      <Card>
        <RowPlaceholder borderRadius={RADIUS.pill} />
      </Card>
    </Skeleton>
  );
}
