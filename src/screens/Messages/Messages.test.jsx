import { screen, waitFor } from '@testing-library/react-native';
import { openScreen, pressButton } from '../../test/actions';
import {
  disableSocket,
  expectDeliveredBodies,
  sendMessage,
  typeMessage,
  waitUntilCached,
} from '../../test/chat';
import { dropNextResponse, failNextRequest } from '../../test/network';
import { renderApp, restartApp, waitUntilStored } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { MESSAGE_ROUTES } from '../../utils/routes/messages';

const server = setUpTestServer();

async function openDirectThread() {
  const thread = await server.callFixture('createTestDirectThread');
  const device = await renderApp(server, { user: thread.recipient });
  await openScreen(MESSAGE_ROUTES.thread, { threadId: thread.threadId });
  await screen.findByText('No messages yet');
  return { ...thread, device };
}

describe('a direct thread', () => {
  test('opens from its notification', async () => {
    const { threadId, sender, recipient } = await server.callFixture(
      'createTestDirectThread',
    );
    await server.callFixture(
      'sendTestMessage',
      sender,
      threadId,
      'Is Friday fine?',
    );
    await renderApp(server, { user: recipient });

    await pressButton(/^Notifications/);
    await pressButton(/Kofi Mensah wrote to you/);

    expect(await screen.findByText('Is Friday fine?')).toBeOnTheScreen();
  });

  test('has no unread count once it is read', async () => {
    const { threadId, sender, recipient } = await server.callFixture(
      'createTestDirectThread',
    );
    await server.callFixture('sendTestMessage', sender, threadId);
    await renderApp(server, { user: recipient });
    await openScreen(MESSAGE_ROUTES.list);
    await screen.findByLabelText('1 unread message');

    await pressButton(/Kofi Mensah/);
    await screen.findByText('New messages');
    await pressButton('Back');

    await screen.findByRole('heading', { name: 'Messages' });
    await waitFor(() =>
      expect(screen.queryByLabelText('1 unread message')).toBeNull(),
    );
  });

  test('stores a message once when it is retried after a lost reply', async () => {
    disableSocket();
    const { threadId } = await openDirectThread();
    dropNextResponse('POST', /\/messages$/);
    await sendMessage('Only once');

    await pressButton('Retry');

    await expectDeliveredBodies(server, threadId, ['Only once']);
    expect(screen.getAllByText('Only once')).toHaveLength(1);
  });

  test('keeps a failed message for a retry after a restart', async () => {
    disableSocket();
    const { threadId } = await openDirectThread();
    failNextRequest('POST', /\/messages$/);
    await sendMessage('Do not lose me');
    await waitUntilCached('"errorCode"');

    await restartApp(server);
    await openScreen(MESSAGE_ROUTES.thread, { threadId });
    await pressButton('Retry');

    await expectDeliveredBodies(server, threadId, ['Do not lose me']);
  });

  test('discards a failed message on confirmation', async () => {
    disableSocket();
    await openDirectThread();
    failNextRequest('POST', /\/messages$/);
    await sendMessage('Wrong thread');
    await pressButton('Discard');
    await screen.findByText('Discard this message?');

    await pressButton('Discard');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('offers a retry for a message that was being sent when the app closed', async () => {
    disableSocket();
    const { threadId } = await openDirectThread();
    let rejectRequest;
    const pendingRequest = new Promise((resolve, reject) => {
      rejectRequest = reject;
    });
    const fetchSpy = jest
      .spyOn(global, 'fetch')
      .mockReturnValue(pendingRequest);
    await sendMessage('Interrupted');
    await waitUntilCached('"body":"Interrupted","idempotencyKey"');
    fetchSpy.mockRestore();

    await restartApp(server);
    // The closed app's pending mutation would keep Jest from exiting.
    rejectRequest(new TypeError('fetch failed'));
    await openScreen(MESSAGE_ROUTES.thread, { threadId });
    await pressButton('Retry');

    await expectDeliveredBodies(server, threadId, ['Interrupted']);
  });

  test('keeps the draft after leaving the screen', async () => {
    const { threadId } = await openDirectThread();
    await typeMessage('Half a thought');
    await waitUntilStored('Half a thought');

    await pressButton('Back');
    await openScreen(MESSAGE_ROUTES.thread, { threadId });

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('disables sending offline', async () => {
    const { device } = await openDirectThread();
    await typeMessage('Hello');

    await device.setOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});
