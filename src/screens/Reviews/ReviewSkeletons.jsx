import { STAR_VALUES } from '@dandali/common/reviews.js';
import { Card, Column, Row, Skeleton, SkeletonBlock } from '../../components';
import { AuthoredCardPlaceholder } from '../../components/states/Placeholders';
import { AuthoredCardListSkeleton } from '../../components/states/Skeleton';

export function ReviewListSkeleton() {
  return (
    <AuthoredCardListSkeleton>
      <Card gap={24}>
        <Row gap={20}>
          <Column gap={10} align="center">
            <SkeletonBlock width={56} height={36} />
            <SkeletonBlock width={88} height={14} />
            <SkeletonBlock width={64} />
          </Column>
          <Column flex={1} gap={10}>
            {STAR_VALUES.map(stars => (
              <SkeletonBlock key={stars} height={8} />
            ))}
          </Column>
        </Row>
        <SkeletonBlock width="85%" />
      </Card>
    </AuthoredCardListSkeleton>
  );
}

export function ReviewSkeleton() {
  return (
    <Skeleton>
      <AuthoredCardPlaceholder />
    </Skeleton>
  );
}
