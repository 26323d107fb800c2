import { useTranslation } from 'react-i18next';
import { useIsStaff } from '../../api/moderation';
import { ROOM_LIST_KEY, useRooms } from '../../api/rooms';
import {
  Header,
  IconButton,
  Screen,
  SectionedList,
  Text,
  Touchable,
} from '../../components';
import { ThreadRow } from '../../components/chat/ThreadRow';
import { useLiveThreadList } from '../../components/chat/useLiveThreadList';
import { ROOM_ROUTES } from '../../utils/routes/rooms';
import { RoomIcon } from './RoomIcon';
import { RoomSummary } from './RoomSummary';

function RoomRow({ room, onPress }) {
  const { t } = useTranslation();
  if (!room.isMember) {
    return (
      <Touchable onPress={onPress}>
        <RoomSummary room={room} />
      </Touchable>
    );
  }
  return (
    <ThreadRow
      isGroup
      thread={room}
      leading={<RoomIcon icon={room.icon} />}
      title={room.name}
      onPress={onPress}
    >
      <Text variant="caption" color="textSecondary">
        {t('rooms.memberCount', { count: room.memberCount })}
      </Text>
    </ThreadRow>
  );
}

export function RoomsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useRooms();
  const isStaff = useIsStaff();
  useLiveThreadList(ROOM_LIST_KEY);

  const addButton = (
    <IconButton
      icon="plus"
      label={t('rooms.editor.addTitle')}
      onPress={() => navigation.navigate(ROOM_ROUTES.editor)}
    />
  );
  return (
    <Screen
      header={
        <Header title={t('rooms.title')} actions={isStaff ? addButton : null} />
      }
      query={query}
    >
      <SectionedList
        query={query}
        getSectionTitle={room =>
          room.isMember ? t('rooms.joined') : t('rooms.discover')
        }
        renderRow={room => (
          <RoomRow
            room={room}
            onPress={() =>
              navigation.navigate(ROOM_ROUTES.room, { roomId: room.id })
            }
          />
        )}
      />
    </Screen>
  );
}
