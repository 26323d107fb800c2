import { useQueryClient } from '@tanstack/react-query';
import { findListedItem, updateCachedItem } from './cachedItems';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';

const ROOMS_KEY = ['rooms'];
export const ROOM_LIST_KEY = [...ROOMS_KEY, 'list'];
const ROOM_DETAIL_KEY = [...ROOMS_KEY, 'detail'];

export function useRooms() {
  return usePagedQuery({ queryKey: ROOM_LIST_KEY, path: '/rooms' });
}

/** Starts from the row in the cached list, so that opening a room requests only its messages. */
export function useRoom(roomId) {
  const listedRoom = findListedItem(useQueryClient(), {
    queryKey: ROOM_LIST_KEY,
    itemId: roomId,
  });
  return useApiQuery({
    queryKey: [...ROOM_DETAIL_KEY, roomId],
    path: `/rooms/${roomId}`,
    enabled: Boolean(roomId),
    initialData: listedRoom?.item,
    initialDataUpdatedAt: listedRoom?.fetchedAt,
  });
}

function useRoomMutation(sendRequest) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest,
    onSuccess: room =>
      updateCachedItem(queryClient, {
        queryKey: ROOM_DETAIL_KEY,
        itemId: room.id,
        changes: room,
      }),
    invalidatedKeys: [ROOM_LIST_KEY],
  });
}

export function useJoinRoom() {
  return useRoomMutation((client, roomId) =>
    client.put(`/rooms/${roomId}/membership`, {}),
  );
}

export function useLeaveRoom() {
  return useRoomMutation((client, roomId) =>
    client.delete(`/rooms/${roomId}/membership`),
  );
}

export function useSaveRoom(roomId) {
  return useRoomMutation((client, values) =>
    roomId
      ? client.put(`/rooms/${roomId}`, values)
      : client.post('/rooms', values),
  );
}
