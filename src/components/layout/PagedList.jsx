import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, PAGE_MARGIN } from '../../assets/theme';
import { useIsOnline } from '../../providers/DeviceProvider';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { hasContent, QueryFallback } from '../states/QueryFallback';
import { CardListSkeleton } from '../states/Skeleton';
import { Spinner } from '../states/Spinner';
import { prepareListUpdate } from './prepareListUpdate';
import { ScrollContent, useContentBottomPadding } from './Screen';
import { useRefreshControl } from './useRefreshControl';

// FlashList otherwise holds the scroll position, which would put newly prepended items out of view.
const VISIBLE_CONTENT_POSITION = { disabled: true };
const NO_ITEMS = [];

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <Text variant="secondary" isCentered>
        {t('offline.nextPage')}
      </Text>
    );
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Button
        variant="text"
        icon="refresh"
        label={t('states.nextPageFailed')}
        onPress={() => query.fetchNextPage()}
      />
    );
  }
  return <Spinner />;
}

function ItemList({
  query,
  items,
  renderItem,
  header,
  fallback,
  gap = CARD_GAP,
  horizontalPadding = PAGE_MARGIN,
  listRef,
  ...listProps
}) {
  const defaultListRef = useRef(null);
  const ref = listRef ?? defaultListRef;
  const refreshControl = useRefreshControl(query);
  const paddingBottom = useContentBottomPadding();
  useScrollToTop(ref);
  prepareListUpdate(ref.current, items);

  function handleEndReached() {
    if (
      query.hasNextPage &&
      !query.isFetchNextPageError &&
      !query.isFetchingNextPage
    ) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View style={[styles.item, { paddingBottom: gap }]}>
          {renderItem(item, {
            index,
            isFirst: index === 0,
            isLast: index === items.length - 1,
          })}
        </View>
      )}
      ListHeaderComponent={
        header ? (
          <View
            style={[
              styles.header,
              { paddingHorizontal: PAGE_MARGIN - horizontalPadding },
            ]}
          >
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={fallback}
      ListFooterComponent={
        query.hasNextPage ? (
          <View style={styles.footer}>
            <NextPageStatus query={query} />
          </View>
        ) : null
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { paddingBottom, paddingHorizontal: horizontalPadding },
      ]}
      {...listProps}
    />
  );
}

/**
 * An infinite-scroll list for the result of `usePagedQuery`, with all of its states.
 * `renderItem` receives the item and `{ index, isFirst, isLast }`. `header` scrolls with the items.
 * It remounts when the first item appears or the last one leaves, unless `shouldKeepHeaderMounted` is set.
 */
export function PagedList({
  query,
  header,
  shouldKeepHeaderMounted,
  emptyState,
  skeleton = <CardListSkeleton />,
  ...listProps
}) {
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  const refreshControl = useRefreshControl(query);
  const hasItems = hasContent(query) && items.length > 0;
  const fallback = hasContent(query) ? (
    emptyState
  ) : (
    <QueryFallback query={query} skeleton={skeleton} />
  );
  if (hasItems || (header && shouldKeepHeaderMounted)) {
    // The key resets the scroll position when a filter changes.
    return (
      <ItemList
        key={query.queryHash}
        query={query}
        items={hasItems ? items : NO_ITEMS}
        header={header}
        fallback={fallback}
        {...listProps}
      />
    );
  }
  return (
    <ScrollContent refreshControl={refreshControl}>
      {header}
      {fallback}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4 },
  // In a grid, an item grows to the height of the tallest in its row.
  item: { flexGrow: 1 },
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  footer: { minHeight: 56, justifyContent: 'center' },
});
