import { setRole } from './setRole.js';

export const functionDefinitions = { setRole };
