import * as emptyStates from './emptyStates.js';
import { logo } from './logo.js';
import * as roles from './roles.js';
import * as statuses from './statuses.js';
import { welcome } from './welcome.js';

/** SVG source by name. */
export const ILLUSTRATIONS = { logo, welcome, ...emptyStates, ...roles, ...statuses };
