import { LANGUAGE_NAMES } from '@dandali/common/languages.js';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import {
  DEVICE_LANGUAGE_SETTING,
  useLanguageSetting,
} from '../../providers/LanguageProvider';

export function LanguageSheet({ sheet }) {
  const { t } = useTranslation();
  const { setting, changeSetting } = useLanguageSetting();
  const options = [
    { value: DEVICE_LANGUAGE_SETTING, label: t('language.device') },
    ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
      value,
      label,
    })),
  ];
  return (
    <PickerSheet
      sheet={sheet}
      title={t('language.title')}
      options={options}
      value={setting}
      onChange={changeSetting}
    />
  );
}
