import { useEffect, useReducer, useState } from 'react';
import { useDeviceAdapters } from '../../providers/DeviceProvider';

const PENDING_CAPTURE = { status: 'pending', stream: null };

export function buildVideoConstraints(facingMode) {
  return { facingMode, width: 640, height: 480, frameRate: 20 };
}

async function captureStream({ calls, permissions }) {
  if (!(await permissions.requestPermission('microphone'))) {
    return { status: 'microphoneDenied', stream: null };
  }
  const hasCameraPermission = await permissions.requestPermission('camera');
  await calls.requestHeadsetPermission();
  if (!hasCameraPermission) {
    return {
      status: 'cameraDenied',
      stream: await calls.getUserMedia({ audio: true }),
    };
  }
  // A camera that is missing or in use still allows an audio call.
  const stream = await calls
    .getUserMedia({ audio: true, video: buildVideoConstraints('user') })
    .catch(() => calls.getUserMedia({ audio: true }));
  const hasVideo = stream.getVideoTracks().length > 0;
  return { status: hasVideo ? 'ready' : 'cameraUnavailable', stream };
}

/**
 * Captures the microphone and the camera while mounted. `status` is pending, ready, cameraDenied,
 * cameraUnavailable, microphoneDenied or microphoneUnavailable; `stream` is null without a microphone.
 */
export function useLocalStream() {
  const { calls, permissions } = useDeviceAdapters();
  const [capture, setCapture] = useState(PENDING_CAPTURE);
  const [attemptCount, retryCapture] = useReducer(count => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    const capturePromise = captureStream({ calls, permissions }).catch(() => ({
      status: 'microphoneUnavailable',
      stream: null,
    }));
    capturePromise.then(result => isCurrent && setCapture(result));
    return () => {
      isCurrent = false;
      setCapture(PENDING_CAPTURE);
      capturePromise.then(
        ({ stream }) => stream && calls.releaseStream(stream),
      );
    };
  }, [calls, permissions, attemptCount]);

  return { ...capture, retryCapture };
}
