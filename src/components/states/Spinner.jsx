import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../providers/ThemeProvider';

export function Spinner({ color = 'primary', size = 'small' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('states.loading')}
      color={colors[color]}
      size={size}
    />
  );
}
