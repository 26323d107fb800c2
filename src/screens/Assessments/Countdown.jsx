import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, TONES } from '../../assets/theme';
import { Icon, Row, Text } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { formatDuration } from '../../utils/format';
import { useSecondsUntil } from '../../utils/useSecondsUntil';

const WARNING_SECONDS = 5 * 60;

/** Shows the time until `deadlineMs` and then calls `onTimeout`, which must be stable. */
export function Countdown({ deadlineMs, onTimeout }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const remainingSeconds = useSecondsUntil(deadlineMs);
  const hasTimedOut = remainingSeconds === 0;

  useEffect(() => {
    if (hasTimedOut) {
      onTimeout();
    }
  }, [hasTimedOut, deadlineMs, onTimeout]);

  const time = formatDuration(remainingSeconds);
  const { foreground, background } =
    remainingSeconds <= WARNING_SECONDS ? TONES.error : TONES.primary;
  return (
    <Row
      accessible
      role="timer"
      aria-label={t('assessments.test.timeLeft', { time })}
      gap={5}
      style={[styles.pill, { backgroundColor: colors[background] }]}
    >
      <Icon name="timer-outline" size={18} color={foreground} />
      <Text
        variant="bodyStrong"
        color={foreground}
        maxFontSizeMultiplier={1.4}
        style={styles.digits}
      >
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    marginRight: 10,
    paddingVertical: 5,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
