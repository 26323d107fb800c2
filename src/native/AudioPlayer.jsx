import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

const PROGRESS_INTERVAL_MS = 1000;
const PAUSE_CONFIRMATION_DELAY_MS = 500;
// Android only. A rewind or a replay then costs no data.
const CACHE_MEGABYTES = 64;
// iOS would otherwise buffer far beyond the playback position.
const FORWARD_BUFFER_SECONDS = 60;

function buildVideoSource({
  uri,
  headers,
  startSeconds,
  title,
  artist,
  artworkUri,
}) {
  return {
    uri,
    headers,
    startPosition: startSeconds * 1000,
    metadata: { title, artist, imageUri: artworkUri },
    bufferConfig: { cacheSizeMB: CACHE_MEGABYTES },
  };
}

/**
 * Plays `source` (`{ uri, headers, startSeconds, title, artist, artworkUri }`), also in the background.
 * `onPlayingChange` reports a pause or resume by the system, such as from the lock screen. `ref` has `seekTo(seconds)`.
 */
export function AudioPlayer({
  ref,
  source,
  isPlaying,
  rate,
  onPlayingChange,
  onBufferingChange,
  onProgress,
  onEnd,
  onError,
}) {
  const videoRef = useRef(null);
  const videoSource = useMemo(() => buildVideoSource(source), [source]);
  const [hasStopped, setHasStopped] = useState(false);
  const [isBuffering, setIsBuffering] = useState(false);
  const [isSeeking, setIsSeeking] = useState(false);

  useImperativeHandle(ref, () => ({
    seekTo(seconds) {
      setIsSeeking(true);
      videoRef.current.seek(seconds);
    },
  }));

  // The library reports a stall, a seek and a lock-screen pause with the same event, and the buffering event follows it.
  const isPausedBySystem =
    isPlaying && hasStopped && !isBuffering && !isSeeking;
  useEffect(() => {
    if (!isPausedBySystem) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setHasStopped(false);
      onPlayingChange(false);
    }, PAUSE_CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPausedBySystem, onPlayingChange]);

  function handleBuffer(event) {
    setIsBuffering(event.isBuffering);
    onBufferingChange(event.isBuffering);
  }

  function handlePlaybackStateChange(event) {
    setHasStopped(isPlaying && !event.isPlaying);
    if (event.isPlaying) {
      setIsSeeking(false);
      handleBuffer({ isBuffering: false });
      onPlayingChange(true);
    }
  }

  // On Android the library keeps playing through a phone call.
  function handleAudioFocusChange({ hasAudioFocus }) {
    if (!hasAudioFocus) {
      onPlayingChange(false);
    }
  }

  return (
    <Video
      ref={videoRef}
      source={videoSource}
      paused={!isPlaying}
      rate={rate}
      playInBackground
      playWhenInactive
      showNotificationControls
      ignoreSilentSwitch="ignore"
      disableDisconnectError
      preventsDisplaySleepDuringVideoPlayback={false}
      preferredForwardBufferDuration={FORWARD_BUFFER_SECONDS}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={event => onProgress(event.currentTime)}
      onBuffer={handleBuffer}
      onPlaybackStateChanged={handlePlaybackStateChange}
      onAudioFocusChanged={handleAudioFocusChange}
      onAudioBecomingNoisy={() => onPlayingChange(false)}
      onEnd={onEnd}
      onError={onError}
      style={styles.hidden}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 0, height: 0 },
});
