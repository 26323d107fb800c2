import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteComment } from '../../api/comments';
import { Column, Row } from '../../components';
import { LinkedText } from '../../components/content/LinkedText';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { AuthorLink } from './AuthorLink';
import { useMenuActions } from './useMenuActions';

const AVATAR_SIZE = 34;

export const CommentRow = memo(function CommentRowContent({ comment, onEdit }) {
  const { t } = useTranslation();
  const deleteComment = useDeleteComment();
  const { id, author, body, moderationStatus } = comment;
  const actions = useMenuActions({
    item: comment,
    localeSection: 'comments',
    onEdit: () => onEdit(comment),
    deleteItem: () => deleteComment.mutateAsync(comment),
  });
  return (
    <Column gap={4} style={styles.row}>
      <Row gap={0} align="flex-start">
        <AuthorLink item={comment} avatarSize={AVATAR_SIZE} />
        <ContentMenu
          targetType="comment"
          targetId={id}
          author={author}
          title={t('comments.menuTitle', { name: author.name })}
          actions={actions}
          icon="dots-horizontal"
          color="textSecondary"
          style={styles.menu}
        />
      </Row>
      <Column gap={8} style={styles.content}>
        <LinkedText text={body} isFoldable />
        <ModerationNotice moderationStatus={moderationStatus} />
      </Column>
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 12, paddingLeft: 14, paddingRight: 2 },
  menu: { marginTop: -10 },
  content: { paddingLeft: AVATAR_SIZE + 12, paddingRight: 12 },
});
