import { useMemo } from 'react';
import { groupMedia } from '../../../functions/domain/properties.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** The live query of a property's media. `data` is `{ photos, floorplans }`, in display order. */
export function usePropertyMedia(propertyId) {
  const { properties } = useServices();
  const query = useLiveQuery(propertyId ? properties.observeMedia(propertyId) : null);
  return useMemo(() => ({ ...query, data: query.data && groupMedia(query.data) }), [query]);
}
