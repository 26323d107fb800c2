import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { showSystemBanner } from './systemBanner';

function VideoView({ stream, isLocal, isMirrored, style }) {
  const videoRef = useRef(null);
  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);
  const videoStyle = {
    width: '100%',
    height: '100%',
    objectFit: 'cover',
    transform: isMirrored ? 'scaleX(-1)' : 'none',
  };
  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        playsInline
        muted={isLocal}
        style={videoStyle}
      />
    </View>
  );
}

// A browser has no audio session and no choice between earpiece and loudspeaker.
export const calls = {
  VideoView,
  createPeerConnection: configuration => new RTCPeerConnection(configuration),
  getUserMedia: constraints => navigator.mediaDevices.getUserMedia(constraints),
  releaseStream: stream => stream.getTracks().forEach(track => track.stop()),
  async requestHeadsetPermission() {},
  startAudioSession() {},
  stopAudioSession() {},
  setSpeakerOn: isOn =>
    showSystemBanner(`Audio output\n${isOn ? 'Loudspeaker' : 'Earpiece'}`),
};
