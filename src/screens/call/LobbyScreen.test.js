import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeCallService } from '../../../dev/fakes/fakeCallService.js';
import { AppError } from '../../../functions/domain/errors.js';
import { renderCallScreen } from '../../../tests/support/renderCallScreen.js';
import { getButton, pressButton } from '../../../tests/support/screenSteps.js';
import { LobbyScreen } from './LobbyScreen.js';

const renderLobby = (options) => renderCallScreen(LobbyScreen, options);
const getSchedule = (startsInMin) => ({ status: 'scheduled', startsInMin });
const createDeniedCall = () =>
  createFakeCallService({ deniedDeviceNames: ['camera', 'microphone'] });

test('Join is disabled, with its opening time, 11 minutes before the start', async () => {
  await renderLobby({ viewing: getSchedule(11) });

  expect(getButton('Join viewing')).toBeDisabled();
  expect(screen.getByText(/^Joining opens at \d\d:\d\d/)).toBeOnTheScreen();
});

test('Join is enabled 10 minutes before the start', async () => {
  await renderLobby({ viewing: getSchedule(10) });
  expect(getButton('Join viewing')).toBeEnabled();
});

test('Join is disabled while offline', async () => {
  await renderLobby({ isOnline: false });
  expect(getButton('Join viewing')).toBeDisabled();
});

test('with a fast device clock, the refusal of the server says when joining opens', async () => {
  const { callAccess } = await renderLobby({ viewing: getSchedule(-10) });
  const opensAt = new Date().setHours(12, 20);
  callAccess.getVideoToken.mockRejectedValue(new AppError('lobby-not-open', 'Early', { opensAt }));

  await pressButton('Join viewing');

  expect(screen.getByText(/opens.*12:20/)).toBeOnTheScreen();
});

test('a tenant waits for the landlord and then joins without another tap', async () => {
  const { callAccess, navigation, updateViewing } = await renderLobby({ viewing: getSchedule(5) });
  callAccess.getVideoToken.mockRejectedValueOnce(new AppError('host-not-joined', 'Scheduled'));
  await pressButton('Join viewing');
  expect(screen.getByText('Waiting for the landlord')).toBeOnTheScreen();

  await act(async () => updateViewing({ status: 'live' }));

  expect(navigation.getCurrentRoute().name).toBe('LiveViewing');
});

test('a tenant with neither permission can join', async () => {
  const { navigation } = await renderLobby({ call: createDeniedCall() });
  await pressButton('Join viewing');
  expect(navigation.getCurrentRoute().name).toBe('LiveViewing');
});

test('denied permissions lead to the system settings', async () => {
  const { adapters } = await renderLobby({ call: createDeniedCall() });
  await pressButton('Open settings');
  expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the host cannot start without camera permission', async () => {
  await renderLobby({ userId: 'host', viewing: getSchedule(5), call: createDeniedCall() });
  expect(getButton('Start viewing')).toBeDisabled();
});

test('going back releases the camera and the microphone', async () => {
  const { call } = await renderLobby({ userId: 'host' });
  expect(screen.getByRole('img', { name: 'Your camera' })).toBeOnTheScreen();

  await pressButton('Back');

  expect(call.store.getState()).toMatchObject({ cameraStream: null, microphoneStream: null });
});

test('a token that arrives after going back starts no call', async () => {
  const { call, callAccess } = await renderLobby();
  let resolveToken;
  callAccess.getVideoToken.mockReturnValue(new Promise((resolve) => (resolveToken = resolve)));
  fireEvent.press(getButton('Join viewing'));
  await pressButton('Back');

  await act(async () => resolveToken({}));

  expect(call.store.getState().status).toBe('idle');
});

test('after a dropped connection, one tap rejoins', async () => {
  const { navigation } = await renderLobby({ params: { wasDisconnected: true } });
  await pressButton('Rejoin viewing');
  expect(navigation.getCurrentRoute().name).toBe('LiveViewing');
});

test('an ended viewing leads to its report', async () => {
  const { navigation } = await renderLobby({ viewing: { status: 'ended' } });
  await pressButton('View report');
  expect(navigation.getCurrentRoute().name).toBe('Report');
});

test('someone without access is told that the viewing is invite-only', async () => {
  const { viewingQuery } = await renderLobby();
  const error = new AppError('permission-denied', 'Not a participant');

  await act(async () => viewingQuery.setState({ status: 'error', data: undefined, error }));

  expect(screen.getByText('This viewing is invite-only')).toBeOnTheScreen();
});
