import { afterEach, jest } from '@jest/globals';
import { closeOpenDevices } from '../openDevices.js';

jest.setTimeout(60_000);
// The Firestore emulator can lose or fail a commit that coincides with a listener's start or end.
// The first failure is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
afterEach(closeOpenDevices);
