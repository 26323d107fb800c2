import { PostQueueProvider } from '../providers/PostQueueProvider';
import { useRealtimeConnection } from '../providers/useRealtimeConnection';
import { useAccountLanguageSync } from '../screens/Language/useAccountLanguageSync';
import { useLiveNotifications } from '../screens/Notifications/useLiveNotifications';
import { usePostSender } from '../screens/Square/usePostSender';
import { MEMBER_SCREENS } from './memberScreens';
import { ScreenStack } from './ScreenStack';

/** Runs the subscriptions that last as long as the session. Its state changes do not re-render the screens. */
function SessionSubscriptions() {
  useRealtimeConnection();
  useLiveNotifications();
  usePostSender();
  useAccountLanguageSync();
  return null;
}

export function MemberNavigator() {
  return (
    <PostQueueProvider>
      <ScreenStack screens={MEMBER_SCREENS} />
      <SessionSubscriptions />
    </PostQueueProvider>
  );
}
