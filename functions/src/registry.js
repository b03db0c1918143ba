import * as account from './account/index.js';
import * as media from './media/index.js';
import * as messages from './messages/index.js';
import * as notes from './notes/index.js';
import * as notifications from './notifications/index.js';
import * as properties from './properties/index.js';
import * as reports from './reports/index.js';
import * as users from './users/index.js';
import * as viewings from './viewings/index.js';

const areas = [
  users,
  media,
  properties,
  viewings,
  notes,
  reports,
  messages,
  notifications,
  account,
];

/** Every deployed function except the sweep, by name. */
export const functionDefinitions = Object.assign(
  {},
  ...areas.map((area) => area.functionDefinitions),
);

export const sweepTasks = areas.flatMap((area) => area.sweepTasks ?? []);
