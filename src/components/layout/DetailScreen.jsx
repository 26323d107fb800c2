import { hasContent, QueryFallback } from '../states/QueryFallback';
import { DetailSkeleton } from '../states/Skeleton';
import { Screen, ScrollContent } from './Screen';
import { useRefreshControl } from './useRefreshControl';

/** A scrolling screen for one query, with all of its states. The render functions receive the data. */
export function DetailScreen({
  query,
  header,
  skeleton = <DetailSkeleton />,
  renderContent,
  renderFooter,
}) {
  const refreshControl = useRefreshControl(query);
  const isLoaded = hasContent(query);
  return (
    <Screen
      header={header}
      query={query}
      footer={isLoaded ? renderFooter?.(query.data) : null}
    >
      <ScrollContent refreshControl={refreshControl}>
        {isLoaded ? (
          renderContent(query.data)
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </ScrollContent>
    </Screen>
  );
}
