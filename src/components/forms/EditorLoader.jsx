import { useState } from 'react';
import { Header } from '../layout/Header';
import { Screen, ScrollContent } from '../layout/Screen';
import { hasContent, QueryFallback } from '../states/QueryFallback';
import { FormSkeleton } from '../states/Skeleton';

/** Calls `renderEditor` once `query` has finished fetching, so that an edit never starts from outdated cached values. */
export function EditorLoader({ query, title, renderEditor }) {
  const [initialData, setInitialData] = useState(null);
  if (initialData) {
    return renderEditor(initialData);
  }
  if (
    hasContent(query) &&
    !query.isFetching &&
    !query.isPaused &&
    !query.error
  ) {
    setInitialData(query.data);
  }
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      </ScrollContent>
    </Screen>
  );
}
