import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { Card } from '../content/Card';
import { ListRow } from '../content/ListRow';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../layout/Flex';
import { showErrorToast } from '../overlays/toast';
import { FieldFrame } from './FieldFrame';
import { UploadStatus } from './UploadStatus';
import { useUpload } from './useUpload';

function AttachedFile({ attachment, onRemove }) {
  const { t } = useTranslation();
  return (
    <Card padding={0}>
      <Row gap={0} style={styles.attachedRow}>
        <Column flex={1}>
          <ListRow {...attachment} hasChevron={false} />
        </Column>
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('common.removeItem', { name: attachment.title })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

/**
 * Picks and uploads one file of the media `kind`. `attachment` holds the ListRow props of the current file, or is null.
 * `onChange` receives the reply of POST /media, or null after a removal. Other props go to FieldFrame.
 */
export function FileField({
  kind,
  attachLabel,
  limitText,
  attachment,
  onChange,
  ...frameProps
}) {
  const { colors } = useTheme();
  const { documentPicker } = useDeviceAdapters();
  const uploader = useUpload({ kind, onUploaded: onChange });
  const isUploading = Boolean(uploader.upload) && !uploader.upload.error;

  async function handleAttach() {
    const file = await documentPicker.pickFile(kind).catch(showErrorToast);
    if (file) {
      uploader.startUpload(file);
    }
  }

  return (
    <FieldFrame {...frameProps}>
      {uploader.upload ? <UploadStatus uploader={uploader} /> : null}
      {attachment ? (
        <AttachedFile attachment={attachment} onRemove={() => onChange(null)} />
      ) : null}
      {attachment || isUploading ? null : (
        <Card
          padding={0}
          style={[
            styles.placeholder,
            { borderColor: frameProps.error ? colors.error : colors.primary },
          ]}
        >
          <ListRow
            icon="paperclip"
            title={attachLabel}
            subtitle={limitText}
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
