import { createSafetyService } from './safety.js';
import { createThreadService } from './threads.js';

export function createMessageServices(dependencies) {
  return {
    threads: createThreadService(dependencies),
    safety: createSafetyService(dependencies),
  };
}
