import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** The live query of one property, for its owner or an accepted tenant. Deleted, `data` is null. */
export function useProperty(propertyId) {
  const { properties } = useServices();
  return useLiveQuery(propertyId ? properties.observeProperty(propertyId) : null);
}
