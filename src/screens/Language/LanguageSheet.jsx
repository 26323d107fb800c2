import { LANGUAGE_NAMES } from '@dandali/common/languages.js';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { invalidateQueries } from '../../api/invalidation';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import {
  DEVICE_LANGUAGE_SETTING,
  useLanguageSetting,
} from '../../providers/LanguageProvider';

export function LanguageSheet({ sheet }) {
  const { t } = useTranslation();
  const { setting, changeSetting } = useLanguageSetting();
  const queryClient = useQueryClient();
  const options = [
    { value: DEVICE_LANGUAGE_SETTING, label: t('language.device') },
    ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
      value,
      label,
    })),
  ];

  function handleChange(nextSetting) {
    changeSetting(nextSetting);
    // Cached replies hold text that the server translated, such as room names.
    invalidateQueries(queryClient, { type: 'all' });
  }

  return (
    <PickerSheet
      sheet={sheet}
      title={t('language.title')}
      options={options}
      value={setting}
      onChange={handleChange}
    />
  );
}
