import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePostQueue, useQueuedPostCount } from '../../api/postQueue';
import { useFeed, useHasNewPosts } from '../../api/posts';
import { RADIUS } from '../../assets/theme';
import {
  Button,
  Column,
  EmptyState,
  Screen,
  showErrorToast,
  TabHeader,
} from '../../components';
import { useIsOnline } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { SQUARE_ROUTES } from '../../utils/routes/square';
import { ComposerPrompt } from './ComposerPrompt';
import { PostList, PostTypeTabs } from './PostList';
import { QueuedPosts } from './QueuedPosts';

const EMPTY_ICONS_BY_TYPE = {
  post: 'forum-outline',
  question: 'comment-question-outline',
  work: 'palette-outline',
};

function EmptyFeed({ type = 'post', onCompose }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={EMPTY_ICONS_BY_TYPE[type]}
      title={t(`square.empty.${type}.title`)}
      message={t(`square.empty.${type}.message`)}
      action={
        <Button
          icon="pencil-outline"
          label={t(`square.empty.${type}.action`)}
          onPress={onCompose}
        />
      }
    />
  );
}

function scrollToTop(listRef) {
  listRef.current?.scrollToOffset({ offset: 0, animated: false });
}

function NewPostsButton({ query, type, listRef }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const hasNewPosts = useHasNewPosts({
    type,
    fetchedAt: query.firstPage?.fetchedAt,
  });

  // An empty feed has no reading position to keep, and its prompt for a first post is now wrong.
  const shouldRefetch = hasNewPosts && query.firstPage.items.length === 0;
  const refetchFeed = useEffectEvent(query.refetch);
  useEffect(() => {
    if (shouldRefetch) {
      refetchFeed();
    }
  }, [shouldRefetch]);

  async function handlePress() {
    scrollToTop(listRef);
    const { error } = await query.refetch();
    if (error) {
      showErrorToast(error);
    }
  }

  return hasNewPosts && isOnline ? (
    <Button
      isCompact
      icon="arrow-up"
      label={t('square.newPosts')}
      isLoading={query.isFetching && !query.isFetchingNextPage}
      onPress={handlePress}
      style={[
        styles.newPostsButton,
        { boxShadow: `0 4px 12px ${colors.shadow}` },
      ]}
    />
  ) : null;
}

/** Dequeues the posts that `page` already holds. Their reply was lost, and they would show twice until the retry. */
function useQueueReconciliation(page) {
  const queue = usePostQueue();
  useEffect(() => {
    page?.items.forEach(post => queue.removePost(post.idempotencyKey));
  }, [page, queue]);
}

function useScrollToQueuedPost(listRef, queuedPostCount) {
  const previousCountRef = useRef(queuedPostCount);
  useEffect(() => {
    if (queuedPostCount > previousCountRef.current) {
      scrollToTop(listRef);
    }
    previousCountRef.current = queuedPostCount;
  }, [listRef, queuedPostCount]);
}

export function SquareScreen({ navigation }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [type, setType] = useState(undefined);
  const query = useFeed(type);
  const queuedPostCount = useQueuedPostCount();
  useQueueReconciliation(query.firstPage);
  useScrollToQueuedPost(listRef, queuedPostCount);

  const emptyFeed = (
    <EmptyFeed
      type={type}
      onCompose={() => navigation.navigate(SQUARE_ROUTES.composer, { type })}
    />
  );
  return (
    <Screen header={<TabHeader title={t('square.title')} />} query={query}>
      <ComposerPrompt type={type} />
      <PostTypeTabs value={type} onChange={setType} />
      <Column flex={1}>
        <PostList
          query={query}
          listRef={listRef}
          header={queuedPostCount > 0 ? <QueuedPosts /> : null}
          emptyState={queuedPostCount > 0 ? null : emptyFeed}
        />
        <NewPostsButton query={query} type={type} listRef={listRef} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  newPostsButton: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    paddingHorizontal: 18,
    borderRadius: RADIUS.pill,
  },
});
