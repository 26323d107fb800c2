import { useTranslation } from 'react-i18next';
import { useJoinRoom, useRoom } from '../../api/rooms';
import { Button, EmptyState, showErrorToast } from '../../components';
import {
  hasContent,
  QueryFallback,
} from '../../components/states/QueryFallback';
import { PostListSkeleton } from './PostList';

/** Replaces a room post for a member who has not joined its room. */
export function JoinRoomPrompt({ roomId, onJoined }) {
  const { t } = useTranslation();
  const roomQuery = useRoom(roomId);
  const joinRoom = useJoinRoom();
  if (!hasContent(roomQuery)) {
    return <QueryFallback query={roomQuery} skeleton={<PostListSkeleton />} />;
  }
  return (
    <EmptyState
      icon="forum-outline"
      title={t('rooms.joinPrompt.title', { name: roomQuery.data.name })}
      message={t('rooms.joinPrompt.message')}
      action={
        <Button
          label={t('rooms.join')}
          requiresNetwork
          isLoading={joinRoom.isPending}
          onPress={() =>
            joinRoom.mutate(roomId, {
              onSuccess: onJoined,
              onError: showErrorToast,
            })
          }
        />
      }
    />
  );
}
