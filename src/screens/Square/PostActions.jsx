import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToggleLike } from '../../api/posts';
import { PAGE_MARGIN, TOUCH_TARGET } from '../../assets/theme';
import { Icon, Row, showErrorToast, Text, Touchable } from '../../components';
import { ShareButton } from '../../components/controls/ShareButton';
import { formatNumber } from '../../utils/format';

export function PostActions({ post, onComment }) {
  const { t } = useTranslation();
  const toggleLike = useToggleLike();
  const { author, type, isLiked, likeCount, commentCount } = post;
  const likeLabel = t('posts.likeLabel', { count: likeCount });

  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        aria-label={likeLabel}
        aria-selected={isLiked}
        requiresNetwork
        onPress={() => toggleLike.mutateAsync(post).catch(showErrorToast)}
        style={styles.action}
      >
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          color={isLiked ? 'error' : 'textSecondary'}
        />
        <Text variant="chip" color="textSecondary">
          {likeCount > 0 ? formatNumber(likeCount) : likeLabel}
        </Text>
      </Touchable>
      <Touchable onPress={onComment} style={styles.action}>
        <Icon name="comment-outline" size={21} />
        <Text variant="chip" color="textSecondary" numberOfLines={1}>
          {t('posts.commentCount', { count: commentCount, context: type })}
        </Text>
      </Touchable>
      <ShareButton
        link={{ type: 'post', id: post.id }}
        message={t('posts.shareMessage', { name: author.name })}
        color="textSecondary"
        style={styles.shareButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 2, paddingRight: 6 },
  action: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingLeft: PAGE_MARGIN,
    paddingRight: 10,
  },
  shareButton: { marginLeft: 'auto' },
});
