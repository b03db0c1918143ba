import { openThread } from './openThread.js';
import { summarizeMessage } from './summarizeMessage.js';

export const functionDefinitions = { openThread, summarizeMessage };
