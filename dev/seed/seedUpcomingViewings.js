import { addDays } from 'date-fns/addDays';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { getJoinWindow, MAX_DURATION_MIN } from '../../functions/domain/viewings.js';
import { getRecord, listRecords } from '../../functions/src/core/documents.js';
import { getDemoPropertyId } from './demoHomes.js';
import { callAs, DEMO_TIME_ZONE, scheduleDemoViewing } from './viewingCalls.js';

const MIN_JOINABLE_MS = 30 * MINUTE_MS;

const UPCOMING_VIEWINGS = [
  {
    home: 'mews',
    acceptingNames: ['tenant', 'secondTenant'],
    // Between 3 and 8 minutes ahead: in the future, as scheduling requires, with the lobby open.
    getTime: (now) => ({
      startsAt: roundToNearestMinutes(now + 3 * MINUTE_MS, {
        nearestTo: 5,
        roundingMethod: 'ceil',
      }).getTime(),
      durationMin: MAX_DURATION_MIN,
    }),
    isCurrent: (viewing, now) =>
      [now, now + MIN_JOINABLE_MS].every((time) => getJoinWindow(viewing, time) === 'open'),
  },
  {
    home: 'townhouse',
    acceptingNames: ['secondTenant'],
    getTime: (now) => ({
      startsAt: set(addDays(now, 2), {
        hours: 18,
        minutes: 0,
        seconds: 0,
        milliseconds: 0,
      }).getTime(),
      durationMin: 30,
    }),
    isCurrent: (viewing, now) => viewing.status === 'scheduled' && viewing.startsAt > now,
  },
];

async function ensureViewing(context, users, { home, acceptingNames, getTime, isCurrent }) {
  const { firestore } = context;
  const now = context.getNow();
  const propertyId = getDemoPropertyId(home);
  const property = await getRecord(firestore.doc(`properties/${propertyId}`));
  const viewings = await listRecords(
    firestore.collection('viewings').where('propertyId', '==', propertyId),
  );
  if (property?.status !== 'active' || viewings.some((viewing) => isCurrent(viewing, now))) return;

  const host = users.landlord;
  const time = getTime(now);
  // Moving a missed viewing keeps the sweep from adding a cancelled one at every start.
  const missedViewing = viewings.find(
    ({ status, startsAt }) => status === 'scheduled' && startsAt <= now,
  );
  if (missedViewing) {
    await callAs(context, host, 'rescheduleViewing', {
      viewingId: missedViewing.id,
      timeZone: DEMO_TIME_ZONE,
      ...time,
    });
    return;
  }

  const invitees = [users.tenant, users.secondTenant].filter(Boolean);
  const acceptingInvitees = acceptingNames.map((name) => users[name]).filter(Boolean);
  if (invitees.length === 0) return;
  await scheduleDemoViewing(context, { home, host, invitees, acceptingInvitees, time });
}

/**
 * Provides a viewing that can be joined now and an invitation that the first tenant has yet to
 * answer. It skips whatever needs a demo account or property that has been deleted or archived.
 */
export async function seedUpcomingViewings(context, users) {
  for (const upcomingViewing of UPCOMING_VIEWINGS) {
    await ensureViewing(context, users, upcomingViewing);
  }
}
