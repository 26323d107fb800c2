import { isFreeSession } from '@dandali/common/mentors.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BOOKINGS_KEY, useBooking } from '../../api/bookings';
import {
  Card,
  Column,
  DetailScreen,
  Header,
  Hero,
  ListGroup,
  MemberRow,
  Notice,
  Row,
  Text,
} from '../../components';
import { LinkedText } from '../../components/content/LinkedText';
import { MessageButton } from '../../components/chat/MessageButton';
import { DisputeButton } from '../../components/money/DisputeButton';
import { PurchaseSummary } from '../../components/money/PurchaseSummary';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { HeroSkeleton } from '../../components/states/Skeleton';
import {
  formatSessionDate,
  formatSessionPeriod,
} from '../../utils/sessionTimes';
import { PurchaseReview } from '../Reviews/PurchaseReview';
import { BookingActionBar } from './BookingActions';
import { BookingStatusTag } from './BookingStatus';
import { CancelBookingRow } from './CancelBookingRow';
import { ServerClockProvider, useHasPassed } from './ServerClock';

function SessionHero({ booking }) {
  const { t } = useTranslation();
  return (
    <Hero>
      <Row justify="space-between" canWrap>
        <Text variant="label" color="onHero">
          {formatSessionDate(booking.startAt)}
        </Text>
        <BookingStatusTag status={booking.status} />
      </Row>
      <Column gap={2}>
        <Text
          variant="display"
          maxFontSizeMultiplier={1.2}
          color="onHero"
          style={booking.status === 'cancelled' && styles.cancelledPeriod}
        >
          {formatSessionPeriod(booking)}
        </Text>
        <Text color="onHero">
          {t('bookings.sessionDescription', { minutes: booking.durationMin })}
        </Text>
      </Column>
    </Hero>
  );
}

function NoteCard({ booking }) {
  const { t } = useTranslation();
  const isAuthor = booking.viewerRole === 'mentee';
  return (
    <Card gap={6}>
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {isAuthor ? t('bookings.ownNote') : t('bookings.menteeNote')}
        </Text>
        {isAuthor ? null : (
          <ContentMenu
            targetType="booking"
            targetId={booking.id}
            author={booking.otherMember}
            color="textSecondary"
            style={styles.noteMenu}
          />
        )}
      </Row>
      <LinkedText text={booking.note} />
    </Card>
  );
}

function BookingDetails({ booking }) {
  const { t } = useTranslation();
  const { otherMember, purchase, status, statusReason, viewerRole } = booking;
  const hasStarted = useHasPassed(booking.startAt);
  const canCancel =
    status === 'pending_payment' || (status === 'confirmed' && !hasStarted);
  return (
    <>
      <SessionHero booking={booking} />
      {statusReason ? (
        <Notice
          tone="neutral"
          message={t(`bookings.reasons.${statusReason}`, {
            context: viewerRole,
            name: otherMember.name,
          })}
        />
      ) : null}
      <PurchaseReview type="booking" target={booking} payee={otherMember} />
      <ListGroup>
        <MemberRow member={otherMember} avatarSize={48} />
        {booking.confirmedAt && !otherMember.isDeleted ? (
          <MessageButton
            reason="booking"
            sourceId={booking.id}
            variant="text"
            label={
              viewerRole === 'mentee'
                ? t('bookings.messageMentor')
                : t('bookings.messageMentee')
            }
          />
        ) : null}
      </ListGroup>
      {booking.note ? <NoteCard booking={booking} /> : null}
      <PurchaseSummary purchase={purchase} />
      {canCancel ? <CancelBookingRow booking={booking} /> : null}
      {hasStarted && !isFreeSession(booking) ? (
        <DisputeButton purchase={purchase} invalidatedKeys={[BOOKINGS_KEY]} />
      ) : null}
    </>
  );
}

export function BookingScreen({ route }) {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  return (
    <ServerClockProvider
      serverTime={query.data?.serverTime}
      receivedAtMs={query.dataUpdatedAt}
    >
      <DetailScreen
        query={query}
        header={<Header title={t('bookings.detailTitle')} />}
        skeleton={<HeroSkeleton />}
        renderContent={booking => <BookingDetails booking={booking} />}
        renderFooter={booking => <BookingActionBar booking={booking} />}
      />
    </ServerClockProvider>
  );
}

const styles = StyleSheet.create({
  cancelledPeriod: { textDecorationLine: 'line-through' },
  noteMenu: { margin: -11 },
});
