import { useEffect, useRef, useState } from 'react';
import { useApi } from '../../api/context';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { CallSession, INITIAL_CALL_STATE } from './CallSession';

/** Joins the call while mounted. Returns the state of the CallSession, and `retryCall`. */
export function useCallSession(bookingId, localMedia) {
  const { socket } = useApi();
  const { calls } = useDeviceAdapters();
  const sessionRef = useRef(null);
  const [state, setState] = useState(INITIAL_CALL_STATE);
  const { stream, isMuted, isCameraOn, isAudioOnly } = localMedia;

  useEffect(() => {
    const session = new CallSession({
      socket,
      calls,
      bookingId,
      localStream: stream,
      onChange: setState,
    });
    sessionRef.current = session;
    calls.startAudioSession();
    session.open();
    return () => {
      session.close();
      calls.stopAudioSession();
    };
  }, [socket, calls, bookingId, stream]);

  // `stream` is a dependency because a new stream starts a new session.
  useEffect(() => {
    sessionRef.current.setLocalMedia({ isMuted, isCameraOn, isAudioOnly });
  }, [stream, isMuted, isCameraOn, isAudioOnly]);

  return { ...state, retryCall: () => sessionRef.current.joinCall() };
}
