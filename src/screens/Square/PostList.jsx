import { POST_TYPES } from '@dandali/common/posts.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAGE_MARGIN, RADIUS } from '../../assets/theme';
import {
  ChipTabs,
  Column,
  PagedList,
  Row,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { PostRow, PostSurface } from './PostCard';

const POST_GAP = 8;
// Each row that is drawn ahead downloads its photos. FlashList's default of 250 doubles the cost of the first screen.
const DRAW_DISTANCE = 100;

function PostPlaceholder({ hasImage }) {
  return (
    <PostSurface style={styles.placeholder}>
      <Row gap={12}>
        <SkeletonBlock width={40} height={40} borderRadius={RADIUS.pill} />
        <SkeletonBlock width="45%" height={14} />
      </Row>
      <Column gap={9}>
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Column>
      {hasImage ? <SkeletonBlock height={220} /> : null}
      <SkeletonBlock width="35%" height={16} />
    </PostSurface>
  );
}

export function PostListSkeleton() {
  return (
    <Skeleton>
      <PostPlaceholder hasImage />
      <PostPlaceholder />
      <PostPlaceholder />
    </Skeleton>
  );
}

/** Selects a post type, or undefined for all. */
export function PostTypeTabs(props) {
  const { t } = useTranslation();
  const options = POST_TYPES.map(value => ({
    value,
    label: t(`square.filters.${value}`),
  }));
  return (
    <ChipTabs options={[{ label: t('common.all') }, ...options]} {...props} />
  );
}

/** A PagedList of posts. Rows are recycled among posts with the same number of images. */
export function PostList(props) {
  return (
    <PagedList
      renderItem={post => <PostRow post={post} />}
      getItemType={post => post.images.length}
      gap={POST_GAP}
      drawDistance={DRAW_DISTANCE}
      horizontalPadding={0}
      skeleton={<PostListSkeleton />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    gap: 16,
    marginHorizontal: -PAGE_MARGIN,
    padding: PAGE_MARGIN,
  },
});
