import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AudioPlayer } from './AudioPlayer';

jest.mock('react-native-video', () => 'Video');
jest.useFakeTimers();

const SOURCE = {
  uri: 'https://api.example.com/media/audio/1',
  startSeconds: 95,
  title: 'Pricing your first project',
  artist: 'Wanjiru Kamau',
};

/** Renders a playing episode and returns its `onPlayingChange` mock. */
function renderPlayer() {
  const onPlayingChange = jest.fn();
  render(
    <AudioPlayer
      source={SOURCE}
      isPlaying
      rate={1}
      onPlayingChange={onPlayingChange}
      onBufferingChange={jest.fn()}
    />,
  );
  return onPlayingChange;
}

function emitVideoEvent(eventName, payload) {
  fireEvent(screen.root, eventName, payload);
}

function runTimers() {
  act(() => jest.runOnlyPendingTimers());
}

test('passes the start position in milliseconds', () => {
  renderPlayer();

  expect(screen.root.props.source.startPosition).toBe(95000);
});

test('requests background playback with lock-screen controls', () => {
  renderPlayer();

  expect(screen.root.props).toMatchObject({
    playInBackground: true,
    playWhenInactive: true,
    showNotificationControls: true,
    ignoreSilentSwitch: 'ignore',
    source: {
      metadata: {
        title: 'Pricing your first project',
        artist: 'Wanjiru Kamau',
      },
    },
  });
});

test('reports a pause from the lock screen', () => {
  const onPlayingChange = renderPlayer();

  emitVideoEvent('playbackStateChanged', { isPlaying: false });
  runTimers();

  expect(onPlayingChange.mock.calls).toEqual([[false]]);
});

test('does not report a network stall as a pause', () => {
  const onPlayingChange = renderPlayer();

  emitVideoEvent('playbackStateChanged', { isPlaying: false });
  emitVideoEvent('buffer', { isBuffering: true });
  runTimers();

  expect(onPlayingChange).not.toHaveBeenCalled();
});

test.each([
  ['headphones are unplugged', 'audioBecomingNoisy', undefined],
  ['a phone call starts', 'audioFocusChanged', { hasAudioFocus: false }],
])('pauses when %s', (description, eventName, payload) => {
  const onPlayingChange = renderPlayer();

  emitVideoEvent(eventName, payload);

  expect(onPlayingChange.mock.calls).toEqual([[false]]);
});
