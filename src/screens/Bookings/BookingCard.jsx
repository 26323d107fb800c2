import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Column, Row, Text, Touchable } from '../../components';
import { DateTile } from '../../components/content/DateTile';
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
  const { otherMember, status } = booking;
  const isActive = status === 'pending_payment' || status === 'confirmed';
  return (
    <Card>
      <Touchable
        hitSlop={12}
        onPress={() =>
          navigation.navigate(BOOKING_ROUTES.detail, { bookingId: booking.id })
        }
        style={styles.summary}
      >
        <DateTile
          time={booking.startAt}
          tone={isActive ? 'primary' : 'neutral'}
        />
        <Column flex={1} gap={10}>
          <Column gap={2}>
            <Text variant="heading">{formatSessionStart(booking.startAt)}</Text>
            <Text variant="secondary">
              {joinDetails(
                booking.viewerRole === 'mentee'
                  ? t('bookings.yourMentor')
                  : t('bookings.yourMentee'),
                t('mentors.duration', { minutes: booking.durationMin }),
              )}
            </Text>
          </Column>
          <Row justify="space-between" canWrap>
            <Row style={styles.member}>
              <Avatar
                name={otherMember.name}
                url={otherMember.avatarUrl}
                size={28}
              />
              <Text variant="label" numberOfLines={1}>
                {otherMember.name}
              </Text>
            </Row>
            <BookingStatusTag status={status} />
          </Row>
        </Column>
      </Touchable>
      {status === 'pending_payment' ? (
        <HoldActions booking={booking} variant="tonal" isCompact />
      ) : null}
      {callPhase === 'open' ? <JoinButton booking={booking} isCompact /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  member: { maxWidth: '100%' },
});
