import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRef } from 'react';

const MAX_SAVED_POSITION_COUNT = 100;
const SAVE_INTERVAL_SECONDS = 10;

const STOPPED_STATE = {
  episode: null,
  source: null,
  isPlaying: false,
  isBuffering: false,
  hasError: false,
};

export function getPositionSeconds(state, episode) {
  return Math.min(state.positions[episode.id] ?? 0, episode.durationSeconds);
}

/**
 * The state of podcast playback. The AudioPlayer adapter is mounted, with `playerRef`, while `state.source` is set.
 * The speed and each episode's position are kept under `storageKey`.
 */
export function createPlayerStore({ storageKey, buildSource }) {
  const playerRef = createRef();
  const listeners = new Set();
  let state = { ...STOPPED_STATE, rate: 1, positions: {} };
  let lastSavedSeconds = 0;

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  // Reinserting the key orders the positions from least to most recently used.
  function setPosition({ id }, seconds) {
    const { [id]: previousSeconds, ...otherPositions } = state.positions;
    setState({ positions: { ...otherPositions, [id]: Math.floor(seconds) } });
  }

  function saveState() {
    const recentEntries = Object.entries(state.positions).slice(
      -MAX_SAVED_POSITION_COUNT,
    );
    AsyncStorage.setItem(
      storageKey,
      JSON.stringify({
        rate: state.rate,
        positions: Object.fromEntries(recentEntries),
      }),
    );
  }

  async function restoreState() {
    const json = await AsyncStorage.getItem(storageKey);
    if (json) {
      setState(JSON.parse(json));
    }
  }

  function isLoaded({ id, mediaUrl }) {
    return (
      state.source !== null &&
      state.episode.id === id &&
      state.episode.mediaUrl === mediaUrl
    );
  }

  function loadEpisode(episode) {
    const positionSeconds = getPositionSeconds(state, episode);
    const startSeconds =
      positionSeconds < episode.durationSeconds ? positionSeconds : 0;
    setPosition(episode, startSeconds);
    setState({
      episode,
      source: { ...buildSource(episode), startSeconds },
      isPlaying: true,
      isBuffering: true,
      hasError: false,
    });
  }

  function setIsPlaying(isPlaying) {
    setState({ isPlaying });
    saveState();
  }

  function togglePlayback(episode) {
    if (isLoaded(episode)) {
      setIsPlaying(!state.isPlaying);
    } else {
      loadEpisode(episode);
    }
  }

  function stopPlayback() {
    if (state.episode) {
      setState(STOPPED_STATE);
      saveState();
    }
  }

  function seekTo(episode, requestedSeconds) {
    const seconds = Math.min(
      Math.max(requestedSeconds, 0),
      episode.durationSeconds,
    );
    setPosition(episode, seconds);
    saveState();
    if (isLoaded(episode)) {
      playerRef.current.seekTo(seconds);
    }
  }

  function setRate(rate) {
    setState({ rate });
    saveState();
  }

  // Saves by position instead of by timer, because Android suspends timers in the background.
  function handleProgress(episode, seconds) {
    setPosition(episode, seconds);
    if (Math.abs(seconds - lastSavedSeconds) >= SAVE_INTERVAL_SECONDS) {
      lastSavedSeconds = seconds;
      saveState();
    }
  }

  function handleEnd(episode) {
    setPosition(episode, episode.durationSeconds);
    stopPlayback();
  }

  function handleError() {
    setState({ ...STOPPED_STATE, episode: state.episode, hasError: true });
  }

  return {
    playerRef,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restoreState,
    togglePlayback,
    stopPlayback,
    seekTo,
    setRate,
    setIsPlaying,
    setIsBuffering: isBuffering => setState({ isBuffering }),
    handleProgress,
    handleEnd,
    handleError,
  };
}
