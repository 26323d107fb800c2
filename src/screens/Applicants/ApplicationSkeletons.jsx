import { RADIUS } from '../../assets/theme';
import { Card, Skeleton, SkeletonBlock } from '../../components';
import {
  DetailRowPlaceholder,
  RowPlaceholder,
  StepTrackerPlaceholder,
  TagListPlaceholder,
  TextCardPlaceholder,
} from '../../components/states/Placeholders';

function ApplicationCardPlaceholder() {
  return (
    <Card gap={20}>
      <RowPlaceholder />
      <StepTrackerPlaceholder />
    </Card>
  );
}

export function ApplicationListSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map(index => (
        <ApplicationCardPlaceholder key={index} />
      ))}
    </Skeleton>
  );
}

export function OwnApplicationSkeleton() {
  return (
    <Skeleton>
      <ApplicationCardPlaceholder />
      <SkeletonBlock height={60} />
      <TextCardPlaceholder />
    </Skeleton>
  );
}

export function ApplicantSkeleton() {
  return (
    <Skeleton>
      <Card gap={20}>
        <RowPlaceholder size={56} borderRadius={RADIUS.pill} />
        <TagListPlaceholder />
        <DetailRowPlaceholder />
      </Card>
      <TextCardPlaceholder />
    </Skeleton>
  );
}
