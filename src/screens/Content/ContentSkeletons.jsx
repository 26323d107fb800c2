import { Card, Column, Row, Skeleton, SkeletonBlock } from '../../components';

const PLACEHOLDER_INDEXES = [0, 1, 2, 3, 4];

/** With `coverHeight`, the first card has a wide picture. */
export function ContentListSkeleton({ thumbnailSize, coverHeight }) {
  return (
    <Skeleton>
      {PLACEHOLDER_INDEXES.map(index => (
        <Card key={index}>
          {coverHeight && index === 0 ? (
            <SkeletonBlock height={coverHeight} />
          ) : null}
          <Row gap={12}>
            <SkeletonBlock width={thumbnailSize} height={thumbnailSize} />
            <Column flex={1} gap={10}>
              <SkeletonBlock width="85%" height={16} />
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="40%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

export function ContentDetailSkeleton({ coverHeight = 200 }) {
  return (
    <Skeleton>
      <SkeletonBlock height={coverHeight} />
      <SkeletonBlock width="90%" height={24} />
      <SkeletonBlock width="55%" height={24} />
      {PLACEHOLDER_INDEXES.map(index => (
        <SkeletonBlock key={index} height={14} />
      ))}
      <SkeletonBlock width="60%" height={14} />
    </Skeleton>
  );
}
