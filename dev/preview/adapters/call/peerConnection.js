const LOOPBACK_ADDRESS = '127.0.0.1';
const CANDIDATE_ADDRESS_INDEX = 4;

/** Browser flags alone do not keep media on loopback: the other candidates have to be dropped. */
function dropExternalCandidates(connection) {
  // Registered before any listener of the app, so those never see the event.
  connection.addEventListener('icecandidate', (event) => {
    const address = event.candidate?.candidate.split(' ')[CANDIDATE_ADDRESS_INDEX];
    if (address && address !== LOOPBACK_ADDRESS) event.stopImmediatePropagation();
  });
}

/** A phone plays every remote audio track by itself. A browser needs an element for each. */
function playRemoteAudio(connection) {
  connection.addEventListener('track', ({ track }) => {
    if (track.kind !== 'audio') return;
    const audio = Object.assign(document.createElement('audio'), { autoplay: true });
    audio.srcObject = new MediaStream([track]);
    document.body.append(audio);
    track.addEventListener('ended', () => audio.remove());
  });
}

export function createPeerConnection(configuration, { isLoopbackOnly }) {
  const connection = new RTCPeerConnection(configuration);
  if (isLoopbackOnly) dropExternalCandidates(connection);
  playRemoteAudio(connection);
  return connection;
}
