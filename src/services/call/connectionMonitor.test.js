import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { createStore } from 'zustand/vanilla';
import { createConnectionMonitor } from './connectionMonitor.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUpMonitor({ isServerResponding, connectedLinkCount = 1 }) {
  const network = createStore(() => ({ isOnline: true, connectionCount: 0 }));
  const onChange = jest.fn();
  const onNetworkChange = jest.fn();
  const probeServer = () => (isServerResponding ? Promise.resolve() : new Promise(() => {}));
  const monitor = createConnectionMonitor({ network, probeServer, onChange, onNetworkChange });
  monitor.setConnectedLinkCount(connectedLinkCount);
  return { monitor, network, onChange, onNetworkChange };
}

test('going offline is reported at once', () => {
  const { network, onChange } = setUpMonitor({ isServerResponding: true });
  network.setState({ isOnline: false });
  expect(onChange).toHaveBeenLastCalledWith(false);
});

test('a lost link is the fault of the other end while the server responds', async () => {
  const { monitor, onChange } = setUpMonitor({ isServerResponding: true });

  monitor.setConnectedLinkCount(0);
  await jest.runAllTimersAsync();

  expect(onChange).not.toHaveBeenCalledWith(false);
});

test('a lost link and a silent server mean that this device has no connection', async () => {
  const { monitor, onChange } = setUpMonitor({ isServerResponding: false });

  monitor.setConnectedLinkCount(0);
  await jest.runAllTimersAsync();

  expect(onChange).toHaveBeenLastCalledWith(false);
});

test('losing one link of several is not a loss of connection', async () => {
  const { monitor, onChange } = setUpMonitor({ isServerResponding: false, connectedLinkCount: 2 });

  monitor.setConnectedLinkCount(1);
  await jest.runAllTimersAsync();

  expect(onChange).not.toHaveBeenCalledWith(false);
});

test('a link that recovers ends the outage before the server responds', async () => {
  const { monitor, onChange } = setUpMonitor({ isServerResponding: false });
  monitor.setConnectedLinkCount(0);
  await jest.runAllTimersAsync();

  monitor.setConnectedLinkCount(1);

  expect(onChange).toHaveBeenLastCalledWith(true);
});

test('a change of network restarts the links', () => {
  const { network, onNetworkChange } = setUpMonitor({ isServerResponding: true });
  network.setState({ connectionCount: 1 });
  expect(onNetworkChange).toHaveBeenCalledTimes(1);
});
