import { Card, Skeleton, SkeletonBlock } from '../../components';
import { ParagraphPlaceholder } from '../../components/states/Placeholders';

export function DocumentSkeleton() {
  return (
    <Skeleton>
      <Card gap={24} padding={24}>
        <SkeletonBlock width="55%" height={22} />
        {[0, 1, 2, 3].map(index => (
          <ParagraphPlaceholder key={index} />
        ))}
      </Card>
    </Skeleton>
  );
}
