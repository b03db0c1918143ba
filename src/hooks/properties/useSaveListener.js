import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../useServices.js';

/** Calls `onSaved({ propertyId, title, status, storedStatus })` whenever a save commits. */
export function useSaveListener(onSaved) {
  const { propertyDrafts } = useServices();
  const notifySaved = useEffectEvent(onSaved);

  useEffect(
    () =>
      propertyDrafts.subscribe((state, previousState) => {
        if (state.lastSave !== previousState.lastSave) notifySaved(state.lastSave);
      }),
    [propertyDrafts],
  );
}
