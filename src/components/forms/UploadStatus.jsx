import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/errors';
import { formatFileSize } from '../../utils/format';
import { Card } from '../content/Card';
import { IconCircle } from '../content/Icon';
import { ProgressBar } from '../content/ProgressBar';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../layout/Flex';

function isRetryable({ code, statusCode }) {
  return code !== 'FILE_TOO_LARGE' && statusCode !== 422;
}

function UploadProgress({ progress, byteCount }) {
  const { t } = useTranslation();
  return (
    <>
      <ProgressBar label={t('upload.inProgress')} progress={progress} />
      {byteCount ? (
        <Text variant="secondary">
          {t('upload.sentSize', {
            sentSize: formatFileSize(byteCount * progress),
            totalSize: formatFileSize(byteCount),
          })}
        </Text>
      ) : null}
    </>
  );
}

/** Shows the progress or failure of the upload of `uploader`, the result of `useUpload`. */
export function UploadStatus({ uploader }) {
  const { t } = useTranslation();
  const { file, progress, error } = uploader.upload;
  return (
    <Card padding={12}>
      <Row gap={12}>
        <IconCircle
          name={error ? 'alert-circle-outline' : 'tray-arrow-up'}
          tone={error ? 'error' : 'primary'}
        />
        <Column flex={1} gap={4}>
          <Text variant="label" numberOfLines={1}>
            {file.name}
          </Text>
          {error ? (
            <Text variant="secondary" color="error" aria-live="polite">
              {translateError(error)}
            </Text>
          ) : (
            <UploadProgress progress={progress} byteCount={file.size} />
          )}
        </Column>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('upload.cancel')}
          onPress={uploader.cancelUpload}
        />
      </Row>
      {error && isRetryable(error) ? (
        <Button
          variant="tonal"
          isCompact
          icon="refresh"
          label={t('upload.retry')}
          requiresNetwork
          onPress={() => uploader.startUpload(file)}
        />
      ) : null}
    </Card>
  );
}
