import { jest } from '@jest/globals';

/** Runs the fake timers that are due within `durationMs`, and every pending promise callback. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
