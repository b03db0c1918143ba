import { afterEach, jest } from '@jest/globals';
import { closeOpenDevices } from '../openDevices.js';

jest.setTimeout(60_000);
afterEach(closeOpenDevices);
