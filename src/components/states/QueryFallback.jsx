import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/errors';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

function isNotFound(query) {
  return query.error?.statusCode === 404;
}

/** Cached data stays on screen after a failed refetch, unless the server returns 404. */
export function hasContent(query) {
  return query.data !== undefined && !isNotFound(query);
}

export function ErrorState({ message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('states.errorTitle')}
      message={message}
      action={
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      }
    />
  );
}

/** What a query without content shows: not found, offline, an error with Retry, or `skeleton`. */
export function QueryFallback({ query, skeleton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isNotFound(query)) {
    const action = (
      <Button
        variant="tonal"
        label={t('states.notFound.action')}
        onPress={() => navigation.goBack()}
      />
    );
    return (
      <EmptyState
        icon="file-hidden"
        title={t('states.notFound.title')}
        message={t('states.notFound.message')}
        action={action}
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('offline.emptyTitle')}
        message={t('offline.emptyMessage')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <ErrorState
        message={translateError(query.error)}
        onRetry={() => query.refetch()}
      />
    );
  }
  return skeleton;
}
