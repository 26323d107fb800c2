import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFailedEntry } from '../../api/chat/useOutbox';
import { useUserId } from '../../api/context';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { formatDay, formatTime, isToday } from '../../utils/dates';
import { formatBadgeCount } from '../../utils/format';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Flex';

function UnreadBadge({ unreadCount, isMuted }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (isMuted) {
    return (
      <View role="img" aria-label={t('chat.muted')}>
        <Icon name="bell-off-outline" size={18} />
      </View>
    );
  }
  if (unreadCount === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }]}>
      <Text
        variant="tag"
        color="onPrimary"
        aria-label={t('chat.unreadCount', { count: unreadCount })}
      >
        {formatBadgeCount(unreadCount)}
      </Text>
    </View>
  );
}

function describeLastMessage(t, { lastMessage, userId, isGroup }) {
  if (!lastMessage) {
    return t('chat.noMessages');
  }
  const { author, excerpt } = lastMessage;
  const text = excerpt.replace(/\s+/g, ' ') || t('chat.roomPost');
  if (author.id === userId) {
    return t('chat.ownExcerpt', { text });
  }
  return isGroup
    ? t('chat.memberExcerpt', { name: author.name.split(' ')[0], text })
    : text;
}

function Excerpt({ thread, isUnread, isGroup }) {
  const { t } = useTranslation();
  const userId = useUserId();
  // An enquiry has a `threadId`; a room or a direct thread shares its `id` with the thread.
  const failedEntry = useFailedEntry(thread.threadId ?? thread.id);
  const { lastMessage } = thread;
  const color = isUnread ? 'text' : 'textSecondary';
  return (
    <Text
      variant="secondary"
      color={failedEntry ? 'error' : color}
      numberOfLines={1}
      style={styles.fill}
    >
      {failedEntry
        ? t('chat.failedExcerpt', { text: failedEntry.body })
        : describeLastMessage(t, { lastMessage, userId, isGroup })}
    </Text>
  );
}

/** A list row for `thread`, which has `lastMessage`, `unreadCount` and `isMuted`. `children` go below the title. */
export function ThreadRow({
  thread,
  leading,
  title,
  isGroup,
  onPress,
  children,
}) {
  const { lastMessage, unreadCount, isMuted } = thread;
  const isUnread = unreadCount > 0 && !isMuted;
  const sentAt = lastMessage?.createdAt;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <Column flex={1} gap={2}>
        <Row>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          {sentAt ? (
            <Text
              variant={isUnread ? 'tag' : 'caption'}
              color={isUnread ? 'primary' : 'textSecondary'}
            >
              {isToday(sentAt) ? formatTime(sentAt) : formatDay(sentAt)}
            </Text>
          ) : null}
        </Row>
        {children}
        <Row>
          <Excerpt thread={thread} isUnread={isUnread} isGroup={isGroup} />
          <UnreadBadge unreadCount={unreadCount} isMuted={isMuted} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  fill: { flex: 1 },
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
  },
});
