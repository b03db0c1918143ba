import { openThread } from './openThread.js';
import { reportUser } from './reportUser.js';
import { summarizeMessage } from './summarizeMessage.js';

export const functionDefinitions = { openThread, reportUser, summarizeMessage };
