// About 90 MB each way in 30 minutes. WebRTC's own limit is several times higher.
const MAX_VIDEO_BITS_PER_SECOND = 400_000;

/** One RTCPeerConnection, negotiated once. `id` identifies its signals on both sides. */
export class MediaConnection {
  isOfferer = false;
  hasRemoteDescription = false;
  remoteStream = null;

  constructor({ id, peerConnection, localStream, onCandidate, onStateChange }) {
    this.id = id;
    this.peerConnection = peerConnection;
    const senders = localStream
      .getTracks()
      .map(track => peerConnection.addTrack(track, localStream));
    this.videoSender = senders.find(sender => sender.track.kind === 'video');

    peerConnection.ontrack = ({ streams }) => {
      this.remoteStream = streams[0];
    };
    peerConnection.onicecandidate = ({ candidate }) => {
      if (candidate) {
        onCandidate(candidate.toJSON());
      }
    };
    peerConnection.onconnectionstatechange = () =>
      onStateChange(peerConnection.connectionState);
  }

  /** Resolves with the SDP of the offer. */
  async createOffer() {
    this.isOfferer = true;
    if (!this.videoSender) {
      // An answer cannot add a video section that the offer lacks.
      this.peerConnection.addTransceiver('video', { direction: 'recvonly' });
    }
    const offer = await this.peerConnection.createOffer();
    await this.peerConnection.setLocalDescription(offer);
    return offer.sdp;
  }

  /** Resolves with the SDP of the answer. */
  async createAnswer() {
    const answer = await this.peerConnection.createAnswer();
    await this.peerConnection.setLocalDescription(answer);
    return answer.sdp;
  }

  async setRemoteDescription(type, sdp) {
    await this.peerConnection.setRemoteDescription({ type, sdp });
    this.hasRemoteDescription = true;
  }

  async addCandidates(candidates) {
    // ICE can succeed through the remaining candidates if one is rejected.
    await Promise.allSettled(
      candidates.map(candidate =>
        this.peerConnection.addIceCandidate(candidate),
      ),
    );
  }

  /** An inactive encoding sends nothing, whereas a disabled track can still send black frames. */
  async setVideoActive(isActive) {
    if (!this.videoSender || !this.hasRemoteDescription) {
      return;
    }
    const parameters = this.videoSender.getParameters();
    for (const encoding of parameters.encodings) {
      encoding.active = isActive;
      encoding.maxBitrate = MAX_VIDEO_BITS_PER_SECOND;
    }
    await this.videoSender.setParameters(parameters);
  }

  close() {
    this.peerConnection.onicecandidate = null;
    this.peerConnection.onconnectionstatechange = null;
    this.peerConnection.close();
  }
}
