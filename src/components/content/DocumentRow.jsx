import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatFileSize } from '../../utils/format';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { ListRow } from './ListRow';

/** A row that opens an uploaded PDF. */
export function DocumentRow({ url, fileName, byteCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="file-pdf-box"
      tone="error"
      title={fileName}
      subtitle={t('document.description', { size: formatFileSize(byteCount) })}
      onPress={() =>
        navigation.navigate(ACCOUNT_ROUTES.document, { url, fileName })
      }
    />
  );
}
