import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentSource } from '../../api/media';
import { Header, QueryFallback, Screen, ScrollContent } from '../../components';
import { DocumentSkeleton } from './DocumentSkeleton';
import { DocumentViewer } from './DocumentViewer';

export function DocumentScreen({ route }) {
  const { t } = useTranslation();
  const { url, fileName } = route.params;
  const query = useDocumentSource(url);
  const [pageCount, setPageCount] = useState(null);
  const header = (
    <Header
      title={fileName}
      subtitle={
        pageCount
          ? t('document.pageCount', { count: pageCount })
          : t('document.type')
      }
    />
  );
  return (
    <Screen header={header}>
      {query.data ? (
        <DocumentViewer
          source={query.data}
          pageCount={pageCount}
          onLoad={setPageCount}
        />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<DocumentSkeleton />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
