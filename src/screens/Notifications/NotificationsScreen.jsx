import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../api/account';
import {
  useMarkAllNotificationsRead,
  useNotifications,
} from '../../api/notifications';
import { PAGE_MARGIN } from '../../assets/theme';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Screen,
  SectionedList,
  showErrorToast,
} from '../../components';
import { isToday } from '../../utils/dates';
import { openTab } from '../../utils/navigation';
import { SETTINGS_ROUTES } from '../../utils/routes/settings';
import { TAB_ROUTES } from '../../utils/routes/tabs';
import { NotificationRow } from './NotificationRow';
import { PermissionNotice } from './PermissionNotice';
import { useOpenNotification } from './useOpenNotification';

const RECENT_DAY_COUNT = 7;

function getPeriod({ createdAt }) {
  if (isToday(createdAt)) {
    return 'today';
  }
  return dayjs().diff(createdAt, 'day') < RECENT_DAY_COUNT ? 'week' : 'earlier';
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useNotifications();
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();
  const hasUnread = useAccount().data?.unreadNotificationCount > 0;
  const markAllButton = (
    <IconButton
      icon="check-all"
      label={t('notifications.markAllRead')}
      requiresNetwork
      onPress={() => markAllRead.mutate(undefined, { onError: showErrorToast })}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t('notifications.title')}
          actions={
            <>
              {hasUnread ? markAllButton : null}
              <IconButton
                icon="cog-outline"
                label={t('notifications.preferences.title')}
                onPress={() =>
                  navigation.navigate(SETTINGS_ROUTES.notifications)
                }
              />
            </>
          }
        />
      }
      query={query}
    >
      <PermissionNotice style={styles.permissionNotice} />
      <SectionedList
        query={query}
        getSectionTitle={notification =>
          t(`notifications.periods.${getPeriod(notification)}`)
        }
        renderRow={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={
              <Button
                label={t('jobs.browse')}
                onPress={() => openTab(TAB_ROUTES.jobs)}
              />
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  permissionNotice: { paddingBottom: 8, paddingHorizontal: PAGE_MARGIN },
});
