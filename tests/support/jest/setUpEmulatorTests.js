import { afterEach, jest } from '@jest/globals';
import { closeOpenDevices } from '../openDevices.js';

jest.setTimeout(60_000);
// The Firestore emulator can interleave two frames of one gRPC stream under load, which stalls that
// client's listeners for a minute. The first failure is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
afterEach(closeOpenDevices);
