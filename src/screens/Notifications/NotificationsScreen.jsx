import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../api/account';
import {
  useMarkAllNotificationsRead,
  useNotifications,
} from '../../api/notifications';
import { PAGE_MARGIN, RADIUS } from '../../assets/theme';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Header,
  IconButton,
  IconCircle,
  PagedList,
  Row,
  RowListSkeleton,
  Screen,
  showErrorToast,
  Text,
} from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { formatElapsedTime } from '../../utils/dates';
import { openTab } from '../../utils/navigation';
import { SETTINGS_ROUTES } from '../../utils/routes/settings';
import { TAB_ROUTES } from '../../utils/routes/tabs';
import { describeNotification } from './describeNotification';
import { PermissionNotice } from './PermissionNotice';
import { useOpenNotification } from './useOpenNotification';

function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone, title, body } = describeNotification(notification);
  const { isRead } = notification;
  return (
    <Card onPress={onPress}>
      <Row gap={12} align="flex-start">
        <IconCircle name={icon} tone={tone} />
        <Column flex={1} gap={2}>
          <Text variant={isRead ? 'label' : 'bodyStrong'}>{title}</Text>
          <Text color={isRead ? 'textSecondary' : 'text'}>{body}</Text>
          <Text variant="secondary">
            {formatElapsedTime(notification.createdAt)}
          </Text>
        </Column>
        {isRead ? null : (
          <View
            aria-label={t('notifications.unread')}
            style={[styles.unreadDot, { backgroundColor: colors.primary }]}
          />
        )}
      </Row>
    </Card>
  );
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
      <PagedList
        query={query}
        gap={8}
        renderItem={notification => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        skeleton={<RowListSkeleton />}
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
  unreadDot: { width: 10, height: 10, marginTop: 6, borderRadius: RADIUS.pill },
});
