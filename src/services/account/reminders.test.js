import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test } from '@jest/globals';
import { createStore } from 'zustand/vanilla';
import { createFakeLocalNotifications } from '../../../dev/fakes/fakeLocalNotifications.js';
import { createMemoryStorage } from '../../../dev/node/memoryStorage.js';
import { createSimulatedDevice } from '../../../dev/stack/simulatedDevice.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { createScopedStorage } from '../core/scopedStorage.js';
import { createReminderService } from './reminders.js';

const VIEWING = {
  id: 'viewing-1',
  hostId: 'host-1',
  status: 'scheduled',
  startsAt: Date.parse('2100-03-20T18:00:00Z'),
  property: { title: 'Garden cottage' },
};

function startService(localNotifications = createFakeLocalNotifications()) {
  const profileQuery = createStore(() => ({ data: { notificationSettings: { reminders: true } } }));
  const viewingQuery = createStore(() => ({ data: undefined }));
  const device = createSimulatedDevice({ isOnline: true });
  const reminders = createReminderService({
    adapters: { ...device.adapters, localNotifications },
    deviceStorage: createScopedStorage(createMemoryStorage(), 'device'),
    profile: { observeProfile: () => profileQuery },
    viewings: { observeUpcomingViewings: () => viewingQuery },
    userId: 'tenant-1',
  });
  reminders.start();

  function setData(query, data) {
    query.setState({ data });
    return flushPromises();
  }
  return {
    reminders,
    ...localNotifications.controls,
    setViewings: (viewings) => setData(viewingQuery, viewings),
    setIsEnabled: (isEnabled) =>
      setData(profileQuery, { notificationSettings: { reminders: isEnabled } }),
    moveToForeground() {
      device.controls.setForeground(true);
      return flushPromises();
    },
  };
}

test('schedules a reminder for when the lobby opens', async () => {
  const { setViewings, listScheduled } = startService();

  await setViewings([VIEWING]);

  expect(listScheduled()).toEqual([
    {
      id: 'viewing-1',
      title: 'Your viewing is about to start',
      body: 'Garden cottage starts in 10 minutes. Tap to open the lobby.',
      dueAt: Date.parse('2100-03-20T17:50:00Z'),
      data: { viewingId: 'viewing-1' },
    },
  ]);
});

test('moves the reminder with the viewing', async () => {
  const { setViewings, listScheduled } = startService();
  await setViewings([VIEWING]);

  await setViewings([{ ...VIEWING, startsAt: Date.parse('2100-03-29T17:00:00Z') }]);

  expect(listScheduled()).toMatchObject([{ dueAt: Date.parse('2100-03-29T16:50:00Z') }]);
});

test('removes the reminder of a viewing that is no longer upcoming', async () => {
  const { setViewings, listScheduled } = startService();
  await setViewings([VIEWING]);

  await setViewings([]);

  expect(listScheduled()).toEqual([]);
});

test('schedules nothing for a lobby that is already open', async () => {
  const { setViewings, listScheduled } = startService();

  await setViewings([{ ...VIEWING, startsAt: Date.now() + 9 * MINUTE_MS }]);

  expect(listScheduled()).toEqual([]);
});

test('removes every reminder when the switch is turned off', async () => {
  const { setViewings, setIsEnabled, listScheduled } = startService();
  await setViewings([VIEWING]);

  await setIsEnabled(false);

  expect(listScheduled()).toEqual([]);
});

test('keeps the reminders of the last run while the viewings are unknown', async () => {
  const localNotifications = createFakeLocalNotifications();
  await startService(localNotifications).setViewings([VIEWING]);

  await startService(localNotifications).setViewings(undefined);

  expect(localNotifications.controls.listScheduled()).toHaveLength(1);
});

test('removes every reminder at sign-out', async () => {
  const { reminders, setViewings, listScheduled } = startService();
  await setViewings([VIEWING]);

  reminders.stop();
  await reminders.clearDeviceData();

  expect(listScheduled()).toEqual([]);
});

test('does not ask for permission before there is a viewing', async () => {
  const { setViewings, getRequestCount } = startService(
    createFakeLocalNotifications({ isGranted: false }),
  );

  await setViewings([]);

  expect(getRequestCount()).toBe(0);
});

test('asks for permission at the first viewing, and then schedules it', async () => {
  const { setViewings, listScheduled } = startService(
    createFakeLocalNotifications({ isGranted: false }),
  );

  await setViewings([VIEWING]);

  expect(listScheduled()).toHaveLength(1);
});

test('does not ask again after a refusal, even where the system would allow it', async () => {
  const { setViewings, setPermission, moveToForeground, getRequestCount } = startService(
    createFakeLocalNotifications({ isGranted: false, isGrantedOnRequest: false }),
  );
  await setViewings([VIEWING]);

  setPermission({ isGranted: false, canAskAgain: true });
  await moveToForeground();

  expect(getRequestCount()).toBe(1);
});

test('schedules on return from allowing notifications in the system’s settings', async () => {
  const { setViewings, setPermission, moveToForeground, listScheduled } = startService(
    createFakeLocalNotifications({ isGranted: false, isGrantedOnRequest: false }),
  );
  await setViewings([VIEWING]);

  setPermission({ isGranted: true, canAskAgain: true });
  await moveToForeground();

  expect(listScheduled()).toHaveLength(1);
});

test('reports a failure to schedule', async () => {
  const error = new Error('The alarm limit was reached');
  const { reminders, setViewings } = startService({
    ...createFakeLocalNotifications(),
    schedule: () => Promise.reject(error),
  });

  await setViewings([VIEWING]);

  expect(reminders.getState().error).toBe(error);
});
