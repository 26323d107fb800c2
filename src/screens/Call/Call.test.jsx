import { act, screen, waitFor } from '@testing-library/react-native';
import { io } from 'socket.io-client';
import { openScreen, pressButton, pressControl } from '../../test/actions';
import { renderApp } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { navigationRef } from '../../utils/navigation';
import { CONTENT_ROUTES } from '../../utils/routes/content';
import { BOOKING_ROUTES } from '../../utils/routes/mentors';

const server = setUpTestServer();
let mentorSocket;

afterEach(() => {
  mentorSocket?.close();
  return server.callFixture('resetServerTime');
});

async function openLobby({ deniedPermission } = {}) {
  const session = await server.callFixture('createJoinableBooking');
  const device = await renderApp(server, { user: session.mentee });
  device.permissions.requestPermission.mockImplementation(
    async name => name !== deniedPermission,
  );
  await openScreen(BOOKING_ROUTES.detail, { bookingId: session.booking.id });
  await pressButton('Join call');
  return { ...session, ...device };
}

/** Joins as the mentee in the app, and as the mentor on a socket that follows the protocol. */
async function negotiateCall() {
  const { booking, mentor, calls } = await openLobby();
  await pressButton('Join now');
  await screen.findByText('Waiting for Wanjiru Kamau');
  mentorSocket = io(server.url, {
    transports: ['websocket'],
    auth: { token: mentor.accessToken },
    forceNew: true,
  });
  mentorSocket.on('call:offer', offer => {
    const media = { isMuted: false, isCameraOn: true, isAudioOnly: false };
    mentorSocket.emit('call:media', { ...offer, media });
    mentorSocket.emit('call:answer', offer);
  });
  mentorSocket.on('call:join', ({ bookingId }) =>
    mentorSocket.emit('call:offer', {
      bookingId,
      connectionId: 'retry',
      sdp: 'remote offer',
    }),
  );
  mentorSocket.emit('call:join', { bookingId: booking.id });
  await waitFor(() =>
    expect(calls.getPeerConnection().remoteDescription.type).toBe('answer'),
  );
  return calls;
}

async function connectCall() {
  const calls = await negotiateCall();
  await act(async () =>
    calls.getPeerConnection().setConnectionState('connected'),
  );
  return calls;
}

test('acceptance 6: shows the remote stream once both join 5 minutes before the start', async () => {
  await connectCall();

  expect(screen.getByTestId('remote-video')).toBeOnTheScreen();
});

test('disables the audio track on Mute', async () => {
  const calls = await connectCall();

  await pressControl('switch', 'Mute');

  expect(calls.getPeerConnection().senders.audio.track.enabled).toBe(false);
});

test('stops sending video in audio-only mode', async () => {
  const calls = await connectCall();

  await pressControl('switch', 'Audio only');

  await waitFor(() =>
    expect(calls.getPeerConnection().senders.video.encoding.active).toBe(false),
  );
});

test('routes audio to the earpiece when Speaker is switched off', async () => {
  const calls = await connectCall();

  await pressControl('switch', 'Speaker');

  expect(calls.setSpeakerOn).toHaveBeenCalledWith(false);
});

test('negotiates a new connection on Retry', async () => {
  const calls = await negotiateCall();
  await act(async () => calls.getPeerConnection().setConnectionState('failed'));

  await pressButton('Retry');

  await waitFor(() =>
    expect(calls.getPeerConnection()).toMatchObject({
      connectionState: 'new',
      remoteDescription: { sdp: 'remote offer' },
    }),
  );
});

test('releases the devices and the audio session on Leave', async () => {
  const calls = await connectCall();

  await pressButton('Leave');

  await waitFor(() => expect(calls.releaseStream).toHaveBeenCalledTimes(1));
  expect(calls.stopAudioSession).toHaveBeenCalledTimes(1);
});

test('asks before going back from a call', async () => {
  await connectCall();

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('Leave the call?')).toBeOnTheScreen();
});

test('unmounts the podcast player when the lobby opens', async () => {
  await server.callFixture('createTestPodcast');
  const { booking, mentee } = await server.callFixture('createJoinableBooking');
  await renderApp(server, { user: mentee });
  await openScreen(CONTENT_ROUTES.podcasts);
  await pressButton(/^Play /);
  await screen.findByTestId('audio-player');

  await openScreen(BOOKING_ROUTES.call, { bookingId: booking.id });

  await waitFor(() => expect(screen.queryByTestId('audio-player')).toBeNull());
});

test('stops mirroring the preview after switching to the rear camera', async () => {
  await openLobby();

  await pressButton('Switch camera');

  expect(screen.getByTestId('local-video')).toHaveProp('isMirrored', false);
});

test('links to the settings when the microphone is denied', async () => {
  const { permissions } = await openLobby({ deniedPermission: 'microphone' });
  await screen.findByText('Calls need your microphone');

  await pressButton('Open settings');

  expect(permissions.openSettings).toHaveBeenCalledTimes(1);
});

test('joins with audio when the camera is denied', async () => {
  await openLobby({ deniedPermission: 'camera' });
  await screen.findByText(/can't use your camera/);

  await pressButton('Join now');

  expect(
    await screen.findByText('Waiting for Wanjiru Kamau'),
  ).toBeOnTheScreen();
});
