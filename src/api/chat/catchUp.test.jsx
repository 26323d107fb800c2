import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { DeviceProvider } from '../../providers/DeviceProvider';
import { SessionProvider } from '../../providers/SessionProvider';
import { useRealtimeConnection } from '../../providers/useRealtimeConnection';
import { createFakeDevice } from '../../test/fakeDevice';
import { failNextRequest } from '../../test/network';
import { setUpTestServer } from '../../test/testServer';
import { SESSION_STORAGE_KEY } from '../sessionStore';
import { useChat } from './useChat';
import { useThreadSubscription } from './useThreadSubscription';

const server = setUpTestServer();

function useFollowedChat(threadId) {
  useRealtimeConnection();
  const { data } = useChat(threadId);
  const isConnected = useThreadSubscription({
    threadId,
    isActive: Boolean(data),
  });
  return { isConnected, bodies: data?.items.map(item => item.body) };
}

/** Follows a new room with the app's own client, socket and hooks. Three other members can send. */
async function followNewRoom() {
  const { room, members } = await server.callFixture('createTestRoom', {
    memberCount: 4,
  });
  const [user, ...senders] = members;
  const threadId = room.id;
  await AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(user));
  const device = createFakeDevice();
  const { result } = renderHook(() => useFollowedChat(threadId), {
    wrapper: props => (
      <DeviceProvider deviceAdapters={device}>
        <SessionProvider apiUrl={server.url} {...props} />
      </DeviceProvider>
    ),
  });
  await server.callFixture('waitUntilSubscribed', threadId);

  function sendMessages(firstNumber, lastNumber) {
    return server.callFixture('sendNumberedMessages', {
      threadId,
      senders,
      firstNumber,
      lastNumber,
    });
  }
  return { result, threadId, user, senders, sendMessages };
}

test('a client that disconnects during 500 messages ends with each once, in order', async () => {
  const { result, threadId, user, sendMessages } = await followNewRoom();

  await sendMessages(1, 100);
  await Promise.all([
    sendMessages(101, 150),
    server.callFixture('dropConnections', user),
  ]);
  onlineManager.setOnline(false);
  await waitFor(() => expect(result.current.isConnected).toBe(false));
  await sendMessages(151, 400);
  failNextRequest('GET', /\/messages$/);
  onlineManager.setOnline(true);
  await sendMessages(401, 500);

  const expectedBodies = await server.callFixture(
    'listMessageBodies',
    threadId,
  );
  expect(new Set(expectedBodies).size).toBe(500);
  await waitFor(() => expect(result.current.bodies).toEqual(expectedBodies));
});

test('reconnects by itself and fetches a message that no later one follows', async () => {
  const { result, user, sendMessages } = await followNewRoom();

  await server.callFixture('dropConnections', user);
  await sendMessages(1, 1);

  await waitFor(() => expect(result.current.bodies).toEqual(['Message 1']));
});

test("fills the gap of a blocked member's message without its text", async () => {
  const { result, threadId, user, senders } = await followNewRoom();
  await server.callFixture(
    'callApi',
    user,
    'PUT',
    `/me/blocks/${senders[0].id}`,
  );

  await server.callFixture('sendTestMessage', senders[0], threadId, 'Blocked');
  await server.callFixture('sendTestMessage', senders[1], threadId, 'Visible');

  await waitFor(() =>
    expect(result.current.bodies).toEqual([undefined, 'Visible']),
  );
});
