import { getRecord } from '../../functions/src/core/documents.js';
import { PAST_VIEWINGS } from './demoHistory.js';
import { DEMO_HOMES } from './demoHomes.js';
import { DEMO_LOGINS } from './logins.js';
import { seedPastViewing } from './seedPastViewing.js';
import { seedProperty } from './seedProperty.js';
import { seedUpcomingViewings } from './seedUpcomingViewings.js';

async function createDemoUser({ context, startDevice }, login) {
  const { userId, displayName, email, password, role } = login;
  await context.auth.createUser({ uid: userId, displayName, email, password, emailVerified: true });
  const { services, close } = await startDevice({ email, password });
  await services.profile.setRole(role);
  return { ...login, services, close };
}

async function findDemoUser(context, login) {
  const profile = await getRecord(context.firestore.doc(`users/${login.userId}`));
  return profile && !profile.deletionRequestedAt ? login : null;
}

function indexByName(users) {
  return Object.fromEntries(users.filter(Boolean).map((user) => [user.name, user]));
}

/**
 * Fills an empty stack through the app's own services and functions.
 * @param {object} stack
 * @param {import('../../functions/src/core/definitions.js').Context} stack.context
 * @param {(login: object) => Promise<{services: object, close: Function}>} stack.startDevice
 */
export async function seedDemoData(stack) {
  const { context } = stack;
  const users = indexByName(
    await Promise.all(DEMO_LOGINS.map((login) => createDemoUser(stack, login))),
  );

  for (const demoHome of DEMO_HOMES) await seedProperty(users.landlord.services, demoHome);
  for (const pastViewing of PAST_VIEWINGS) await seedPastViewing(context, users, pastViewing);
  await seedUpcomingViewings(context, users);
  await Promise.all(Object.values(users).map((user) => user.close()));
}

/** Brings the upcoming viewings of saved demo data up to date, however old it is. */
export async function refreshDemoData({ context }) {
  const users = await Promise.all(DEMO_LOGINS.map((login) => findDemoUser(context, login)));
  await seedUpcomingViewings(context, indexByName(users));
}
