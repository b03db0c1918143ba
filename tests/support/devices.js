import { startNodeDevice } from '../../dev/node/startNodeDevice.js';
import { openDevices } from './openDevices.js';
import { stackSettings } from './stack.js';

/**
 * Starts the app's real services in Node, signed in as `user` unless it is null.
 * Jest closes the device after the test.
 * @param {{adapters?: object, initialLink?: string}} [options]
 */
export async function startTestDevice(user, options) {
  const device = await startNodeDevice({ addresses: stackSettings, login: user, ...options });
  openDevices.push(device);
  return device;
}
