import { useEffect, useState } from 'react';
import { AppError } from '../../api/errors';
import { showErrorToast } from '../../components';
import { usePreferences } from '../../providers/PreferencesProvider';
import { buildVideoConstraints, useLocalStream } from './useLocalStream';

/** The result of `useLocalStream` with the member's switches, which carry over from the lobby into the call. */
export function useLocalMedia() {
  const capture = useLocalStream();
  const { isDataSaverOn } = usePreferences();
  const [isMuted, setIsMuted] = useState(false);
  const [isCameraEnabled, setIsCameraEnabled] = useState(true);
  const [isAudioOnly, setIsAudioOnly] = useState(isDataSaverOn);
  const [isFrontCamera, setIsFrontCamera] = useState(true);
  const { stream } = capture;
  const videoTrack = stream?.getVideoTracks()[0];
  const hasCamera = Boolean(videoTrack);
  const isCameraOn = hasCamera && isCameraEnabled && !isAudioOnly;

  useEffect(() => {
    for (const track of stream?.getTracks() ?? []) {
      track.enabled = track.kind === 'video' ? isCameraOn : !isMuted;
    }
  }, [stream, isMuted, isCameraOn]);

  function setIsCameraOn(isOn) {
    setIsCameraEnabled(isOn);
    if (isOn) {
      setIsAudioOnly(false);
    }
  }

  async function switchCamera() {
    try {
      await videoTrack.applyConstraints(
        buildVideoConstraints(isFrontCamera ? 'environment' : 'user'),
      );
      setIsFrontCamera(videoTrack.getSettings().facingMode !== 'environment');
    } catch ({ message }) {
      showErrorToast(new AppError({ code: 'CAMERA_UNAVAILABLE', message }));
    }
  }

  return {
    ...capture,
    hasCamera,
    isMuted,
    isCameraOn,
    isAudioOnly,
    isFrontCamera,
    setIsMuted,
    setIsCameraOn,
    setIsAudioOnly,
    switchCamera,
  };
}
