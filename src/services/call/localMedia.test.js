import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test } from '@jest/globals';
import { createStore } from 'zustand/vanilla';
import { createFakeWebRtc } from '../../../dev/fakes/fakeWebRtc.js';
import { CLOSED_MEDIA_STATE } from './callState.js';
import { createLocalMedia } from './localMedia.js';

const HOST = { viewingId: 'viewing-1', isHost: true };
const TENANT = { viewingId: 'viewing-1', isHost: false };

async function setUpMedia(viewing, deviceOverrides, adapterOverrides) {
  const { adapters, device } = createFakeWebRtc();
  Object.assign(device, deviceOverrides);
  const appState = createStore(() => ({ isForeground: true }));
  const store = createStore(() => CLOSED_MEDIA_STATE);
  const media = createLocalMedia({
    adapters: { ...adapters, ...adapterOverrides, subscribeToAppState: appState.subscribe },
    store,
  });
  const releaseDevices = media.retainDevices(viewing);
  await flushPromises();

  async function setForeground(isForeground) {
    appState.setState({ isForeground });
    await flushPromises();
  }
  const listOpenKinds = () => device.listOpenTracks().map((track) => track.kind);
  return { media, store, device, releaseDevices, setForeground, listOpenKinds };
}

test('the host starts on the back camera', async () => {
  const { store } = await setUpMedia(HOST);
  expect(store.getState().cameraStream.getTracks()[0].settings.facingMode).toBe('environment');
});

test('a tenant starts with only the microphone open', async () => {
  const { listOpenKinds } = await setUpMedia(TENANT);
  expect(listOpenKinds()).toEqual(['audio']);
});

test('flipping repeats the size and the frame rate', async () => {
  const { media, store } = await setUpMedia(HOST);

  await media.flipCamera();

  const { settings } = store.getState().cameraStream.getTracks()[0];
  expect(settings).toEqual({ facingMode: 'user', width: 1280, height: 720, frameRate: 30 });
});

test('turning the camera off releases it', async () => {
  const { media, listOpenKinds } = await setUpMedia(HOST);
  await media.setCameraEnabled(false);
  expect(listOpenKinds()).toEqual(['audio']);
});

test('overlapping toggles open the camera once', async () => {
  const { media, listOpenKinds } = await setUpMedia(TENANT);
  await Promise.all([true, false, true].map(media.setCameraEnabled));
  expect(listOpenKinds()).toEqual(['audio', 'video']);
});

test('a device that opens after the release is closed again', async () => {
  const { media, releaseDevices, listOpenKinds } = await setUpMedia(TENANT);

  const enabling = media.setCameraEnabled(true);
  releaseDevices();
  await enabling;
  await flushPromises();

  expect(listOpenKinds()).toEqual([]);
});

test('the devices stay open until their last user releases them', async () => {
  const { media, releaseDevices, listOpenKinds } = await setUpMedia(HOST);

  media.retainDevices(HOST);
  releaseDevices();
  await flushPromises();

  expect(listOpenKinds()).toEqual(['audio', 'video']);
});

test('a muted user who returns to the lobby is still muted', async () => {
  const { media, store, releaseDevices } = await setUpMedia(TENANT);
  await media.setMute(true);
  releaseDevices();
  await flushPromises();

  media.retainDevices(TENANT);
  await flushPromises();

  expect(store.getState().microphoneStream.getTracks()[0].enabled).toBe(false);
});

test('the camera closes in the background and reopens on return', async () => {
  const { setForeground, listOpenKinds } = await setUpMedia(HOST);

  await setForeground(false);
  expect(listOpenKinds()).toEqual(['audio']);

  await setForeground(true);
  expect(listOpenKinds()).toEqual(['audio', 'video']);
});

test('unmuting without permission names the device', async () => {
  const { media } = await setUpMedia(TENANT, { permissions: { microphone: 'denied' } });
  await expect(media.setMute(false)).rejects.toMatchObject({
    code: 'media-permission-denied',
    details: { deviceName: 'microphone' },
  });
});

test('a permission granted in the system settings takes effect on return', async () => {
  const permissions = { microphone: 'denied' };
  const { setForeground, listOpenKinds } = await setUpMedia(TENANT, { permissions });

  await setForeground(false);
  permissions.microphone = 'granted';
  await setForeground(true);

  expect(listOpenKinds()).toEqual(['audio']);
});

test('a busy camera is reported and shown as off', async () => {
  const { store } = await setUpMedia(HOST, { busyKinds: ['video'] });
  expect(store.getState()).toMatchObject({
    isCameraEnabled: false,
    deviceError: { code: 'camera-unavailable' },
  });
});

test('a camera that the system takes away is reported and shown as off', async () => {
  const { store } = await setUpMedia(HOST);

  store.getState().cameraStream.getTracks()[0].dispatchEvent(new Event('ended'));

  expect(store.getState()).toMatchObject({
    cameraStream: null,
    isCameraEnabled: false,
    deviceError: { code: 'camera-unavailable' },
  });
});

test('opening the lobby of another viewing leaves a muted call muted', async () => {
  const { media, store } = await setUpMedia(TENANT);
  await media.setMute(true);

  media.retainDevices({ viewingId: 'viewing-2', isHost: true });

  expect(store.getState()).toMatchObject({ isMicrophoneEnabled: false, isCameraEnabled: false });
});

test('a microphone that only works in the foreground closes in the background', async () => {
  const { setForeground, listOpenKinds } = await setUpMedia(
    TENANT,
    {},
    { isMicrophoneForegroundOnly: true },
  );

  await setForeground(false);
  expect(listOpenKinds()).toEqual([]);

  await setForeground(true);
  expect(listOpenKinds()).toEqual(['audio']);
});
