import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReloadMessage } from '../../api/chat/useChat';
import { RADIUS } from '../../assets/theme';
import { formatTime } from '../../utils/dates';
import { formatNumber } from '../../utils/format';
import { SQUARE_ROUTES } from '../../utils/routes/square';
import { Card } from '../content/Card';
import { Icon } from '../content/Icon';
import { RemoteImage } from '../content/RemoteImage';
import { Tag } from '../content/Tag';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';

function Counter({ icon, count, label }) {
  return (
    <Row gap={6}>
      <Icon name={icon} size={18} />
      <Text variant="secondary" aria-label={label}>
        {formatNumber(count)}
      </Text>
    </Row>
  );
}

export function RoomPostCard({ message, isOwn, authorName, onOpenMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reloadMessage = useReloadMessage();
  const { id, excerpt, imageUrl, likeCount, commentCount } = message.post;

  function handlePress() {
    // The member may like, comment on, edit or delete the post before they come back.
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      reloadMessage(message);
    });
    navigation.navigate(SQUARE_ROUTES.post, { postId: id });
  }

  return (
    <Card
      gap={8}
      onPress={handlePress}
      onLongPress={isOwn ? undefined : onOpenMenu}
      style={styles.card}
    >
      <Row>
        <Tag tone="primary" label={t('chat.roomPost')} />
        <Text variant="secondaryStrong" color="primary" numberOfLines={1}>
          {authorName}
        </Text>
      </Row>
      {excerpt ? <Text numberOfLines={4}>{excerpt}</Text> : null}
      {imageUrl ? (
        <RemoteImage url={imageUrl} variant="card" style={styles.image} />
      ) : null}
      <Row gap={20}>
        <Counter
          icon="heart-outline"
          count={likeCount}
          label={t('chat.likeCount', { count: likeCount })}
        />
        <Counter
          icon="comment-outline"
          count={commentCount}
          label={t('chat.commentCount', { count: commentCount })}
        />
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatTime(message.createdAt)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '80%' },
  image: { width: '100%', aspectRatio: 16 / 9, borderRadius: RADIUS.card - 4 },
  time: { flex: 1, textAlign: 'right' },
});
