import { useMemo } from 'react';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** The live query of the user's own properties in every status, newest first. */
export function useProperties() {
  const { properties } = useServices();
  const query = useLiveQuery(properties.observeProperties());
  return useMemo(() => {
    const data =
      query.data && [...query.data].sort((first, second) => second.createdAt - first.createdAt);
    return { ...query, data };
  }, [query]);
}
