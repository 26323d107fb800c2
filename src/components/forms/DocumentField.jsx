import { getMaxUploadMegabytes } from '@dandali/common/media.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { formatFileSize } from '../../utils/format';
import { Card } from '../content/Card';
import { ListRow } from '../content/ListRow';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../layout/Flex';
import { showErrorToast } from '../overlays/toast';
import { FieldFrame } from './FieldFrame';
import { UploadStatus } from './UploadStatus';
import { useUpload } from './useUpload';

function AttachedDocument({ document, onPreview, onRemove }) {
  const { t } = useTranslation();
  return (
    <Card padding={0}>
      <Row gap={0} style={styles.attachedRow}>
        <Column flex={1}>
          <ListRow
            icon="file-pdf-box"
            tone="error"
            title={document.fileName}
            subtitle={t('document.previewHint', {
              size: formatFileSize(document.byteCount),
            })}
            hasChevron={false}
            onPress={onPreview}
          />
        </Column>
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('common.removeItem', { name: document.fileName })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

/** Uploads one PDF. `document` is the reply of POST /media or null, and `onChange` receives the same. */
export function DocumentField({
  label,
  attachLabel,
  isOptional,
  error,
  document,
  onChange,
  onPreview,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { documentPicker } = useDeviceAdapters();
  const uploader = useUpload({ kind: 'document', onUploaded: onChange });
  const isUploading = Boolean(uploader.upload) && !uploader.upload.error;

  async function handleAttach() {
    const file = await documentPicker
      .pickFile('document')
      .catch(showErrorToast);
    if (file) {
      uploader.startUpload(file);
    }
  }

  return (
    <FieldFrame label={label} isOptional={isOptional} error={error}>
      {uploader.upload ? <UploadStatus uploader={uploader} /> : null}
      {document ? (
        <AttachedDocument
          document={document}
          onPreview={onPreview}
          onRemove={() => onChange(null)}
        />
      ) : null}
      {document || isUploading ? null : (
        <Card
          padding={0}
          style={[styles.placeholder, { borderColor: colors.primary }]}
        >
          <ListRow
            icon="paperclip"
            title={attachLabel}
            subtitle={t('document.limit', {
              maxMegabytes: getMaxUploadMegabytes('document'),
            })}
            aria-label={attachLabel}
            hasChevron={false}
            requiresNetwork
            onPress={handleAttach}
          />
        </Card>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  attachedRow: { paddingRight: 6 },
  placeholder: { borderStyle: 'dashed' },
});
