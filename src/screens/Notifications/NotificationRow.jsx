import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { Column, IconCircle, Row, Text, Touchable } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { formatElapsedTime } from '../../utils/dates';
import { describeNotification } from './describeNotification';

function UnreadDot() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="img"
      aria-label={t('notifications.unread')}
      style={[
        styles.unreadDot,
        { backgroundColor: colors.primary, borderColor: colors.surface },
      ]}
    />
  );
}

export function NotificationRow({ notification, onPress }) {
  const { icon, tone, title, body } = describeNotification(notification);
  const { isRead, createdAt } = notification;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View>
        <IconCircle name={icon} tone={isRead ? 'neutral' : tone} />
        {isRead ? null : <UnreadDot />}
      </View>
      <Column flex={1} gap={2}>
        <Row justify="space-between" rowGap={0} canWrap>
          <Text variant={isRead ? 'label' : 'bodyStrong'}>{title}</Text>
          <Text
            variant={isRead ? 'caption' : 'tag'}
            color={isRead ? 'textSecondary' : 'primary'}
          >
            {formatElapsedTime(createdAt)}
          </Text>
        </Row>
        <Text color={isRead ? 'textSecondary' : 'text'}>{body}</Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
  unreadDot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
