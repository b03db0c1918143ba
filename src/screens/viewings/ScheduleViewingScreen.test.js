import { describe, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppError } from '../../../functions/domain/errors.js';
import { createFakeLiveQuery } from '../../../tests/support/fakeServices.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { pressButton } from '../../../tests/support/screenSteps.js';
import { createViewingAdapters } from '../../adapters/viewings/index.js';
import { ScheduleViewingScreen } from './ScheduleViewingScreen.js';

// The library needs its native module as soon as it is imported on Android.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PROPERTY = { id: 'p1', title: 'Mews house', status: 'active', coverKey: null };

function createAdapters(platformName) {
  const platform = jest.replaceProperty(Platform, 'OS', platformName);
  const adapters = createViewingAdapters();
  platform.restore();
  return adapters;
}

async function renderForm({ properties = [PROPERTY], adapters } = {}) {
  const scheduleViewing = jest.fn(async () => {});
  const propertiesQuery = createFakeLiveQuery(properties);
  const nearbyQuery = createFakeLiveQuery([]);
  const { navigation } = await renderScreen(ScheduleViewingScreen, {
    adapters,
    routeNames: ['ViewingDetail'],
    services: {
      properties: { observeProperties: () => propertiesQuery },
      viewings: { observeHostedViewingsAround: () => nearbyQuery, scheduleViewing },
    },
  });
  return { scheduleViewing, navigation };
}

const enterInvitees = (text) =>
  fireEventAsync.changeText(screen.getByLabelText('Invite tenants'), text);

test('offers no form without an active property', async () => {
  await renderForm({ properties: [{ ...PROPERTY, status: 'draft' }] });

  expect(screen.getByText('List a property first')).toBeOnTheScreen();
});

test('sends an address that is typed but not yet added', async () => {
  const { scheduleViewing } = await renderForm();
  await enterInvitees('Ana@example.com');

  await pressButton('Send 1 invitation');

  expect(scheduleViewing).toHaveBeenCalledWith(
    expect.objectContaining({ propertyId: 'p1', durationMin: 30, emails: ['ana@example.com'] }),
  );
});

test('opens the viewing once it is scheduled', async () => {
  const { navigation } = await renderForm();
  await enterInvitees('ana@example.com,');

  await pressButton('Send 1 invitation');

  expect(navigation.getCurrentRoute().name).toBe('ViewingDetail');
});

test('repeats a failed request with the same viewing ID', async () => {
  const { scheduleViewing } = await renderForm();
  scheduleViewing.mockRejectedValueOnce(new AppError('network', 'The response was lost'));
  await enterInvitees('ana@example.com,');
  await pressButton('Send 1 invitation');
  expect(screen.getByText(/couldn’t reach Porchlight/)).toBeOnTheScreen();

  await pressButton('Send 1 invitation');

  expect(scheduleViewing.mock.calls[1]).toEqual(scheduleViewing.mock.calls[0]);
});

test('asks before discarding typed addresses', async () => {
  await renderForm();
  await enterInvitees('ana@');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('refuses a date in the past from the iOS picker', async () => {
  const { scheduleViewing } = await renderForm({ adapters: createAdapters('ios') });
  await enterInvitees('ana@example.com');
  await pressButton(/^Date,/);
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  await fireEventAsync(picker, 'valueChange', {}, new Date(2020, 0, 1));
  await pressButton('Done');

  await pressButton('Send 1 invitation');

  expect(screen.getByText('Choose a time in the future')).toBeOnTheScreen();
  expect(scheduleViewing).not.toHaveBeenCalled();
});

describe('the Android pickers', () => {
  const DAY = new Date(2099, 2, 20);
  const TIME = new Date(2000, 0, 1, 7, 45);

  /** Resolves each system dialog with `results[mode]`, or dismisses it. */
  function renderWithDialogs(results) {
    DateTimePickerAndroid.open
      .mockReset()
      .mockImplementation(({ mode, onValueChange, onDismiss }) =>
        results[mode] ? onValueChange({}, results[mode]) : onDismiss(),
      );
    return renderForm({ adapters: createAdapters('android') });
  }

  test('set the date and then the time', async () => {
    await renderWithDialogs({ date: DAY, time: TIME });

    await pressButton(/^Date,/);

    expect(screen.getByText('Fri 20 Mar 2099, 07:45–08:15')).toBeOnTheScreen();
  });

  test('change nothing when the time step is cancelled', async () => {
    await renderWithDialogs({ date: DAY });
    const initialSummary = screen.getByText(/\d\d:\d\d–/).props.children;

    await pressButton(/^Date,/);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
    expect(screen.getByText(initialSummary)).toBeOnTheScreen();
  });
});
