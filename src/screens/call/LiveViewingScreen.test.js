import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeCallService } from '../../../dev/fakes/fakeCallService.js';
import { renderCallScreen, VIEWING_ID } from '../../../tests/support/renderCallScreen.js';
import { getButton, pressButton } from '../../../tests/support/screenSteps.js';
import { LiveViewingScreen } from './LiveViewingScreen.js';

const HOST = { userId: 'host', isHost: true, linkStatus: 'connected', videoStream: {} };

const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderLiveScreen({ userId = 'tenant', deniedDeviceNames } = {}) {
  const call = createFakeCallService({ deniedDeviceNames });
  const releaseLobbyDevices = call.retainDevices({
    viewingId: VIEWING_ID,
    isHost: userId === 'host',
  });
  call.join(VIEWING_ID);
  releaseLobbyDevices();
  call.setParticipants(userId === 'host' ? [] : [HOST]);
  return renderCallScreen(LiveViewingScreen, { userId, call });
}

test('reconnecting after 29 s keeps mute, camera and the draft comment', async () => {
  const { call } = await renderLiveScreen();
  await pressButton('Mute');
  await pressButton('Turn camera on');
  await pressButton('Comment');
  await fireEventAsync.changeText(screen.getByLabelText('Your comment'), 'Damp by the window');
  await act(async () => call.emit('reconnecting'));
  await advanceTime(29_000);
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();

  await act(async () => call.emit('connected'));
  await advanceTime(5000);

  expect(screen.queryByText('Reconnecting…')).toBeNull();
  expect(getButton('Unmute')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Your camera' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Damp by the window');
});

test('reconnecting for 31 s returns the host to the lobby without ending the viewing', async () => {
  const { call, viewings, navigation } = await renderLiveScreen({ userId: 'host' });

  await act(async () => call.emit('reconnecting'));
  await advanceTime(31_000);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Lobby',
    params: { wasDisconnected: true },
  });
  expect(call.store.getState().status).toBe('idle');
  expect(viewings.endViewing).not.toHaveBeenCalled();
});

test.each([
  ['drops', [{ ...HOST, linkStatus: 'interrupted' }], 'Imogen’s connection dropped'],
  ['leaves', [], 'Imogen has stepped away'],
  ['turns the camera off', [{ ...HOST, videoStream: null }], 'Imogen’s camera is off'],
])('a tenant is told, and stays, when the host %s', async (_, participants, expectedText) => {
  const { call } = await renderLiveScreen();

  await act(async () => call.setParticipants(participants));
  await advanceTime(31_000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(getButton('Comment')).toBeEnabled();
});

test.each([
  ['replaced', 'You joined on another device'],
  ['closed', 'You’re no longer in this viewing'],
])('a session that is %s is explained', async (dropReason, expectedText) => {
  const { call } = await renderLiveScreen();
  await act(async () => call.emit('dropped', dropReason));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the end of the viewing leaves the call and opens the report', async () => {
  const { call, navigation, updateViewing } = await renderLiveScreen();

  await act(async () => updateViewing({ status: 'ended' }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Report',
    params: { viewingId: VIEWING_ID },
  });
  expect(call.store.getState().status).toBe('idle');
});

test('the host ends the viewing only after confirming', async () => {
  const { viewings } = await renderLiveScreen({ userId: 'host' });
  await pressButton('End');
  expect(viewings.endViewing).not.toHaveBeenCalled();

  await pressButton('End viewing');

  expect(viewings.endViewing).toHaveBeenCalledWith(VIEWING_ID);
});

test('a tenant can neither end the viewing nor choose the room', async () => {
  await renderLiveScreen();

  expect(screen.queryByRole('button', { name: 'End' })).toBeNull();
  expect(screen.queryByRole('radio', { name: 'Kitchen' })).toBeNull();
});

test('a room that the host has left is marked as shown', async () => {
  await renderLiveScreen({ userId: 'host' });

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Kitchen' }));
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Garden' }));

  expect(screen.getByRole('radio', { name: 'Garden' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Kitchen, shown' })).toBeOnTheScreen();
});

test('leaving closes the screen and releases the devices', async () => {
  const { call, navigation } = await renderLiveScreen({ userId: 'host' });

  await pressButton('Leave');
  await pressButton('Leave viewing');

  expect(navigation.getCurrentRoute().name).toBe('Home');
  expect(call.store.getState()).toMatchObject({ cameraStream: null, microphoneStream: null });
});

test('the back button closes the panel first, and then asks before leaving', async () => {
  const { navigation } = await renderLiveScreen();
  await pressButton('Comment');

  await act(async () => navigation.goBack());
  expect(screen.queryByLabelText('Your comment')).toBeNull();

  await act(async () => navigation.goBack());
  expect(screen.getByText('Leave this viewing?')).toBeOnTheScreen();
});

test('unmuting without permission shows the steps to allow it', async () => {
  await renderLiveScreen({ deniedDeviceNames: ['microphone'] });
  await pressButton('Unmute');
  expect(screen.getByText('Allow Microphone')).toBeOnTheScreen();
});
