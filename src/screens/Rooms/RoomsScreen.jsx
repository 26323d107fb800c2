import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsStaff } from '../../api/moderation';
import { ROOM_LIST_KEY, useRooms } from '../../api/rooms';
import {
  Column,
  GroupedItem,
  Header,
  Icon,
  IconButton,
  PagedList,
  RowListSkeleton,
  Screen,
  Text,
  Touchable,
} from '../../components';
import { ThreadRow } from '../../components/chat/ThreadRow';
import { useLiveThreadList } from '../../components/chat/useLiveThreadList';
import { ROOM_ROUTES } from '../../utils/routes/rooms';
import { RoomIcon } from './RoomIcon';

function RoomRow({ room, onPress }) {
  const { t } = useTranslation();
  const icon = <RoomIcon icon={room.icon} />;
  const memberCount = (
    <Text variant="caption" color="textSecondary">
      {t('rooms.memberCount', { count: room.memberCount })}
    </Text>
  );
  if (room.isMember) {
    return (
      <ThreadRow
        isGroup
        thread={room}
        leading={icon}
        title={room.name}
        onPress={onPress}
      >
        {memberCount}
      </ThreadRow>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {icon}
      <Column flex={1} gap={2}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {room.name}
        </Text>
        {memberCount}
        <Text variant="secondary" numberOfLines={2}>
          {room.topic}
        </Text>
      </Column>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

export function RoomsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useRooms();
  const isStaff = useIsStaff();
  useLiveThreadList(ROOM_LIST_KEY);

  function renderRoom(room, { index }) {
    const rooms = query.firstPage.items;
    const isFirst = rooms[index - 1]?.isMember !== room.isMember;
    const isLast = rooms[index + 1]?.isMember !== room.isMember;
    return (
      <>
        {isFirst ? (
          <Text
            variant="heading"
            role="heading"
            style={[styles.heading, index > 0 && styles.laterHeading]}
          >
            {room.isMember ? t('rooms.joined') : t('rooms.discover')}
          </Text>
        ) : null}
        <GroupedItem isFirst={isFirst} isLast={isLast}>
          <RoomRow
            room={room}
            onPress={() =>
              navigation.navigate(ROOM_ROUTES.room, { roomId: room.id })
            }
          />
        </GroupedItem>
      </>
    );
  }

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
      <PagedList
        query={query}
        gap={0}
        renderItem={renderRoom}
        skeleton={<RowListSkeleton />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  heading: { paddingBottom: 12 },
  laterHeading: { paddingTop: 20 },
});
