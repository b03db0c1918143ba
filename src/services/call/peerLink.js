import PQueue from 'p-queue';
import { createNegotiation } from './negotiation.js';
import { updateSenders } from './senders.js';

const CONNECT_TIMEOUT_MS = 15_000;

/**
 * One RTCPeerConnection to one session of another participant.
 * @param {object} options
 * @param {boolean} options.hasVideo False between two tenants, who only hear each other.
 * @param {() => object} options.getOutboundMedia Returns the argument of `updateSenders`.
 * @param {() => void} options.onChange Called when the result of `getState` changes.
 */
export function createPeerLink(options) {
  const { adapters, configuration, isOfferer, hasVideo, getOutboundMedia, onChange } = options;
  const connection = adapters.createPeerConnection(configuration);
  const queue = new PQueue({ concurrency: 1 });
  let status = 'connecting';
  let videoStream = null;
  let connectTimeout = null;
  let isClosed = false;

  const negotiation = createNegotiation({
    connection,
    isOfferer,
    sendSignal(signal) {
      if (!isClosed) options.sendSignal(signal);
    },
  });

  function enqueue(operation) {
    if (isClosed) return;
    queue.add(operation).catch((error) => {
      // Closing aborts the operation in flight. Any other failure shows as an interrupted link.
      if (!isClosed) console.warn(`WebRTC operation failed: ${error.message}`);
    });
  }

  function setStatus(nextStatus) {
    clearTimeout(connectTimeout);
    if (nextStatus === 'connecting') startConnectTimeout();
    status = nextStatus;
    onChange();
  }

  function startConnectTimeout() {
    connectTimeout = setTimeout(() => setStatus('interrupted'), CONNECT_TIMEOUT_MS);
  }

  function syncMedia() {
    enqueue(async () => {
      // A sender has no encodings to configure until both descriptions are set.
      if (connection.localDescription && connection.remoteDescription) {
        await updateSenders(connection, getOutboundMedia());
      }
    });
  }

  connection.addEventListener('track', ({ track }) => {
    if (isClosed || track.kind !== 'video') return;
    videoStream = adapters.createMediaStream([track]);
    onChange();
  });

  connection.addEventListener('connectionstatechange', () => {
    if (isClosed) return;
    if (connection.connectionState === 'connected') setStatus('connected');
    if (['disconnected', 'failed'].includes(connection.connectionState)) {
      setStatus('interrupted');
      if (isOfferer) enqueue(negotiation.restartIce);
    }
  });

  startConnectTimeout();
  if (isOfferer) {
    connection.addTransceiver('audio', { direction: 'sendrecv' });
    if (hasVideo) connection.addTransceiver('video', { direction: 'sendrecv' });
    enqueue(negotiation.sendOffer);
  }

  return {
    getState: () => ({ status, videoStream }),
    syncMedia,

    receiveSignal(signal) {
      enqueue(() => negotiation.receiveSignal(signal));
      syncMedia();
    },

    /** Finds a new path at once, without waiting the seconds that ICE takes to notice the loss. */
    handleNetworkChange() {
      if (status !== 'connected') setStatus('connecting');
      enqueue(negotiation.restartIce);
    },

    close() {
      isClosed = true;
      queue.clear();
      clearTimeout(connectTimeout);
      negotiation.stop();
      // Android crashes on releasing a stream whose track a closed connection has disposed.
      if (videoStream) adapters.releaseStream(videoStream);
      connection.close();
    },
  };
}
