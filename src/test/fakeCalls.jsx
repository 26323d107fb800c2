import { View } from 'react-native';

function createFakeTrack(kind) {
  let settings = { facingMode: 'user' };
  return {
    kind,
    enabled: true,
    getSettings: () => settings,
    async applyConstraints(constraints) {
      settings = constraints;
    },
  };
}

function createFakeStream(constraints) {
  const tracks = Object.keys(constraints).map(createFakeTrack);
  return {
    getTracks: () => tracks,
    getVideoTracks: () => tracks.filter(track => track.kind === 'video'),
  };
}

/** Records what is negotiated. It carries no media, so a test connects it with `setConnectionState`. */
class FakePeerConnection {
  connectionState = 'new';
  remoteDescription = null;
  candidates = [];
  senders = {};
  addTransceiver = jest.fn();
  setLocalDescription = jest.fn();
  createOffer = async () => ({ type: 'offer', sdp: 'local offer' });
  createAnswer = async () => ({ type: 'answer', sdp: 'local answer' });

  addTrack(track) {
    const sender = {
      track,
      getParameters: () => ({ encodings: [{}] }),
      async setParameters({ encodings }) {
        [sender.encoding] = encodings;
      },
    };
    this.senders[track.kind] = sender;
    return sender;
  }

  async setRemoteDescription(description) {
    this.remoteDescription = description;
    this.ontrack({ streams: [createFakeStream({ audio: true, video: true })] });
  }

  async addIceCandidate(candidate) {
    if (!this.remoteDescription) {
      throw new Error(
        'addIceCandidate was called while remoteDescription is null',
      );
    }
    this.candidates.push(candidate);
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.onconnectionstatechange();
  }

  close() {
    this.connectionState = 'closed';
  }
}

/** The `calls` adapter, plus `getPeerConnection`, which returns the latest FakePeerConnection. */
export function createFakeCalls() {
  let peerConnection;
  return {
    getPeerConnection: () => peerConnection,
    createPeerConnection() {
      peerConnection = new FakePeerConnection();
      return peerConnection;
    },
    VideoView: ({ isLocal, isMirrored }) => (
      <View
        testID={isLocal ? 'local-video' : 'remote-video'}
        isMirrored={isMirrored}
      />
    ),
    getUserMedia: jest.fn(async constraints => createFakeStream(constraints)),
    releaseStream: jest.fn(),
    requestHeadsetPermission: jest.fn(),
    startAudioSession: jest.fn(),
    stopAudioSession: jest.fn(),
    setSpeakerOn: jest.fn(),
  };
}
