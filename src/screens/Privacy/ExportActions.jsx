import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/errors';
import {
  Button,
  Column,
  IconCircle,
  Notice,
  ProgressBar,
  Row,
  Text,
} from '../../components';
import { formatFileSize } from '../../utils/format';

function DownloadProgress({ byteCount, expectedByteCount, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      <Row gap={12}>
        <IconCircle name="tray-arrow-down" />
        <Column flex={1}>
          <Text variant="label">{t('dataExport.downloading')}</Text>
          <Text variant="secondary">
            {t('dataExport.progress', { size: formatFileSize(byteCount) })}
          </Text>
        </Column>
        <Button
          variant="text"
          isCompact
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </Row>
      {expectedByteCount > 0 ? (
        <ProgressBar
          label={t('dataExport.downloading')}
          progress={byteCount / expectedByteCount}
        />
      ) : null}
    </>
  );
}

function OutcomeNotice({ status, error }) {
  const { t } = useTranslation();
  if (error) {
    return (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        message={translateError(error)}
      />
    );
  }
  if (status === 'saved') {
    return (
      <Notice
        tone="success"
        icon="check-circle-outline"
        message={t('dataExport.saved')}
      />
    );
  }
  return status === 'unsaved' ? (
    <Notice message={t('dataExport.ready')} />
  ) : null;
}

/** The progress, outcome and next action of `dataExport`, the result of `useDataExport`. */
export function ExportActions({ dataExport, includesFiles, fileByteCount }) {
  const { t } = useTranslation();
  const { status, error } = dataExport;
  if (status === 'downloading') {
    return (
      <DownloadProgress
        byteCount={dataExport.byteCount}
        expectedByteCount={includesFiles ? fileByteCount : 0}
        onCancel={dataExport.cancelExport}
      />
    );
  }
  return (
    <>
      <OutcomeNotice status={status} error={error} />
      {status === 'saving' || status === 'unsaved' ? (
        <Button
          icon="folder-download-outline"
          label={t('dataExport.save')}
          isLoading={status === 'saving'}
          onPress={dataExport.saveArchive}
        />
      ) : (
        <Button
          variant={status === 'saved' ? 'tonal' : 'primary'}
          icon="tray-arrow-down"
          label={
            status === 'saved' || error
              ? t('dataExport.downloadAgain')
              : t('dataExport.download')
          }
          requiresNetwork
          onPress={() => dataExport.startExport({ includesFiles })}
        />
      )}
    </>
  );
}
