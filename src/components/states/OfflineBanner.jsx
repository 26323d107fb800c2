import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAGE_MARGIN, RADIUS } from '../../assets/theme';
import { useIsOnline } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { formatLongDate, formatTime, isToday } from '../../utils/dates';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';

function describeSavedContent(t, savedAt) {
  if (!savedAt) {
    return t('offline.reconnect');
  }
  return isToday(savedAt)
    ? t('offline.savedAt', { time: formatTime(savedAt) })
    : t('offline.savedOn', { date: formatLongDate(savedAt) });
}

/** `message` replaces the usual advice on a screen that works offline. */
export function OfflineBanner({ savedAt, message, isInline }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row
      role="alert"
      style={[
        styles.banner,
        { backgroundColor: colors.errorContainer },
        isInline && styles.inline,
      ]}
    >
      <Icon name="cloud-off-outline" size={18} color="error" />
      <Text variant="secondary" color="error">
        <Text variant="secondaryStrong" color="error">
          {t('offline.title')}
        </Text>{' '}
        {message ?? describeSavedContent(t, savedAt)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginBottom: 8,
    paddingVertical: 10,
    paddingHorizontal: PAGE_MARGIN,
  },
  inline: { marginBottom: 0, borderRadius: RADIUS.card },
});
