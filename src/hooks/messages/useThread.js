import { useEffect, useState } from 'react';
import { getThreadId } from '../../../functions/domain/messages.js';
import { useConnectivity } from '../useConnectivity.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** The live query of one thread, which the server is asked to create if it does not exist. */
export function useThread({ propertyId, landlordId, tenantId }) {
  const { threads } = useServices();
  const { isOnline } = useConnectivity();
  const query = useLiveQuery(threads.observeThreads());
  const [openError, setOpenError] = useState(null);
  const threadId = getThreadId({ propertyId, tenantId });
  const thread = query.data?.find(({ id }) => id === threadId);
  const isMissing = query.status === 'ready' && !thread;
  const shouldOpen = isMissing && isOnline && openError === null;

  useEffect(() => {
    if (shouldOpen) threads.openThread({ propertyId, landlordId, tenantId }).catch(setOpenError);
  }, [shouldOpen, threads, propertyId, landlordId, tenantId]);

  if (!isMissing) return { ...query, data: thread };
  if (openError) return { status: 'error', error: openError, refresh: () => setOpenError(null) };
  return { status: isOnline ? 'loading' : 'offline', refresh: query.refresh };
}
