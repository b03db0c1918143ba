import { createCallViewing } from '../fixtures/call.js';
import {
  countAudibleParticipants,
  joinCall,
  listStatistics,
  paintCamera,
  recordConnections,
  waitForVideo,
} from '../support/browser/calls.js';
import { expect, test } from '../support/browser/test.js';

/** Simulates networks that allow no direct path between two phones. */
function forbidDirectPaths(page) {
  return page.addInitScript(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super({ ...configuration, iceTransportPolicy: 'relay' });
      }
    };
  });
}

async function preparePage(page) {
  await paintCamera(page);
  await forbidDirectPaths(page);
  await recordConnections(page);
}

async function listSelectedCandidateTypes(page) {
  const [transports, pairs, candidates] = await Promise.all(
    ['transport', 'candidate-pair', 'local-candidate'].map((type) => listStatistics(page, type)),
  );
  return transports
    .map((transport) => pairs.find((pair) => pair.id === transport.selectedCandidatePairId))
    .map((pair) => candidates.find((candidate) => candidate.id === pair.localCandidateId))
    .map((candidate) => candidate.candidateType);
}

test('a call runs through the relay on the credentials of its video token', async ({
  server,
  openPhone,
}) => {
  expect(server.config.relay, 'TURN_URL and TURN_SECRET must be set').not.toBeNull();
  const call = await createCallViewing(server, { tenantCount: 2 });
  const phones = await Promise.all(
    [call.host, ...call.tenants].map((user) => openPhone(user, { preparePage })),
  );
  const { page } = phones[1];

  await Promise.all(phones.map(joinCall));

  await waitForVideo(page, 'Imogen’s camera');
  await expect.poll(() => countAudibleParticipants(page)).toBe(2);
  expect(await listSelectedCandidateTypes(page)).toEqual(['relay', 'relay']);
});
