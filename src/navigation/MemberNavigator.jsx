import { useRealtimeConnection } from '../providers/useRealtimeConnection';
import { useLiveNotifications } from '../screens/Notifications/useLiveNotifications';
import { MEMBER_SCREENS } from './memberScreens';
import { ScreenStack } from './ScreenStack';

/** Runs the subscriptions that last as long as the session. Its state changes do not re-render the screens. */
function SessionSubscriptions() {
  useRealtimeConnection();
  useLiveNotifications();
  return null;
}

export function MemberNavigator() {
  return (
    <>
      <ScreenStack screens={MEMBER_SCREENS} />
      <SessionSubscriptions />
    </>
  );
}
