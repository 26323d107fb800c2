import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeletePost } from '../../api/posts';
import { PAGE_MARGIN } from '../../assets/theme';
import { Column, Row } from '../../components';
import { LinkedText } from '../../components/content/LinkedText';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { useTheme } from '../../providers/ThemeProvider';
import { SQUARE_ROUTES } from '../../utils/routes/square';
import { AuthorLink } from './AuthorLink';
import { DeferredPostImages } from './DeferredPostImages';
import { PostActions } from './PostActions';
import { PostTypeTag } from './PostTypeTag';
import { useMenuActions } from './useMenuActions';

function PostMenu({ post, onRemoved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletePost = useDeletePost();
  const actions = useMenuActions({
    item: post,
    localeSection: 'posts',
    onEdit: () =>
      navigation.navigate(SQUARE_ROUTES.postEditor, { postId: post.id }),
    deleteItem: () => deletePost.mutateAsync(post.id).then(onRemoved),
  });
  return (
    <ContentMenu
      targetType="post"
      targetId={post.id}
      author={post.author}
      title={t('posts.menuTitle', { name: post.author.name })}
      actions={actions}
      onBlocked={onRemoved}
      icon="dots-horizontal"
      color="textSecondary"
      style={styles.menu}
    />
  );
}

/** The edge-to-edge surface of a post. */
export function PostSurface({ style, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.surface,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** `textProps` go to LinkedText. `onRemoved` runs after the member deletes the post or blocks its author. */
export function PostCard({ post, textProps, onComment, onRemoved, style }) {
  return (
    <PostSurface style={style}>
      <Column gap={8} style={styles.content}>
        <Row gap={0} align="flex-start">
          <AuthorLink item={post} tag={<PostTypeTag type={post.type} />} />
          <PostMenu post={post} onRemoved={onRemoved} />
        </Row>
        <ModerationNotice moderationStatus={post.moderationStatus} />
        {post.body ? <LinkedText text={post.body} {...textProps} /> : null}
      </Column>
      {post.images.length > 0 ? <DeferredPostImages post={post} /> : null}
      <PostActions post={post} onComment={onComment} />
    </PostSurface>
  );
}

/** A post in a list. `post` is its only prop, so a like re-renders one row. */
export const PostRow = memo(function PostRowContent({ post }) {
  const navigation = useNavigation();

  function openPost(params) {
    navigation.navigate(SQUARE_ROUTES.post, { postId: post.id, ...params });
  }

  return (
    <PostCard
      post={post}
      textProps={{ isFoldable: true, onPress: () => openPost() }}
      onComment={() => openPost({ shouldFocusInput: post.commentCount === 0 })}
    />
  );
});

const styles = StyleSheet.create({
  surface: { borderTopWidth: 1, borderBottomWidth: 1 },
  content: { paddingTop: 12, paddingHorizontal: PAGE_MARGIN },
  menu: { marginTop: -10, marginRight: -10 },
});
