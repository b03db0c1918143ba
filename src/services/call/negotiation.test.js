import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { FakePeerConnection } from '../../../dev/fakes/fakeWebRtc.js';
import { createNegotiation } from './negotiation.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUpNegotiation({ isOfferer }) {
  const connection = new FakePeerConnection();
  if (isOfferer) connection.addTransceiver('audio');
  const sentSignals = [];
  const sendSignal = (signal) => sentSignals.push(signal);
  return {
    connection,
    sentSignals,
    negotiation: createNegotiation({ connection, isOfferer, sendSignal }),
  };
}

function createSignal(fields) {
  return { revision: 1, sdp: 'audio', candidates: [], restartRequestCount: 0, ...fields };
}

test('candidates found together are sent in one signal', async () => {
  const { connection, negotiation, sentSignals } = setUpNegotiation({ isOfferer: true });
  await negotiation.sendOffer();

  connection.emit('icecandidate', { candidate: { candidate: 'first' } });
  connection.emit('icecandidate', { candidate: { candidate: 'second' } });
  jest.runAllTimers();

  expect(sentSignals.map((signal) => signal.candidates.length)).toEqual([0, 2]);
});

test('a repeated offer is answered once', async () => {
  const { negotiation, sentSignals } = setUpNegotiation({ isOfferer: false });

  await negotiation.receiveSignal(createSignal());
  await negotiation.receiveSignal(createSignal());

  expect(sentSignals).toHaveLength(1);
});

test('each candidate is added once', async () => {
  const { connection, negotiation } = setUpNegotiation({ isOfferer: false });

  await negotiation.receiveSignal(createSignal({ candidates: ['first'] }));
  await negotiation.receiveSignal(createSignal({ candidates: ['first', 'second'] }));

  expect(connection.addedCandidates).toEqual(['first', 'second']);
});

test('the answer to a superseded offer is ignored', async () => {
  const { connection, negotiation } = setUpNegotiation({ isOfferer: true });
  await negotiation.sendOffer();
  await negotiation.restartIce();

  await negotiation.receiveSignal(createSignal({ revision: 1 }));

  expect(connection.remoteDescription).toBeUndefined();
});

test('the answerer asks for a restart instead of offering', () => {
  const { negotiation, sentSignals } = setUpNegotiation({ isOfferer: false });
  negotiation.restartIce();
  expect(sentSignals).toMatchObject([{ revision: 0, restartRequestCount: 1 }]);
});

test('the offerer restarts ICE once for each request', async () => {
  const { connection, negotiation } = setUpNegotiation({ isOfferer: true });
  await negotiation.sendOffer();

  await negotiation.receiveSignal(createSignal({ restartRequestCount: 1 }));
  await negotiation.receiveSignal(createSignal({ revision: 2, restartRequestCount: 1 }));

  expect(connection.iceRestartCount).toBe(1);
});
