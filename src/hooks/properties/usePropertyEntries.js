import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createPropertyEntries } from '../../../functions/domain/propertyList.js';
import { useServices } from '../useServices.js';
import { useUpcomingViewings } from '../viewings/useUpcomingViewings.js';
import { useProperties } from './useProperties.js';

/** The live query of the Properties tab: stored properties together with the device's drafts. */
export function usePropertyEntries() {
  const { propertyDrafts } = useServices();
  const drafts = useStore(propertyDrafts, (state) => state.drafts);
  const isRestored = useStore(propertyDrafts, (state) => state.isRestored);
  const query = useProperties();
  const upcomingViewings = useUpcomingViewings().data;

  return useMemo(() => {
    if (!isRestored || query.status === 'loading') {
      return { ...query, status: 'loading', data: undefined };
    }
    const entries = createPropertyEntries({
      properties: query.data ?? [],
      drafts,
      upcomingViewings: upcomingViewings ?? [],
    });
    // Drafts stay reachable offline, even if the stored properties were never cached.
    const hasContent =
      query.status === 'ready' || (query.status === 'offline' && entries.length > 0);
    return hasContent ? { ...query, status: 'ready', data: entries } : query;
  }, [query, drafts, isRestored, upcomingViewings]);
}
