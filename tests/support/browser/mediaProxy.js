import { createSocket } from 'node:dgram';
import { once } from 'node:events';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Runs in the page: every remote candidate is replaced by its port on the proxy. */
function redirectCandidates() {
  const PROTOCOL_INDEX = 2;
  const PORT_INDEX = 5;
  const { addIceCandidate } = RTCPeerConnection.prototype;
  RTCPeerConnection.prototype.addIceCandidate = async function (iceCandidate) {
    const fields = iceCandidate.candidate.split(' ');
    if (fields[PROTOCOL_INDEX] !== 'udp') return;
    fields[PORT_INDEX] = await window.getProxyPort(Number(fields[PORT_INDEX]));
    await addIceCandidate.call(this, { ...iceCandidate, candidate: fields.join(' ') });
  };
}

/**
 * Carries the UDP packets between phones, so that a test can stop them: the browser's offline mode
 * leaves WebRTC running. Pass `preparePage` to every phone of the call.
 */
export function createMediaProxy() {
  /** For each port of the browser, a promise of the socket that represents it to its peers. */
  const sockets = new Map();
  let blockedPorts = new Set();
  let isBlocked = false;

  async function openSocket(browserPort) {
    const socket = createSocket('udp4').unref();
    socket.on('message', async (packet, sender) => {
      if (sender.address !== LOOPBACK_ADDRESS) return;
      const senderSocket = await getSocket(sender.port);
      if (isBlocked || blockedPorts.has(sender.port) || blockedPorts.has(browserPort)) return;
      senderSocket.send(packet, browserPort, LOOPBACK_ADDRESS);
    });
    await once(socket.bind(0, LOOPBACK_ADDRESS), 'listening');
    return socket;
  }

  function getSocket(browserPort) {
    if (!sockets.has(browserPort)) sockets.set(browserPort, openSocket(browserPort));
    return sockets.get(browserPort);
  }

  return {
    async preparePage(page) {
      await page.exposeFunction(
        'getProxyPort',
        async (port) => (await getSocket(port)).address().port,
      );
      await page.addInitScript(redirectCandidates);
    },

    setBlocked(value) {
      isBlocked = value;
    },

    /** Permanently blocks every current port, as a change of address does. New ports work. */
    dropRoutes() {
      blockedPorts = new Set(sockets.keys());
    },
  };
}
