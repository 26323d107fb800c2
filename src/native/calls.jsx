import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';
import { mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';

/** Android stacks video surfaces by `zOrder` alone, so the local one needs the higher value. */
function VideoView({ stream, isLocal, isMirrored, style }) {
  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isLocal ? 1 : 0}
      style={style}
    />
  );
}

export const calls = {
  VideoView,
  createPeerConnection: configuration => new RTCPeerConnection(configuration),
  getUserMedia: constraints => mediaDevices.getUserMedia(constraints),
  // MediaStreamTrack.stop only disables a track; release frees the camera and the microphone.
  releaseStream: stream => stream.release(),

  /** Android 12 and later route audio to a Bluetooth headset only with this permission. */
  async requestHeadsetPermission() {
    if (Platform.OS === 'android') {
      await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
    }
  },

  // The video mode selects the loudspeaker and keeps the screen on.
  startAudioSession: () => InCallManager.start({ media: 'video' }),
  stopAudioSession: () => InCallManager.stop(),
  setSpeakerOn: isOn => InCallManager.setForceSpeakerphoneOn(isOn),
};
