import { JOIN_LEAD_MINUTES } from '@dandali/common/bookings.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../api/bookings';
import {
  Button,
  DetailScreen,
  EmptyState,
  Header,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { usePlayer } from '../../providers/PlayerProvider';
import { ServerClockProvider, useCallPhase } from '../Bookings/ServerClock';
import { ActiveCall } from './ActiveCall';
import { CallLobby } from './CallLobby';
import { useLocalMedia } from './useLocalMedia';

/** Holds the camera and the microphone, so unmounting it releases them. */
function CallRoom({ booking, onEnd }) {
  const { stopPlayback } = usePlayer();
  // Even paused, the podcast player resets the iOS audio category.
  useEffect(() => stopPlayback(), [stopPlayback]);

  const localMedia = useLocalMedia();
  const [hasJoined, setHasJoined] = useState(false);
  return hasJoined ? (
    <ActiveCall booking={booking} localMedia={localMedia} onEnd={onEnd} />
  ) : (
    <CallLobby
      booking={booking}
      localMedia={localMedia}
      onJoin={() => setHasJoined(true)}
    />
  );
}

/** `reason` is "upcoming", "closed", "left" or "replaced". */
function InactiveCall({ reason, onRejoin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = (
    <>
      <Button
        label={t('call.inactive.back')}
        onPress={() => navigation.goBack()}
      />
      {onRejoin ? (
        <Button
          variant="text"
          label={t('call.inactive.rejoin')}
          onPress={onRejoin}
        />
      ) : null}
    </>
  );
  return (
    <Screen header={<Header />}>
      <ScrollContent>
        <EmptyState
          icon={
            reason === 'upcoming' ? 'clock-outline' : 'phone-hangup-outline'
          }
          title={t(`call.inactive.${reason}.title`)}
          message={t(`call.inactive.${reason}.message`, {
            minutes: JOIN_LEAD_MINUTES,
          })}
          action={actions}
        />
      </ScrollContent>
    </Screen>
  );
}

function BookingCall({ booking }) {
  const callPhase = useCallPhase(booking);
  const [endReason, setEndReason] = useState(null);
  if (callPhase !== 'open') {
    return <InactiveCall reason={callPhase} />;
  }
  if (endReason) {
    return (
      <InactiveCall reason={endReason} onRejoin={() => setEndReason(null)} />
    );
  }
  return <CallRoom booking={booking} onEnd={setEndReason} />;
}

export function CallScreen({ route }) {
  const query = useBooking(route.params.bookingId);
  if (!query.data) {
    return (
      <DetailScreen
        query={query}
        header={<Header />}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={360} />
            <SkeletonBlock height={76} />
          </Skeleton>
        }
      />
    );
  }
  return (
    <ServerClockProvider
      serverTime={query.data.serverTime}
      receivedAtMs={query.dataUpdatedAt}
    >
      <BookingCall booking={query.data} />
    </ServerClockProvider>
  );
}
