import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { SECOND_MS } from '../../../functions/domain/time.js';
import {
  findOverlappingViewings,
  getEndsAt,
  getStartTimeErrorCode,
} from '../../../functions/domain/viewings.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { getDefaultStartTime } from '../../utils/viewingTimes.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useNow } from '../useNow.js';
import { useServices } from '../useServices.js';

const DEFAULT_DURATION_MIN = 30;

/** The time fields of the viewing `viewingId`, starting from `viewing` when it already exists. */
export function useViewingTime({ viewingId, viewing }) {
  const { viewings, adapters } = useServices();
  const now = useNow(10 * SECOND_MS);
  const [initialTime] = useState({
    startsAt: viewing?.startsAt ?? getDefaultStartTime(now),
    durationMin: viewing?.durationMin ?? DEFAULT_DURATION_MIN,
  });
  const [startsAt, setStartsAt] = useState(initialTime.startsAt);
  const [durationMin, setDurationMin] = useState(initialTime.durationMin);
  const endsAt = getEndsAt({ startsAt, durationMin });

  const { data: nearbyViewings = [] } = useLiveQuery(
    viewings.observeHostedViewingsAround(startOfDay(startsAt).getTime()),
  );
  const errorCode = getStartTimeErrorCode(startsAt, now);

  return {
    now,
    values: { startsAt, durationMin, timeZone: adapters.getDeviceTimeZone() ?? 'UTC' },
    endsAt,
    isDirty: startsAt !== initialTime.startsAt || durationMin !== initialTime.durationMin,
    errorMessage: errorCode && getErrorMessage({ code: errorCode }),
    overlappingViewings: findOverlappingViewings(nearbyViewings, {
      id: viewingId,
      startsAt,
      endsAt,
    }),
    setStartsAt,
    setDurationMin,
  };
}
