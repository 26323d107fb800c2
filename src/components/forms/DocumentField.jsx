import { getMaxUploadMegabytes } from '@dandali/common/media.js';
import { useTranslation } from 'react-i18next';
import { formatFileSize } from '../../utils/format';
import { FileField } from './FileField';

/** A FileField for one PDF. `document` is the reply of POST /media or null, and `onChange` receives the same. */
export function DocumentField({ document, onPreview, ...fieldProps }) {
  const { t } = useTranslation();
  const attachment = document && {
    icon: 'file-pdf-box',
    tone: 'error',
    title: document.fileName,
    subtitle: t('document.previewHint', {
      size: formatFileSize(document.byteCount),
    }),
    onPress: onPreview,
  };
  return (
    <FileField
      kind="document"
      limitText={t('document.limit', {
        maxMegabytes: getMaxUploadMegabytes('document'),
      })}
      attachment={attachment}
      {...fieldProps}
    />
  );
}
