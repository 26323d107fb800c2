import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ShortcutGrid } from '../../components/controls/ShortcutGrid';
import { JOB_ROUTES } from '../../utils/routes/jobs';
import { BOOKING_ROUTES } from '../../utils/routes/mentors';
import { MESSAGE_ROUTES } from '../../utils/routes/messages';
import { ORDER_ROUTES } from '../../utils/routes/shop';

export function MeShortcuts({ overview = {} }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    unreadMessageCount = 0,
    unpaidBookingCount = 0,
    unpaidOrderCount = 0,
  } = overview;
  const shortcuts = [
    {
      icon: 'message-outline',
      label: t('messages.title'),
      badgeCount: unreadMessageCount,
      badgeLabel: t('me.counts.unread', { count: unreadMessageCount }),
      onPress: () => navigation.navigate(MESSAGE_ROUTES.list),
    },
    {
      icon: 'clipboard-check-outline',
      label: t('me.shortcuts.applications'),
      onPress: () => navigation.navigate(JOB_ROUTES.applications),
    },
    {
      icon: 'calendar-check-outline',
      label: t('me.shortcuts.bookings'),
      badgeCount: unpaidBookingCount,
      badgeLabel: t('me.counts.toPay', { count: unpaidBookingCount }),
      onPress: () => navigation.navigate(BOOKING_ROUTES.list),
    },
    {
      icon: 'package-variant-closed',
      label: t('me.shortcuts.orders'),
      badgeCount: unpaidOrderCount,
      badgeLabel: t('me.counts.toPay', { count: unpaidOrderCount }),
      onPress: () => navigation.navigate(ORDER_ROUTES.orders),
    },
  ];
  return <ShortcutGrid shortcuts={shortcuts} />;
}
