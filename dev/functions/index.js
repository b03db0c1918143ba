import { subscribe } from 'node:diagnostics_channel';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { getStackSettings } from '../stack/settings.js';
import { createLocalContext } from './createLocalContext.js';

// With one process for all functions, the emulator names the next function over IPC and then sends
// the request. On a reused socket the request can overtake the name and reach the wrong function.
subscribe('http.server.request.start', ({ response }) => response.setHeader('Connection', 'close'));

let context;

// The emulator lists the functions in a process that does not receive the environment.
function getContext() {
  context ??= createLocalContext(getStackSettings(process.env.PORCHLIGHT_STACK_NAME));
  return context;
}

export const functions = createFunctions(getContext);
