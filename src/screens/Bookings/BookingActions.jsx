import { JOIN_LEAD_MINUTES } from '@dandali/common/bookings.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BOOKING_DEPENDENT_KEYS } from '../../api/bookings';
import { ActionBar, Button, Text } from '../../components';
import { BOOKING_ROUTES } from '../../utils/routes/mentors';
import { PAYMENT_ROUTES } from '../../utils/routes/payments';
import { HoldCountdown } from './BookingStatus';
import { useCallPhase, useHasPassed } from './ServerClock';

export function openBookingPayment(navigation, booking) {
  navigation.navigate(PAYMENT_ROUTES.payment, {
    purchaseId: booking.id,
    invalidatedKeys: BOOKING_DEPENDENT_KEYS,
  });
}

export function JoinButton({ booking, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="video-outline"
      label={t('bookings.join')}
      requiresNetwork
      onPress={() =>
        navigation.navigate(BOOKING_ROUTES.call, { bookingId: booking.id })
      }
      {...props}
    />
  );
}

/** The countdown of an unpaid booking and, for the mentee, the button that pays for it. */
export function HoldActions({ booking, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpired = useHasPassed(booking.holdExpiresAt);
  return (
    <>
      <HoldCountdown booking={booking} />
      {booking.viewerRole === 'mentee' && !hasExpired ? (
        <Button
          label={t('bookings.pay')}
          requiresNetwork
          onPress={() => openBookingPayment(navigation, booking)}
          {...buttonProps}
        />
      ) : null}
    </>
  );
}

export function BookingActionBar({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callPhase = useCallPhase(booking);
  if (booking.status === 'pending_payment') {
    return (
      <ActionBar>
        <HoldActions booking={booking} />
      </ActionBar>
    );
  }
  if (callPhase !== 'closed') {
    return (
      <ActionBar>
        {callPhase === 'upcoming' ? (
          <Text variant="secondary" isCentered>
            {t('bookings.joinHint', { minutes: JOIN_LEAD_MINUTES })}
          </Text>
        ) : null}
        <JoinButton booking={booking} isDisabled={callPhase === 'upcoming'} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {booking.viewerRole === 'mentee' && !booking.otherMember.isDeleted ? (
        <Button
          label={t('bookings.bookAgain')}
          onPress={() =>
            navigation.navigate(BOOKING_ROUTES.create, {
              mentorId: booking.mentorId,
            })
          }
        />
      ) : (
        <Button
          variant="tonal"
          label={t('bookings.viewAll')}
          onPress={() => navigation.popTo(BOOKING_ROUTES.list)}
        />
      )}
    </ActionBar>
  );
}
