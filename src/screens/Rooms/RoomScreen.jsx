import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useQueuedPosts } from '../../api/postQueue';
import { ROOM_LIST_KEY, useOpenRoom } from '../../api/rooms';
import { CARD_GAP, PAGE_MARGIN } from '../../assets/theme';
import { Header, IconButton } from '../../components';
import { ChatScreen } from '../../components/chat/ChatScreen';
import { SQUARE_ROUTES } from '../../utils/routes/square';
import { QueuedPosts } from '../Square/QueuedPosts';
import { RoomMenu } from './RoomMenu';
import { RoomPreviewScreen } from './RoomPreviewScreen';

function QueuedRoomPosts({ roomId }) {
  const hasQueuedPosts = useQueuedPosts().some(post => post.roomId === roomId);
  if (!hasQueuedPosts) {
    return null;
  }
  return (
    <ScrollView
      style={styles.queue}
      contentContainerStyle={styles.queueContent}
    >
      <QueuedPosts roomId={roomId} />
    </ScrollView>
  );
}

export function RoomScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useOpenRoom(route.params.roomId);
  const room = query.data;
  if (!room?.isMember) {
    return <RoomPreviewScreen query={query} />;
  }

  function renderHeader(thread) {
    return (
      <>
        <Header
          title={room.name}
          subtitle={t('rooms.memberCount', { count: room.memberCount })}
          actions={<RoomMenu room={room} isMuted={(thread ?? room).isMuted} />}
        />
        <QueuedRoomPosts roomId={room.id} />
      </>
    );
  }

  const postButton = (
    <IconButton
      icon="plus-circle-outline"
      label={t('rooms.writePost')}
      onPress={() =>
        navigation.navigate(SQUARE_ROUTES.composer, {
          roomId: room.id,
          roomName: room.name,
        })
      }
    />
  );
  return (
    <ChatScreen
      threadId={room.id}
      listKey={ROOM_LIST_KEY}
      subjectQuery={query}
      renderHeader={renderHeader}
      emptyMessage={t('rooms.emptyThread')}
      composerAction={postButton}
    />
  );
}

const styles = StyleSheet.create({
  queue: { flexGrow: 0, maxHeight: '35%' },
  queueContent: {
    gap: CARD_GAP,
    paddingVertical: CARD_GAP,
    paddingHorizontal: PAGE_MARGIN,
  },
});
