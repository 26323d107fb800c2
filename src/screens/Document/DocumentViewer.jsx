import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  IconCircle,
  ProgressBar,
  ScrollContent,
  Text,
} from '../../components';
import { useContentBottomPadding } from '../../components/layout/Screen';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';

function DownloadProgress({ progress }) {
  const { t } = useTranslation();
  const label = t('document.downloading');
  return (
    <Column gap={16} justify="center" style={styles.progress}>
      <Column gap={12} align="center">
        <IconCircle name="file-pdf-box" tone="error" size={72} />
        <Text variant="heading">{label}</Text>
      </Column>
      <ProgressBar label={label} progress={progress} trackColor="surface" />
    </Column>
  );
}

function PasswordProtectedState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="file-lock-outline"
      tone="warning"
      title={t('document.locked.title')}
      message={t('document.locked.message')}
      action={
        <Button
          variant="tonal"
          label={t('states.notFound.action')}
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
}

function PageIndicator({ pageNumber, pageCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottom = useContentBottomPadding();
  return (
    <View
      style={[styles.indicator, { bottom, backgroundColor: colors.primary }]}
    >
      <Text variant="secondaryStrong" color="onPrimary" aria-live="polite">
        {t('document.currentPage', { pageNumber, pageCount })}
      </Text>
    </View>
  );
}

/** `onLoad` receives the number of pages, which the parent passes back as `pageCount`. */
export function DocumentViewer({ source, pageCount, onLoad }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfView } = useDeviceAdapters();
  const [pageNumber, setPageNumber] = useState(1);
  const [failure, setFailure] = useState(null);
  if (failure) {
    return (
      <ScrollContent>
        {failure.isPasswordRequired ? (
          <PasswordProtectedState />
        ) : (
          <ErrorState
            message={t('document.openFailed')}
            onRetry={() => setFailure(null)}
          />
        )}
      </ScrollContent>
    );
  }
  return (
    <>
      <PdfView
        source={source}
        renderProgress={progress => <DownloadProgress progress={progress} />}
        onLoad={onLoad}
        onPageChange={setPageNumber}
        onError={setFailure}
        style={[styles.viewer, { backgroundColor: colors.surfaceVariant }]}
      />
      {pageCount > 1 ? (
        <PageIndicator pageNumber={pageNumber} pageCount={pageCount} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  progress: { flex: 1, alignSelf: 'stretch', padding: 64 },
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
