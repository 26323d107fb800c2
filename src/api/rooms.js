import { useQueryClient } from '@tanstack/react-query';
import { findListedItem, updateCachedItem } from './cachedItems';
import { getChatKey } from './chat/messageCache';
import { useThreadSubject } from './chat/useThreadSubject';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { invalidateQueries } from './invalidation';

const ROOMS_KEY = ['rooms'];
export const ROOM_LIST_KEY = [...ROOMS_KEY, 'list'];
const ROOM_DETAIL_KEY = [...ROOMS_KEY, 'detail'];

export function useRooms() {
  return usePagedQuery({ queryKey: ROOM_LIST_KEY, path: '/rooms' });
}

export function useRoom(roomId) {
  return useApiQuery({
    queryKey: [...ROOM_DETAIL_KEY, roomId],
    path: `/rooms/${roomId}`,
    enabled: Boolean(roomId),
  });
}

/** Fetches a room with its latest messages. Its row in the cached list shows until then. */
export function useOpenRoom(roomId) {
  const listedRoom = findListedItem(useQueryClient(), {
    queryKey: ROOM_LIST_KEY,
    itemId: roomId,
  });
  return useThreadSubject({
    queryKey: [...ROOM_DETAIL_KEY, roomId],
    path: `/rooms/${roomId}`,
    getThreadId: room => room.id,
    initialData: listedRoom?.item,
    initialDataUpdatedAt: listedRoom?.fetchedAt,
  });
}

function useRoomMutation(sendRequest) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest,
    onSuccess(room) {
      // Messages cached during an earlier membership are outdated.
      invalidateQueries(queryClient, {
        queryKey: getChatKey(room.id),
        refetchType: 'none',
      });
      updateCachedItem(queryClient, {
        queryKey: ROOM_DETAIL_KEY,
        itemId: room.id,
        changes: room,
      });
    },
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
