import { StyleSheet } from 'react-native';
import { GroupedItem } from '../content/ListRow';
import { Text } from '../content/Text';
import { RowListSkeleton } from '../states/Skeleton';
import { PagedList } from './PagedList';

/** A PagedList of rows, in which consecutive items with the same `getSectionTitle(item)` share a heading and a card. */
export function SectionedList({
  query,
  getSectionTitle,
  renderRow,
  ...listProps
}) {
  const titles = query.data?.pages.flatMap(page =>
    page.items.map(getSectionTitle),
  );

  function renderItem(item, { index }) {
    const title = titles[index];
    const isFirst = titles[index - 1] !== title;
    const isLast = titles[index + 1] !== title;
    return (
      <>
        {isFirst ? (
          <Text
            variant="heading"
            role="heading"
            style={[styles.heading, index > 0 && styles.laterHeading]}
          >
            {title}
          </Text>
        ) : null}
        <GroupedItem isFirst={isFirst} isLast={isLast}>
          {renderRow(item)}
        </GroupedItem>
      </>
    );
  }

  return (
    <PagedList
      query={query}
      gap={0}
      skeleton={<RowListSkeleton />}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 12 },
  laterHeading: { paddingTop: 20 },
});
