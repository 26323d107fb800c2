import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import {
  Avatar,
  Card,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components';
import { joinDetails } from '../../utils/format';
import { BOOKING_ROUTES } from '../../utils/routes/mentors';
import { formatSessionStart } from '../../utils/sessionTimes';
import { HoldActions, JoinButton } from './BookingActions';
import { BookingStatusTag } from './BookingStatus';
import { useCallPhase } from './ServerClock';

export function BookingCard({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callPhase = useCallPhase(booking);
  const { otherMember } = booking;
  return (
    <Card>
      <Touchable
        hitSlop={12}
        onPress={() =>
          navigation.navigate(BOOKING_ROUTES.detail, { bookingId: booking.id })
        }
        style={styles.summary}
      >
        <Row>
          <Icon name="calendar-clock-outline" size={20} color="primary" />
          <Text variant="heading" style={styles.startTime}>
            {formatSessionStart(booking.startAt)}
          </Text>
          <BookingStatusTag status={booking.status} />
        </Row>
        <Divider bold />
        <Row gap={12}>
          <Avatar
            name={otherMember.name}
            url={otherMember.avatarUrl}
            size={44}
          />
          <Column flex={1}>
            <Text variant="label" numberOfLines={1}>
              {otherMember.name}
            </Text>
            <Text variant="secondary">
              {joinDetails(
                booking.viewerRole === 'mentee'
                  ? t('bookings.yourMentor')
                  : t('bookings.yourMentee'),
                t('mentors.duration', { minutes: booking.durationMin }),
              )}
            </Text>
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </Touchable>
      {booking.status === 'pending_payment' ? (
        <HoldActions booking={booking} variant="tonal" isCompact />
      ) : null}
      {callPhase === 'open' ? <JoinButton booking={booking} isCompact /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  startTime: { flex: 1 },
});
