import { useEffect, useImperativeHandle, useRef } from 'react';

export function AudioPlayer({
  ref,
  source,
  isPlaying,
  rate,
  onBufferingChange,
  onProgress,
  onEnd,
  onError,
}) {
  const audioRef = useRef(null);

  useImperativeHandle(ref, () => ({
    seekTo(seconds) {
      audioRef.current.currentTime = seconds;
    },
  }));

  useEffect(() => {
    audioRef.current.playbackRate = rate;
  }, [rate]);

  useEffect(() => {
    if (isPlaying) {
      // play() rejects when a pause interrupts it. A failure to load also fires the error event.
      audioRef.current.play().catch(() => {});
    } else {
      audioRef.current.pause();
    }
  }, [isPlaying, source]);

  return (
    <audio
      ref={audioRef}
      src={`${source.uri}#t=${source.startSeconds}`}
      onTimeUpdate={event => onProgress(event.target.currentTime)}
      onWaiting={() => onBufferingChange(true)}
      onCanPlay={() => onBufferingChange(false)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
