import { RADIUS } from '../../assets/theme';
import { Card, Row, Skeleton, SkeletonBlock } from '../../components';
import { BANNER_AVATAR_SIZE, BannerCard } from './BannerCard';

export function ProfileSkeleton() {
  const avatar = (
    <SkeletonBlock
      width={BANNER_AVATAR_SIZE}
      height={BANNER_AVATAR_SIZE}
      borderRadius={RADIUS.pill}
    />
  );
  return (
    <Skeleton>
      <BannerCard avatar={avatar}>
        <SkeletonBlock width="55%" height={24} />
        <SkeletonBlock width="40%" height={16} />
        <SkeletonBlock width="75%" />
      </BannerCard>
      <Card>
        <SkeletonBlock width="25%" height={16} />
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
        <Row>
          <SkeletonBlock width={64} height={24} />
          <SkeletonBlock width={88} height={24} />
          <SkeletonBlock width={72} height={24} />
        </Row>
      </Card>
    </Skeleton>
  );
}
