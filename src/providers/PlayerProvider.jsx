import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { getAccountStorageKey } from '../api/accountStorage';
import { useApi, useUserId } from '../api/context';
import { buildImageUri, buildMediaSource } from '../api/media';
import { useDeviceAdapters } from './DeviceProvider';
import { createPlayerStore } from './playerStore';

const PlayerContext = createContext(null);

/** Returns the player's commands, such as `togglePlayback(episode)` and `stopPlayback()`. */
export function usePlayer() {
  return useContext(PlayerContext);
}

/** Returns `selectValue(state)`, and re-renders only when that value changes. */
export function usePlayerState(selectValue) {
  const { subscribe, getState } = usePlayer();
  return useSyncExternalStore(subscribe, () => selectValue(getState()));
}

function ConnectedAudioPlayer({ source, episode }) {
  // The first read of this adapter evaluates the audio library, so it must not happen at start-up.
  const { AudioPlayer } = useDeviceAdapters();
  const player = usePlayer();
  const isPlaying = usePlayerState(state => state.isPlaying);
  const rate = usePlayerState(state => state.rate);
  return (
    <AudioPlayer
      ref={player.playerRef}
      source={source}
      isPlaying={isPlaying}
      rate={rate}
      onPlayingChange={player.setIsPlaying}
      onBufferingChange={player.setIsBuffering}
      onProgress={seconds => player.handleProgress(episode, seconds)}
      onEnd={() => player.handleEnd(episode)}
      onError={player.handleError}
    />
  );
}

function AudioOutput() {
  const source = usePlayerState(state => state.source);
  const episode = usePlayerState(state => state.episode);
  return source ? (
    <ConnectedAudioPlayer key={episode.id} source={source} episode={episode} />
  ) : null;
}

/** Holds the one audio player above the navigator, so that playback outlives every screen. */
export function PlayerProvider({ children }) {
  const api = useApi();
  const userId = useUserId();
  const player = useMemo(
    () =>
      createPlayerStore({
        storageKey: getAccountStorageKey(userId, 'player'),
        buildSource: ({ mediaUrl, coverUrl, title, author }) => ({
          ...buildMediaSource(api, mediaUrl),
          title,
          artist: author.name,
          artworkUri: coverUrl
            ? buildImageUri(api, coverUrl, 'card')
            : undefined,
        }),
      }),
    [api, userId],
  );

  useEffect(() => {
    player.restoreState();
  }, [player]);

  return (
    <PlayerContext value={player}>
      {children}
      <AudioOutput />
    </PlayerContext>
  );
}
