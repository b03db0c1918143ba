import { expect } from '@playwright/test';
import { pressButton } from './buttons.js';

const DECODED_FRAME_COUNT = 3;

/** A `preparePage` that lists the page's connections and opened tracks on `window`. */
export function recordConnections(page) {
  return page.addInitScript(() => {
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peerConnections.push(this);
      }
    };
    window.deviceTracks = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      window.deviceTracks.push(...stream.getTracks());
      return stream;
    };
  });
}

/** A `preparePage` that makes `getUserMedia` reject for `kinds` (`audio`, `video`). */
export function failDevices(page, { kinds, errorName }) {
  return page.addInitScript(
    ([failingKinds, name]) => {
      const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      navigator.mediaDevices.getUserMedia = async (constraints) => {
        if (failingKinds.some((kind) => constraints[kind])) throw new DOMException(name, name);
        return getUserMedia(constraints);
      };
    },
    [kinds, errorName],
  );
}

/** A `preparePage` for a computer without a camera, where the preview pans over the demo's rooms. */
export function removeCamera(page) {
  return failDevices(page, { kinds: ['video'], errorName: 'NotFoundError' });
}

/** A `preparePage` whose camera shows `color` with a moving bar, small and so cheap to encode. */
export function paintCamera(page, color = 'green') {
  return page.addInitScript((fillStyle) => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      if (!constraints.video) return getUserMedia(constraints);
      const context = document.createElement('canvas').getContext('2d');
      setInterval(() => {
        context.fillStyle = fillStyle;
        context.fillRect(0, 0, 300, 150);
        context.fillStyle = 'white';
        context.fillRect((Date.now() / 20) % 280, 0, 20, 150);
      }, 125);
      return context.canvas.captureStream();
    };
  }, color);
}

/** Opens the lobby of the user's next viewing, from Home. */
export async function openLobby({ page }) {
  await page.getByRole('tab', { name: 'Viewings' }).click();
  await page.getByRole('button', { name: /^(Open lobby|Start viewing|Rejoin)/ }).click();
  await expect(page.getByRole('heading', { name: 'Lobby' })).toBeVisible();
}

export function getJoinButton(page) {
  return page.getByRole('button', { name: /^(Start|Join|Rejoin) viewing$/ });
}

/** Goes from Home into the call of the user's next viewing. */
export async function joinCall(phone) {
  await openLobby(phone);
  await getJoinButton(phone.page).click();
  await expect(phone.page.getByRole('button', { name: 'Leave' })).toBeVisible();
}

/** From the host's call screen. */
export async function endViewing(page) {
  await pressButton(page, 'End');
  await pressButton(page, 'End viewing');
}

/** Resolves once the video labelled `name` has shown several new frames. */
export async function waitForVideo(page, name) {
  const video = page.getByRole('img', { name }).locator('video');
  const getFrameCount = () =>
    video.evaluate((element) => element.getVideoPlaybackQuality().totalVideoFrames);
  const initialFrameCount = await getFrameCount();
  await expect
    .poll(getFrameCount, { intervals: [100] })
    .toBeGreaterThan(initialFrameCount + DECODED_FRAME_COUNT);
}

/** The WebRTC statistics of one `type` over the open connections. Needs `recordConnections`. */
export function listStatistics(page, type) {
  return page.evaluate(async (statisticsType) => {
    const connections = window.peerConnections.filter(
      ({ signalingState }) => signalingState !== 'closed',
    );
    const reports = await Promise.all(connections.map((connection) => connection.getStats()));
    return reports
      .flatMap((report) => [...report.values()])
      .filter((entry) => entry.type === statisticsType);
  }, type);
}

/** How many participants this page has decoded sound from, not counting silence. */
export async function countAudibleParticipants(page) {
  const streams = await listStatistics(page, 'inbound-rtp');
  return streams.filter((stream) => stream.kind === 'audio' && stream.totalAudioEnergy > 0).length;
}

/** Needs `recordConnections`. */
export function countOpenDevices(page) {
  return page.evaluate(
    () => window.deviceTracks.filter((track) => track.readyState === 'live').length,
  );
}
