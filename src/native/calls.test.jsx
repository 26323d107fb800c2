import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { request } from 'react-native-permissions';
import { mediaDevices } from 'react-native-webrtc';
import { calls } from './calls';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  mediaDevices: { getUserMedia: jest.fn() },
}));

test('renders the local stream by its URL, above the remote one', () => {
  render(
    <calls.VideoView stream={{ toURL: () => 'stream-1' }} isLocal isMirrored />,
  );

  expect(screen.root.props).toMatchObject({
    streamURL: 'stream-1',
    mirror: true,
    zOrder: 1,
  });
});

test('releases the native resources of a stream', () => {
  const stream = { release: jest.fn() };

  calls.releaseStream(stream);

  expect(stream.release).toHaveBeenCalledWith();
});

test('rejects when both capture permissions are denied', async () => {
  mediaDevices.getUserMedia.mockRejectedValue({ name: 'SecurityError' });

  await expect(calls.getUserMedia({ audio: true })).rejects.toEqual({
    name: 'SecurityError',
  });
});

test('starts the audio session in the mode that selects the loudspeaker', () => {
  calls.startAudioSession();

  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
});

test('forces the loudspeaker off', () => {
  calls.setSpeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(false);
});

test('requests the Bluetooth permission only on Android', async () => {
  await calls.requestHeadsetPermission();

  expect(request.mock.calls).toEqual(
    Platform.select({
      android: [['android.permission.BLUETOOTH_CONNECT']],
      ios: [],
    }),
  );
});
