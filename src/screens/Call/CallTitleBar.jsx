import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { Column, Row, Tag, Text } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { formatDuration } from '../../utils/format';
import { useSecondsUntil } from '../../utils/useSecondsUntil';
import { useDeviceTimeMs } from '../Bookings/ServerClock';

function useRemainingTimeText({ startAt, endAt, joinClosesAt }) {
  const { t } = useTranslation();
  const secondsUntilClose = useSecondsUntil(useDeviceTimeMs(joinClosesAt));

  function getSecondsUntil(time) {
    return (
      secondsUntilClose - (Date.parse(joinClosesAt) - Date.parse(time)) / 1000
    );
  }

  if (getSecondsUntil(startAt) > 0) {
    return t('call.startsIn', {
      duration: formatDuration(getSecondsUntil(startAt)),
    });
  }
  if (getSecondsUntil(endAt) > 0) {
    return t('call.timeLeft', {
      duration: formatDuration(getSecondsUntil(endAt)),
    });
  }
  return t('call.closesIn', { duration: formatDuration(secondsUntilClose) });
}

export function CallTitleBar({ booking, isPeerMuted }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const remainingTimeText = useRemainingTimeText(booking);
  return (
    <Row style={[styles.bar, { backgroundColor: colors.mediaOverlay }]}>
      <Column flex={1}>
        <Text variant="heading" color="onHero" role="heading" numberOfLines={1}>
          {booking.otherMember.name}
        </Text>
        <Text variant="secondary" color="onHero" role="timer">
          {remainingTimeText}
        </Text>
      </Column>
      {isPeerMuted ? (
        <Tag icon="microphone-off" label={t('call.peerMuted')} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderRadius: RADIUS.hero,
  },
});
