import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../controls/Touchable';
import { Column } from '../layout/Flex';
import { ActionSheet } from '../overlays/ActionSheet';
import { useSheet } from '../overlays/Sheet';
import { usePhotoActions } from '../overlays/usePhotoActions';
import { UploadStatus } from './UploadStatus';
import { useUpload } from './useUpload';

/** Uploads one picture and stores its URL. `renderButton` receives the current URL or null, and the label. */
export function PhotoPicker({ name, addLabel, changeLabel, renderButton }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { field } = useController({ name });
  const uploader = useUpload({
    kind: 'image',
    onUploaded: media => field.onChange(media.url),
  });
  const photoActions = usePhotoActions({
    onPick: ([file]) => uploader.startUpload(file),
  });
  const removeAction = {
    icon: 'trash-can-outline',
    tone: 'error',
    title: t('photo.remove'),
    onPress: () => field.onChange(null),
  };
  const label = field.value ? changeLabel : addLabel;
  return (
    <Column gap={12}>
      <Touchable aria-label={label} requiresNetwork onPress={sheet.open}>
        {renderButton(field.value, label)}
      </Touchable>
      {uploader.upload ? <UploadStatus uploader={uploader} /> : null}
      <ActionSheet
        sheet={sheet}
        title={label}
        actions={field.value ? [...photoActions, removeAction] : photoActions}
      />
    </Column>
  );
}
