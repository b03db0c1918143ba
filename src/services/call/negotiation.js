import { MAX_CANDIDATE_COUNT } from '../../../functions/domain/call.js';

const CANDIDATE_BATCH_MS = 50;

/**
 * The offer and answer exchange of one connection. One side always offers, so offers never collide.
 * Each signal repeats the sender's whole state, so a skipped or repeated signal is harmless, and
 * `revision` pairs an answer and its candidates with their offer. Calls must not overlap.
 */
export function createNegotiation({ connection, isOfferer, sendSignal }) {
  let signal = { revision: 0, sdp: '', candidates: [], restartRequestCount: 0 };
  let appliedRevision = 0;
  let appliedCandidateCount = 0;
  let handledRestartRequestCount = 0;
  let batchTimeout = null;

  function flushSignal() {
    clearTimeout(batchTimeout);
    batchTimeout = null;
    sendSignal(signal);
  }

  connection.addEventListener('icecandidate', ({ candidate: iceCandidate }) => {
    if (!iceCandidate?.candidate || signal.candidates.length >= MAX_CANDIDATE_COUNT) return;
    const { candidate, sdpMid, sdpMLineIndex } = iceCandidate;
    signal = {
      ...signal,
      candidates: [...signal.candidates, { candidate, sdpMid, sdpMLineIndex }],
    };
    batchTimeout ??= setTimeout(flushSignal, CANDIDATE_BATCH_MS);
  });

  async function publishDescription(description, revision) {
    signal = { ...signal, revision, sdp: description.sdp, candidates: [] };
    // Sent first, so that the write travels while the description is applied.
    flushSignal();
    await connection.setLocalDescription(description);
  }

  async function sendOffer() {
    const offer = await connection.createOffer({ iceRestart: signal.revision > 0 });
    await publishDescription(offer, signal.revision + 1);
  }

  async function sendAnswer(revision) {
    // Transceivers that an offer creates only receive until they are told otherwise.
    for (const transceiver of connection.getTransceivers()) transceiver.direction = 'sendrecv';
    await publishDescription(await connection.createAnswer(), revision);
  }

  async function receiveSignal({ revision, sdp, candidates, restartRequestCount }) {
    if (isOfferer && restartRequestCount > handledRestartRequestCount) {
      handledRestartRequestCount = restartRequestCount;
      await sendOffer();
    }
    if (revision < signal.revision) return;

    if (revision > appliedRevision) {
      await connection.setRemoteDescription({ type: isOfferer ? 'answer' : 'offer', sdp });
      appliedRevision = revision;
      appliedCandidateCount = 0;
      if (!isOfferer) await sendAnswer(revision);
    }
    const newCandidates = candidates.slice(appliedCandidateCount);
    appliedCandidateCount += newCandidates.length;
    await Promise.all(newCandidates.map((candidate) => connection.addIceCandidate(candidate)));
  }

  function requestRestart() {
    signal = { ...signal, restartRequestCount: signal.restartRequestCount + 1 };
    flushSignal();
  }

  return {
    sendOffer,
    receiveSignal,
    restartIce: isOfferer ? sendOffer : requestRestart,
    stop: () => clearTimeout(batchTimeout),
  };
}
