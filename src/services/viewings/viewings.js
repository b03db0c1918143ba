import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import {
  CLOSED_VIEWING_STATUSES,
  MAX_DURATION_MIN,
  OPEN_VIEWING_STATUSES,
} from '../../../functions/domain/viewings.js';

const MAX_UPCOMING_COUNT = 50;
// Wide enough for a viewing that crosses midnight, on a day that a clock change lengthens.
const DAY_MARGIN_MS = 2 * MAX_DURATION_MIN * MINUTE_MS;

export function createViewingService({ firestore, queryCache, callFunction, userId }) {
  const isHost = where('hostId', '==', userId);
  const isOpen = where('status', 'in', OPEN_VIEWING_STATUSES);

  function observeViewings(cacheKey, ...constraints) {
    const viewingQuery = query(collection(firestore, 'viewings'), ...constraints);
    return queryCache.observeQuery(`viewings:${cacheKey}`, viewingQuery);
  }

  return {
    observeViewing: (viewingId) =>
      queryCache.observeDocument(doc(firestore, 'viewings', viewingId)),

    /** The next 50 scheduled or live viewings that the user hosts or has accepted. */
    observeUpcomingViewings: () =>
      observeViewings(
        'upcoming',
        where('participantIds', 'array-contains', userId),
        isOpen,
        orderBy('startsAt'),
        limit(MAX_UPCOMING_COUNT),
      ),

    observeOpenHostedViewings: (maxCount) =>
      observeViewings(`open:${maxCount}`, isHost, isOpen, orderBy('startsAt'), limit(maxCount)),

    observePastHostedViewings: (maxCount) =>
      observeViewings(
        `past:${maxCount}`,
        isHost,
        where('status', 'in', CLOSED_VIEWING_STATUSES),
        orderBy('startsAt', 'desc'),
        limit(maxCount),
      ),

    /** Open hosted viewings that could overlap one starting on the day that begins at `dayStart`. */
    observeHostedViewingsAround: (dayStart) =>
      observeViewings(
        `day:${dayStart}`,
        isHost,
        isOpen,
        where('startsAt', '>', new Date(dayStart - DAY_MARGIN_MS)),
        where('startsAt', '<', new Date(dayStart + DAY_MS + DAY_MARGIN_MS)),
        orderBy('startsAt'),
      ),

    scheduleViewing: (input) => callFunction('scheduleViewing', input),
    rescheduleViewing: (input) => callFunction('rescheduleViewing', input),
    cancelViewing: (viewingId) => callFunction('cancelViewing', { viewingId }),
    endViewing: (viewingId) => callFunction('endViewing', { viewingId }),
  };
}
