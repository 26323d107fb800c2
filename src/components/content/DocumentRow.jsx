import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatFileSize, joinDetails } from '../../utils/format';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { ListRow } from './ListRow';

/** A row that opens an uploaded PDF. `label` optionally says what the file is for. */
export function DocumentRow({ url, fileName, byteCount, label }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const size = formatFileSize(byteCount);
  return (
    <ListRow
      icon="file-pdf-box"
      tone="error"
      title={label ?? fileName}
      subtitle={
        label
          ? joinDetails(fileName, size)
          : t('document.description', { size })
      }
      onPress={() =>
        navigation.navigate(ACCOUNT_ROUTES.document, { url, fileName })
      }
    />
  );
}
