import { LANGUAGE_NAMES } from '@dandali/common/languages.js';
import { useTranslation } from 'react-i18next';
import { ListRow, useSheet } from '../../components';
import { LanguageSheet } from './LanguageSheet';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        icon="translate"
        title={t('language.title')}
        subtitle={LANGUAGE_NAMES[i18n.language]}
        onPress={sheet.open}
      />
      <LanguageSheet sheet={sheet} />
    </>
  );
}
