import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useComments } from '../../api/comments';
import { useCachedPost } from '../../api/posts';
import { PAGE_MARGIN } from '../../assets/theme';
import {
  Column,
  GroupedItem,
  Header,
  IconCircle,
  PagedList,
  Row,
  RowListSkeleton,
  Screen,
  ScrollContent,
  Text,
  useSheet,
} from '../../components';
import { KeyboardAvoidingScreen } from '../../components/layout/KeyboardAvoidingScreen';
import { CommentBar } from './CommentBar';
import { CommentEditorSheet } from './CommentEditorSheet';
import { CommentRow } from './CommentRow';
import { JoinRoomPrompt } from './JoinRoomPrompt';
import { PostCard } from './PostCard';
import { PostListSkeleton } from './PostList';

function NoComments({ postType }) {
  const { t } = useTranslation();
  return (
    <Column gap={10} align="center" style={styles.noComments}>
      <IconCircle name="comment-text-outline" size={56} />
      <Text color="textSecondary" isCentered>
        {t('comments.empty', { context: postType })}
      </Text>
    </Column>
  );
}

function PostWithHeading({ post, onComment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <PostCard
        post={post}
        onComment={onComment}
        // On a slow network the member may have left the screen before the reply arrives.
        onRemoved={() => navigation.isFocused() && navigation.goBack()}
        style={styles.post}
      />
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {t('comments.heading', { context: post.type })}
        </Text>
        {post.commentCount > 1 ? (
          <Text variant="secondary">{t('comments.order')}</Text>
        ) : null}
      </Row>
    </>
  );
}

function PostThread({ postId, shouldFocusInput }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const query = useComments(postId);
  const cachedPost = useCachedPost(postId);
  const post = query.error?.statusCode === 404 ? null : cachedPost;

  const editorSheet = useSheet();
  const [editedComment, setEditedComment] = useState(null);
  const openEditorSheet = editorSheet.open;
  const handleEdit = useCallback(
    comment => {
      setEditedComment(comment);
      openEditorSheet();
    },
    [openEditorSheet],
  );

  function scrollToNewestComment() {
    listRef.current?.scrollToIndex({
      index: 0,
      viewPosition: 0.5,
      animated: true,
    });
  }

  if (query.error?.code === 'ROOM_MEMBERSHIP_REQUIRED') {
    return (
      <Screen header={<Header title={t('posts.types.post')} />}>
        <ScrollContent>
          <JoinRoomPrompt
            roomId={query.error.details.roomId}
            onJoined={query.refetch}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <KeyboardAvoidingScreen
      header={<Header title={t(`posts.types.${post?.type ?? 'post'}`)} />}
      query={query}
      footer={
        post ? (
          <CommentBar
            post={post}
            inputRef={inputRef}
            shouldFocus={shouldFocusInput}
            onSent={scrollToNewestComment}
          />
        ) : null
      }
    >
      <PagedList
        query={query}
        listRef={listRef}
        gap={0}
        shouldKeepHeaderMounted
        header={
          post ? (
            <PostWithHeading
              post={post}
              onComment={() => inputRef.current.focus()}
            />
          ) : null
        }
        skeleton={post ? <RowListSkeleton /> : <PostListSkeleton />}
        emptyState={<NoComments postType={post?.type} />}
        renderItem={(comment, { isFirst, isLast }) => (
          <GroupedItem isFirst={isFirst} isLast={isLast}>
            <CommentRow comment={comment} onEdit={handleEdit} />
          </GroupedItem>
        )}
      />
      {editedComment ? (
        <CommentEditorSheet
          key={editedComment.id}
          sheet={editorSheet}
          comment={editedComment}
          onSaved={() => setEditedComment(null)}
        />
      ) : null}
    </KeyboardAvoidingScreen>
  );
}

export function PostScreen({ route }) {
  // A notification can replace the params of an open screen. The key keeps a typed comment off the other post.
  return <PostThread key={route.params.postId} {...route.params} />;
}

const styles = StyleSheet.create({
  post: { marginHorizontal: -PAGE_MARGIN, marginBottom: 4 },
  noComments: { paddingVertical: 20 },
});
