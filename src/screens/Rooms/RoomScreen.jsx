import { useTranslation } from 'react-i18next';
import { ROOM_LIST_KEY, useRoom } from '../../api/rooms';
import { Header, IconButton } from '../../components';
import { ChatScreen } from '../../components/chat/ChatScreen';
import { SQUARE_ROUTES } from '../../utils/routes/square';
import { RoomMenu } from './RoomMenu';
import { RoomPreviewScreen } from './RoomPreviewScreen';

export function RoomScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useRoom(route.params.roomId);
  const room = query.data;
  if (!room?.isMember) {
    return <RoomPreviewScreen query={query} />;
  }

  function renderHeader(thread) {
    return (
      <Header
        title={room.name}
        subtitle={t('rooms.memberCount', { count: room.memberCount })}
        actions={<RoomMenu room={room} isMuted={(thread ?? room).isMuted} />}
      />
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
      renderHeader={renderHeader}
      placeholder={t('rooms.composerLabel', { name: room.name })}
      emptyMessage={t('rooms.emptyThread')}
      composerAction={postButton}
    />
  );
}
