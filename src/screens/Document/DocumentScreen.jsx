import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDocumentSource } from '../../api/media';
import {
  ErrorState,
  Header,
  QueryFallback,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';

function DocumentViewer({ source }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfView } = useDeviceAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <ErrorState
        message={t('document.openFailed')}
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return (
    <PdfView
      source={source}
      onError={() => setHasFailed(true)}
      style={[styles.viewer, { backgroundColor: colors.surfaceVariant }]}
    />
  );
}

export function DocumentScreen({ route }) {
  const { url, fileName } = route.params;
  const query = useDocumentSource(url);
  return (
    <Screen header={<Header title={fileName} />}>
      {query.data ? (
        <DocumentViewer source={query.data} />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={query}
            skeleton={
              <Skeleton>
                <SkeletonBlock height={480} />
              </Skeleton>
            }
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
