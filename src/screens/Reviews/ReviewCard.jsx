import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUserId } from '../../api/context';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import {
  Avatar,
  Button,
  Card,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components';
import { LinkedText } from '../../components/content/LinkedText';
import { Stars } from '../../components/content/Rating';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { useTheme } from '../../providers/ThemeProvider';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { REVIEW_ROUTES } from '../../utils/routes/reviews';

/** The menu of `item`, a review or a reply: Edit for its author, and Report and Block for others. */
function ItemMenu({ item, editLabel, onEdit, ...props }) {
  const canEdit =
    useUserId() === item.author.id && item.moderationStatus !== 'hidden';
  const editAction = {
    icon: 'pencil-outline',
    title: editLabel,
    requiresNetwork: true,
    onPress: onEdit,
  };
  return (
    <ContentMenu
      icon="dots-horizontal"
      color="textSecondary"
      targetId={item.id}
      author={item.author}
      actions={canEdit ? [editAction] : []}
      style={styles.menu}
      {...props}
    />
  );
}

function Reply({ reviewId, reply }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const heading = t('reviews.reply.heading', { name: reply.author.name });
  return (
    <Column
      gap={4}
      style={[styles.reply, { backgroundColor: colors.surfaceVariant }]}
    >
      <Row justify="space-between">
        <Text variant="secondaryStrong">
          {joinDetails(heading, reply.editedAt && t('reviews.edited'))}
        </Text>
        <ItemMenu
          targetType="reviewReply"
          item={reply}
          title={heading}
          editLabel={t('reviews.reply.edit')}
          onEdit={() =>
            navigation.navigate(REVIEW_ROUTES.replyEditor, { reviewId })
          }
        />
      </Row>
      <ModerationNotice moderationStatus={reply.moderationStatus} />
      <LinkedText text={reply.body} isFoldable />
    </Column>
  );
}

/** The author, stars and date of a review. */
export function ReviewByline({ review }) {
  const { t } = useTranslation();
  const { author } = review;
  return (
    <Row gap={10}>
      <Avatar name={author.name} url={author.avatarUrl} />
      <Column flex={1} gap={1}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {author.name}
        </Text>
        <Row gap={6}>
          <Stars value={review.stars} />
          <Text variant="secondary">
            {joinDetails(
              formatDay(review.createdAt),
              review.editedAt && t('reviews.edited'),
            )}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

function PurchaseLabel({ review }) {
  const { t } = useTranslation();
  if (review.isFree) {
    return (
      <Row gap={5}>
        <Icon name="gift-outline" size={15} color="textSecondary" />
        <Text variant="secondary">
          {t(`reviews.free.${review.purchaseType}`)}
        </Text>
      </Row>
    );
  }
  return (
    <Row gap={5}>
      <Icon name="check-decagram" size={15} color="success" />
      <Text variant="secondary" numberOfLines={1}>
        {joinDetails(
          t(`reviews.verified.${review.purchaseType}`),
          review.listingTitle,
        )}
      </Text>
    </Row>
  );
}

export const ReviewCard = memo(function ReviewCard({ review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: reviewId, author, reply } = review;
  const canReply = useUserId() === review.recipientId && !reply;
  return (
    <Card gap={10}>
      <ModerationNotice moderationStatus={review.moderationStatus} />
      <Row>
        <Touchable
          disabled={author.isDeleted}
          onPress={() =>
            navigation.push(ACCOUNT_ROUTES.profile, { userId: author.id })
          }
          style={styles.author}
        >
          <ReviewByline review={review} />
        </Touchable>
        <ItemMenu
          targetType="review"
          item={review}
          title={t('reviews.menuTitle', { name: author.name })}
          editLabel={t('reviews.edit')}
          onEdit={() => navigation.navigate(REVIEW_ROUTES.editor, { reviewId })}
        />
      </Row>
      {review.body ? <LinkedText text={review.body} isFoldable /> : null}
      <PurchaseLabel review={review} />
      {reply ? <Reply reviewId={reviewId} reply={reply} /> : null}
      {canReply ? (
        <Button
          variant="tonal"
          icon="reply-outline"
          label={t('reviews.reply.action')}
          isCompact
          requiresNetwork
          onPress={() =>
            navigation.navigate(REVIEW_ROUTES.replyEditor, { reviewId })
          }
        />
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  author: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  menu: { marginVertical: -12, marginRight: -8 },
  reply: { padding: 12, borderRadius: RADIUS.card },
});
