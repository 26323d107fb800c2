import { fireEvent, screen } from '@testing-library/react-native';
import * as bubbleModule from '../../components/chat/MessageBubble';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
} from '../../test/actions';
import {
  disableSocket,
  expectDeliveredBodies,
  sendMessage,
  waitUntilCached,
} from '../../test/chat';
import { failNextRequest, pauseNextResponse } from '../../test/network';
import { renderApp, renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { ROOM_ROUTES } from '../../utils/routes/rooms';
import { SQUARE_ROUTES } from '../../utils/routes/square';

const server = setUpTestServer();

/** Opens a room in which Kofi Mensah has sent "Message 1" to "Message <messageCount>". */
async function openRoom({ messageCount = 1 } = {}) {
  const {
    room,
    members: [user, sender],
  } = await server.callFixture('createTestRoom');
  await server.callFixture('sendNumberedMessages', {
    threadId: room.id,
    senders: [sender],
    lastNumber: messageCount,
  });
  await renderApp(server, { user });
  await openScreen(ROOM_ROUTES.room, { roomId: room.id });
  await screen.findByText(`Message ${messageCount}`);
  return { room, user, sender };
}

describe('a room', () => {
  test('accepts a message from a member who has just joined', async () => {
    const { room } = await server.callFixture('createTestRoom');
    await renderAppForNewUser(server);
    await openScreen(ROOM_ROUTES.list);

    await pressButton(new RegExp(room.name));
    await pressButton('Join room');
    await sendMessage('Hello everyone');

    await expectDeliveredBodies(server, room.id, ['Hello everyone']);
  });

  test('shows a shared post once the member has joined', async () => {
    const { room, members } = await server.callFixture('createTestRoom');
    const { post } = await server.callFixture('createTestPost', {
      author: members[0],
      roomId: room.id,
    });
    await renderAppForNewUser(server);
    await openScreen(SQUARE_ROUTES.post, { postId: post.id });

    await pressButton('Join room');

    expect(await screen.findByText(post.body)).toBeOnTheScreen();
  });

  test('renders one row for a new message', async () => {
    const bubbleSpy = jest.spyOn(bubbleModule, 'MessageBubble');
    const { room, sender } = await openRoom({ messageCount: 5 });
    await screen.findByText('New messages');
    await waitUntilCached('"lastReadSequence":5');
    bubbleSpy.mockClear();

    await server.callFixture('sendTestMessage', sender, room.id, 'Newest');
    await screen.findByText('Newest');

    const renderedBodies = bubbleSpy.mock.calls.map(
      ([props]) => props.message.body,
    );
    expect(renderedBodies).toEqual(['Newest']);
  });

  test('loads the messages before the latest page', async () => {
    await openRoom({ messageCount: 31 });

    await pressButton('Earlier messages');

    await waitUntilCached('"body":"Message 1"');
    expect(screen.queryByText('Earlier messages')).toBeNull();
  });

  test('reports a message from a long press', async () => {
    await openRoom();

    fireEvent(screen.getByText('Message 1'), 'longPress');
    await pressButton('Report');
    await pressControl('radio', /Spam/);
    await pressButton('Send report');

    expect(await screen.findByText(/Thank you/)).toBeOnTheScreen();
  });

  test("replaces a member's messages once they are blocked", async () => {
    await openRoom();

    fireEvent(screen.getByText('Message 1'), 'longPress');
    await pressButton('Block Kofi Mensah');
    await pressButton('Block');

    await screen.findByText("This message isn't available");
    expect(screen.queryByText('Message 1')).toBeNull();
  });

  test('shows a new room post as a card', async () => {
    const { room, sender } = await openRoom();

    await server.callFixture('callApi', sender, 'POST', '/posts', {
      type: 'post',
      body: 'My first 90 days',
      roomId: room.id,
    });

    expect(
      await screen.findByRole('button', { name: /My first 90 days/ }),
    ).toHaveTextContent(/Room post/);
  });

  test("updates a room post's card after the member likes the post", async () => {
    const { room, sender } = await openRoom();
    await server.callFixture('createTestPost', {
      author: sender,
      body: 'My first 90 days',
      roomId: room.id,
    });
    await pressButton(/My first 90 days/);
    const pausedResponse = pauseNextResponse('PUT', /like$/);
    await pressButton('Like');
    const resumeResponse = await pausedResponse;
    resumeResponse();

    await pressButton('Back');

    expect(await screen.findByLabelText('1 like')).toBeOnTheScreen();
  });

  test('replaces a message that reports hide while it is on screen', async () => {
    const { room, sender } = await openRoom();
    await server.callFixture('waitUntilSubscribed', room.id);
    const message = await server.callFixture(
      'sendTestMessage',
      sender,
      room.id,
      'Pay a fee to apply',
    );
    await screen.findByText('Pay a fee to apply');

    await server.callFixture('setTestModerationStatus', {
      targetType: 'message',
      targetId: message.id,
      moderationStatus: 'hidden',
    });

    expect(
      await screen.findByText("This message isn't available"),
    ).toBeOnTheScreen();
  });

  test('shows a failed message in the list', async () => {
    disableSocket();
    await openRoom();
    failNextRequest('POST', /\/messages$/);

    await sendMessage('Anyone there?');
    await openScreen(ROOM_ROUTES.list);

    expect(
      await screen.findByText('Not sent: Anyone there?'),
    ).toBeOnTheScreen();
  });

  test('can be muted', async () => {
    const { room, user } = await openRoom();

    await pressButton(`Options for ${room.name}`);
    await pressButton(/^Mute/);
    await screen.findByText('Muted');

    expect(
      await server.callFixture('callApi', user, 'GET', `/rooms/${room.id}`),
    ).toMatchObject({ isMuted: true });
  });

  test('offers to join again after leaving', async () => {
    const { room } = await openRoom();

    await pressButton(`Options for ${room.name}`);
    await pressButton('Leave room');
    await pressButton('Leave');
    await screen.findByText(`You left ${room.name}`);
    await openScreen(ROOM_ROUTES.room, { roomId: room.id });

    expect(await screen.findByText('Join room')).toBeOnTheScreen();
  });

  test('can be renamed by staff', async () => {
    const { room } = await server.callFixture('createTestRoom');
    await renderAppForNewUser(server, { roles: ['moderator'] });
    await openScreen(ROOM_ROUTES.room, { roomId: room.id });
    await pressButton('Join room');

    await pressButton(`Options for ${room.name}`);
    await pressButton('Edit room');
    await fillField('Name', 'Solar');
    await pressButton('Save');

    expect(
      await screen.findByRole('heading', { name: 'Solar' }),
    ).toBeOnTheScreen();
  });
});
