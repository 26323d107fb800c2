import { nanoid } from 'nanoid/non-secure';
import { emitRequest } from '../../api/socket';
import { MediaConnection } from './MediaConnection';

const CONNECTION_TIMEOUT_MS = 30_000;

export const INITIAL_CALL_STATE = {
  // connecting, waiting, connected, reconnecting, peerLeft, failed or replaced
  status: 'connecting',
  error: null,
  remoteStream: null,
  peerMedia: { isMuted: false, isCameraOn: false, isAudioOnly: false },
};

/**
 * The signalling of one call; docs/calls.md describes the protocol. The participant who receives `call:join`
 * sends an offer. Every recovery is another join, which replaces the connection on both sides.
 */
export class CallSession {
  state = INITIAL_CALL_STATE;
  connection = null;
  /** The acknowledgement of `call:join`: `{ iceServers, isPolite }`. */
  configuration = null;
  pendingCandidates = [];
  localMedia = null;
  hasConnected = false;
  isClosed = false;
  taskQueue = Promise.resolve();
  socketListeners = new Map();

  constructor({ socket, calls, bookingId, localStream, onChange }) {
    Object.assign(this, { socket, calls, bookingId, localStream, onChange });
  }

  open() {
    this.addSocketListener('connect', () => this.joinCall());
    this.addSignalHandler('call:join', () => this.sendOffer());
    this.addSignalHandler('call:offer', signal => this.handleOffer(signal));
    this.addSignalHandler('call:answer', signal => this.handleAnswer(signal));
    this.addSignalHandler('call:ice', signal => this.handleCandidate(signal));
    this.addSignalHandler('call:media', signal => this.handlePeerMedia(signal));
    this.addSignalHandler('call:leave', () => this.endConnection('peerLeft'));
    this.addSignalHandler('call:replaced', () =>
      this.endConnection('replaced'),
    );
    this.joinCall();
  }

  close() {
    this.isClosed = true;
    clearTimeout(this.connectionTimer);
    this.closeConnection();
    for (const [eventName, listener] of this.socketListeners) {
      this.socket.off(eventName, listener);
    }
    this.emitSignal('call:leave');
  }

  joinCall() {
    this.enqueueTask(async () => {
      this.closeConnection();
      this.startConnectionTimeout();
      // The `connect` listener joins once the socket is back.
      if (!this.socket.connected) {
        return;
      }
      this.configuration = await emitRequest(this.socket, 'call:join', {
        bookingId: this.bookingId,
      });
      if (!this.hasConnected) {
        this.setStatus('waiting');
      }
    });
  }

  /** `media` is `{ isMuted, isCameraOn, isAudioOnly }`. */
  setLocalMedia(media) {
    this.localMedia = media;
    this.enqueueTask(() => this.publishLocalMedia());
  }

  addSocketListener(eventName, listener) {
    this.socketListeners.set(eventName, listener);
    this.socket.on(eventName, listener);
  }

  addSignalHandler(eventName, handleSignal) {
    this.addSocketListener(eventName, signal => {
      if (signal.bookingId === this.bookingId) {
        this.enqueueTask(() => handleSignal(signal));
      }
    });
  }

  /** Runs tasks one at a time, so that no signal is handled in the middle of a negotiation step. */
  enqueueTask(runTask) {
    this.taskQueue = this.taskQueue
      .then(() => (this.isClosed ? undefined : runTask()))
      .catch(error => this.endConnection('failed', error));
  }

  emitSignal(eventName, payload) {
    this.socket.emit(eventName, {
      bookingId: this.bookingId,
      connectionId: this.connection?.id,
      ...payload,
    });
  }

  updateState(changes) {
    this.state = { ...this.state, ...changes };
    if (!this.isClosed) {
      this.onChange(this.state);
    }
  }

  setStatus(status, changes) {
    clearTimeout(this.connectionTimer);
    this.updateState({ status, error: null, ...changes });
  }

  startConnectionTimeout() {
    this.setStatus(this.hasConnected ? 'reconnecting' : 'connecting');
    this.connectionTimer = setTimeout(
      () => this.endConnection('failed'),
      CONNECTION_TIMEOUT_MS,
    );
  }

  createConnection(connectionId) {
    this.closeConnection();
    this.startConnectionTimeout();
    const { iceServers } = this.configuration;
    this.connection = new MediaConnection({
      id: connectionId,
      peerConnection: this.calls.createPeerConnection({ iceServers }),
      localStream: this.localStream,
      onCandidate: candidate => this.emitSignal('call:ice', { candidate }),
      onStateChange: state => this.handleConnectionState(state),
    });
    return this.connection;
  }

  closeConnection() {
    this.connection?.close();
    this.connection = null;
    this.updateState({ remoteStream: null });
  }

  endConnection(status, error = null) {
    this.hasConnected = false;
    this.closeConnection();
    this.setStatus(status, { error });
  }

  handleConnectionState(connectionState) {
    if (connectionState === 'connected') {
      this.hasConnected = true;
      this.setStatus('connected', {
        remoteStream: this.connection.remoteStream,
      });
      this.emitSignal('call:connected');
      this.enqueueTask(() => this.publishLocalMedia());
    } else if (connectionState === 'disconnected') {
      this.startConnectionTimeout();
    } else if (connectionState === 'failed' && this.state.remoteStream) {
      // A connection that has carried media is replaced automatically.
      this.joinCall();
    } else if (connectionState === 'failed') {
      this.endConnection('failed');
    }
  }

  async sendOffer() {
    const sdp = await this.createConnection(nanoid()).createOffer();
    this.emitSignal('call:offer', { sdp });
  }

  async handleOffer({ connectionId, sdp }) {
    // Simultaneous joins make both sides offer. The polite peer discards its own offer.
    if (this.connection?.isOfferer && !this.configuration.isPolite) {
      return;
    }
    const connection = this.createConnection(connectionId);
    await connection.setRemoteDescription('offer', sdp);
    this.emitSignal('call:answer', { sdp: await connection.createAnswer() });
    await this.flushCandidates();
  }

  async handleAnswer({ connectionId, sdp }) {
    if (connectionId === this.connection?.id) {
      await this.connection.setRemoteDescription('answer', sdp);
      await this.flushCandidates();
    }
  }

  /** A candidate can arrive before its offer or answer, and WebRTC rejects it until that description is set. */
  async handleCandidate(signal) {
    this.pendingCandidates.push(signal);
    await this.flushCandidates();
  }

  async flushCandidates() {
    const { connection, pendingCandidates } = this;
    if (!connection?.hasRemoteDescription) {
      return;
    }
    this.pendingCandidates = pendingCandidates.filter(
      signal => signal.connectionId !== connection.id,
    );
    await connection.addCandidates(
      pendingCandidates
        .filter(signal => signal.connectionId === connection.id)
        .map(signal => signal.candidate),
    );
  }

  async publishLocalMedia() {
    if (this.connection) {
      this.emitSignal('call:media', { media: this.localMedia });
      await this.updateVideoSending();
    }
  }

  async handlePeerMedia({ connectionId, media }) {
    if (connectionId === this.connection?.id) {
      this.updateState({ peerMedia: media });
      await this.updateVideoSending();
    }
  }

  /** A peer in audio-only mode receives no video either, since downloads cost data too. */
  async updateVideoSending() {
    await this.connection.setVideoActive(
      this.localMedia.isCameraOn && !this.state.peerMedia.isAudioOnly,
    );
  }
}
